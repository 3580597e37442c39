import { expect } from '@playwright/test';
import { sendChanges } from '../../dev/demo/apiCaller';
import { uploadMedia } from '../../dev/demo/media';
import { buildCreate } from '../../src/domain/changes';
import { generateId } from '../../src/domain/ids';
import { getTaskFields } from '../../src/domain/tasks';
import { buildListItem, buildTask } from '../../test/factories';
import { getFixturePath } from '../../test/media';

/** Uploads a file of test/fixtures/media as the team's owner, and returns its ref. */
export function uploadFixture(team, name, kind) {
  return uploadMedia(team.owner, team.id, getFixturePath(name), kind);
}

/** Answers the camera or the picker that `openPicker` opens with the file at `filePath`. */
export async function chooseFile(page, filePath, openPicker) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    openPicker(),
  ]);
  await chooser.setFiles(filePath);
}

export function chooseFixture(page, name, openPicker) {
  return chooseFile(page, getFixturePath(name), openPicker);
}

/** Adds a custom task to a person's list through the API. */
export function createCustomItem(person, taskFields) {
  const { team_id } = person;
  const task = buildTask('brush-teeth', {
    id: generateId(),
    team_id,
    source: 'custom',
    builtin_key: null,
    steps: [],
    ...taskFields,
  });
  const item = buildListItem({
    team_id,
    consumer_id: person.id,
    task_id: task.id,
  });
  return sendChanges(person.team.owner, [
    buildCreate('tasks', task, getTaskFields(task)),
    buildCreate('list_items', item, item),
  ]);
}

/** Waits until a phone has `fileCount` media files in durable storage. */
export function waitForStoredFiles(page, fileCount) {
  return expect
    .poll(async () => {
      const values = await page.evaluate(() =>
        window.phone.services.adapters.storage.getAll(),
      );
      return Object.keys(values).filter(key => key.startsWith('media_files/'));
    })
    .toHaveLength(fileCount);
}
