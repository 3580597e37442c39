import { writeFile } from 'node:fs/promises';
import { startTemporaryBackend } from '../../dev/backend/temporaryBackend';
import { environment } from './environment';
import { test as base } from './fixtures';

export const test = base.extend({
  /** An ISO timestamp. */
  startTime: [undefined, { option: true }],

  /** A server of the test's own and its phones, whose clocks advance together from `startTime`. */
  async timeline({ openPhone, startTime }, use, testInfo) {
    const clockFile = testInfo.outputPath('clock.txt');
    let currentTime = new Date(startTime);
    await writeFile(clockFile, currentTime.toISOString());
    const backend = await startTemporaryBackend(clockFile);
    const pages = [];

    await use({
      backend,
      async openPhone(contextOptions) {
        const page = await openPhone(contextOptions);
        await page.route(`${environment.previewUrl}/api/**`, (route, request) =>
          route.continue({
            url: request
              .url()
              .replace(`${environment.previewUrl}/api`, backend.apiUrl),
          }),
        );
        await page.clock.setSystemTime(currentTime);
        await page.reload();
        pages.push(page);
        return page;
      },
      async advanceClocksTo(timestamp) {
        currentTime = new Date(timestamp);
        // r+ does not truncate, so the server never reads an empty file.
        await writeFile(clockFile, currentTime.toISOString(), { flag: 'r+' });
        for (const page of pages) {
          await page.clock.fastForward(
            timestamp - (await page.evaluate(() => Date.now())),
          );
        }
      },
    });

    await Promise.all(pages.map(page => page.close()));
    await backend.stopBackend();
  },
});
