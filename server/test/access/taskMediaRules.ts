import { buildUpdate } from '../support/entries.js';
import { uploadFixture } from '../support/media.js';
import { EDITORS, NOBODY } from './fixture.js';

const FIELD_BUILDERS = {
  task: image_ref => ({ image_ref }),
  step: image_ref => ({
    steps: [
      { id: 'first', text: '', image_ref, audio_ref: null, video_ref: null },
    ],
  }),
};

async function uploadItemPicture(owner, item) {
  const ref = await uploadFixture(owner, 'transparent.png');
  await owner.applyEntry(
    buildUpdate('tasks', item.task_id, { image_ref: ref }),
  );
  return { ref };
}

/** Returns rules in which a task names media that is not the consumer's. `buildTask(fields, fixture)` builds the entry. */
export function buildTaskMediaRules(buildTask, allowedDevices = []) {
  return Object.entries(FIELD_BUILDERS).flatMap(([partName, buildFields]) => {
    const buildEntry = fixture => buildTask(buildFields(fixture.ref), fixture);
    return [
      {
        action: `name another team's media in a ${partName}`,
        allowed: NOBODY,
        prepare: ({ foreignTeam }) =>
          uploadItemPicture(foreignTeam.owner, foreignTeam.item),
        buildEntry,
      },
      {
        action: `name the other consumer's media in a ${partName}`,
        allowed: [...EDITORS, ...allowedDevices],
        prepare: ({ owner, otherItem }) => uploadItemPicture(owner, otherItem),
        buildEntry,
      },
    ];
  });
}
