import { expect, test } from 'vitest';
import { createTeamOwner } from './support/clients.js';
import { buildTaskEntry, buildUpdate } from './support/entries.js';

function buildSteps(text) {
  return [
    { id: 'first', text, image_ref: null, audio_ref: null, video_ref: null },
  ];
}

function buildStepUpdate(task, replacedText, text) {
  return {
    ...buildUpdate('tasks', task.id, { steps: buildSteps(text) }),
    replaced_steps: buildSteps(replacedText),
  };
}

async function createEditedTask() {
  const owner = await createTeamOwner();
  const task = await owner.applyEntry(
    buildTaskEntry({ steps: buildSteps('Wet') }),
  );
  await owner.applyEntry(buildStepUpdate(task, 'Wet', 'Rinse'));
  return { owner, task };
}

test('an update that replaces the current steps is applied', async () => {
  const { owner, task } = await createEditedTask();

  await owner.applyEntry(buildStepUpdate(task, 'Rinse', 'Soak'));

  expect(await owner.readLiveRows('tasks')).toMatchObject([
    { steps: [{ text: 'Soak' }] },
  ]);
});

test('an update that replaces outdated steps is rejected', async () => {
  const { owner, task } = await createEditedTask();

  const result = await owner.sendEntry(buildStepUpdate(task, 'Wet', 'Soak'));

  expect(result.error_code).toBe('steps_changed');
  expect(await owner.readLiveRows('tasks')).toMatchObject([
    { steps: [{ text: 'Rinse' }] },
  ]);
});
