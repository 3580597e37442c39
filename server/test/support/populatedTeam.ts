import { missedItemsJob } from '../../src/missedItems/job.js';
import { createItem, createPairedTeam } from './clients.js';
import {
  buildAbsenceEntry,
  buildCompletionEntry,
  buildExceptionEntry,
  buildTaskEntry,
} from './entries.js';
import { uploadFixture } from './media.js';
import { sendInvitation } from './members.js';
import {
  buildMessageEntry,
  buildResourceEntry,
  uploadAttachment,
} from './messages.js';
import { subscribeToConsumer } from './missedItems.js';
import { clock, services, START_TIME } from './testServer.js';

/** Creates a team with a row in every table. Extend it with each new table. */
export async function createPopulatedTeam() {
  const team = await createPairedTeam();
  const { owner, consumer, item } = team;
  const mediaRef = await uploadFixture(owner);
  await owner.applyEntry(buildTaskEntry({ image_ref: mediaRef }));
  await owner.applyEntry(buildCompletionEntry(item, { source: 'caregiver' }));
  await owner.applyEntry(buildExceptionEntry(item, { kind: 'include' }));
  await owner.applyEntry(buildAbsenceEntry(consumer.id, '2027-02-01'));
  await owner.applyEntry(
    buildMessageEntry({ attachment: await uploadAttachment(owner) }),
  );
  await owner.applyEntry(
    buildResourceEntry({ file: await uploadAttachment(owner) }),
  );
  await sendInvitation(owner);

  await createItem(owner, consumer, { daily_time: '08:00' });
  await subscribeToConsumer(owner, consumer).expect(204);
  clock.advanceMinutes(24 * 60);
  await missedItemsJob.run(services);
  clock.setTime(START_TIME);
  return { ...team, mediaRef };
}
