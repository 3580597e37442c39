import { buildUpdate } from './entries.js';
import { createPerson } from './reports.js';

export async function readExportedFile(person, path, query) {
  return Buffer.from(
    (await person.readReport(path, query)).content_base64,
    'base64',
  );
}

/** Creates a person who has done one of their two items. */
export async function createActivePerson({
  name = 'Zoë',
  title = 'Feed the cat',
  ...completionFields
} = {}) {
  const person = await createPerson([{}, {}], { display_name: name });
  await person.owner.applyEntry(
    buildUpdate('tasks', person.items[0].task_id, { title }),
  );
  await person.completeItems([person.items[0]], [0], {
    prompts: 2,
    ...completionFields,
  });
  return person;
}
