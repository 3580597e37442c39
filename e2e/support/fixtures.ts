import { test as base, expect } from '@playwright/test';
import {
  requestPairingCode,
  requestSignInMessage,
} from '../../dev/demo/apiCaller';
import { findLink } from '../../dev/demo/inboxClient';
import { pressButton } from './actions';
import { environment } from './environment';

export { expect };

export const test = base.extend({
  /** Opens a phone with empty storage. An uncaught error in its page fails the test. */
  async openPhone({ browser }, use) {
    const contexts = [];
    const pageErrors = [];
    await use(async (contextOptions = {}) => {
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        timezoneId: environment.timeZone,
        ...contextOptions,
      });
      contexts.push(context);
      // Time flows normally until a test calls page.clock.
      await context.clock.install();
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack));
      await page.goto(`${environment.previewUrl}/phone.html`);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },

  async openSignedInPhone({ openPhone }, use) {
    await use(async (email, contextOptions) => {
      const page = await openPhone(contextOptions);
      const link = findLink(await requestSignInMessage(environment, email));
      await page.evaluate(url => window.phone.openLink(url), link);
      return page;
    });
  },

  /** Opens a person's Talking Pictures on a phone that is paired and has alerts on. */
  async openPairedPhone({ openPhone }, use) {
    await use(async (person, contextOptions) => {
      const page = await openPhone(contextOptions);
      await page.evaluate(
        code => window.phone.pairPhone(code),
        await requestPairingCode(person.team.owner, person.id),
      );
      await pressButton(page, 'Turn on alerts');
      await pressButton(page, 'Continue');
      return page;
    });
  },
});
