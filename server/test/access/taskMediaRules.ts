import { buildStep } from '../support/entries.js';
import { uploadItemPicture } from '../support/media.js';
import { EDITORS, NOBODY } from './fixture.js';

const FIELD_BUILDERS = {
  task: image_ref => ({ image_ref }),
  step: image_ref => ({ steps: [buildStep({ image_ref })] }),
};

/** Returns rules in which a task names media that is not the consumer's. `buildTask(fields, fixture)` builds the entry. */
export function buildTaskMediaRules(buildTask, allowedDevices = []) {
  return Object.entries(FIELD_BUILDERS).flatMap(([partName, buildFields]) => {
    const buildEntry = fixture => buildTask(buildFields(fixture.ref), fixture);
    return [
      {
        action: `name another team's media in a ${partName}`,
        allowed: NOBODY,
        prepare: async ({ foreignTeam }) => ({
          ref: await uploadItemPicture(foreignTeam.owner, foreignTeam.item),
        }),
        buildEntry,
      },
      {
        action: `name the other consumer's media in a ${partName}`,
        allowed: [...EDITORS, ...allowedDevices],
        prepare: async ({ owner, otherItem }) => ({
          ref: await uploadItemPicture(owner, otherItem),
        }),
        buildEntry,
      },
    ];
  });
}
