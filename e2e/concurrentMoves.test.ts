import { setTimeout as waitForDelay } from 'node:timers/promises';
import { pairCaller } from '../dev/demo/apiCaller';
import { selectDayItems } from '../src/redux/selectors/day';
import { selectFailedEntries } from '../src/redux/selectors/outbox';
import { selectRows } from '../src/redux/selectors/rows';
import { environment } from './support/environment';
import { expect, test } from './support/fixtures';
import { createHeadlessPhone } from './support/headlessPhone';
import { createCrew, moveItem, SCOPES } from './support/moves';

// Separates two stamps, which have a resolution of 1 ms.
const STAMP_INTERVAL_MS = 5;

function listAssigneeNames(phone) {
  const state = phone.getState();
  return selectRows(state, 'consumers')
    .filter(consumer => selectDayItems(state, consumer).length > 0)
    .map(consumer => consumer.display_name);
}

for (const earlierScope of SCOPES) {
  for (const laterScope of SCOPES) {
    for (const offlineMove of ['earlier', 'later']) {
      test(`a later ${laterScope} move wins over a ${earlierScope} move when the ${offlineMove} one was made offline`, async () => {
        const crew = await createCrew();
        const { team, daniel, rosa, tom, phone: earlierPhone } = crew;
        const laterPhone = await createHeadlessPhone(team.owner);
        const workerPhones = await Promise.all(
          [daniel, rosa, tom].map(async ({ id }) =>
            createHeadlessPhone(await pairCaller(environment, team.owner, id)),
          ),
        );
        moveItem(earlierPhone, earlierScope, crew, rosa);
        await waitForDelay(STAMP_INTERVAL_MS);
        moveItem(laterPhone, laterScope, crew, tom);

        const coachPhones =
          offlineMove === 'later'
            ? [earlierPhone, laterPhone]
            : [laterPhone, earlierPhone];
        for (const phone of [...coachPhones, ...coachPhones, ...workerPhones]) {
          await phone.syncChanges();
        }

        expect(coachPhones.map(listAssigneeNames)).toEqual([['Tom'], ['Tom']]);
        expect(workerPhones.flatMap(listAssigneeNames)).toEqual(['Tom']);
        expect(selectFailedEntries(earlierPhone.getState())).toMatchObject([
          { cause: 'stale' },
        ]);
        expect(selectFailedEntries(laterPhone.getState())).toEqual([]);
      });
    }
  }
}
