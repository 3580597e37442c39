import { buildCrewRows, MAYA, ROSA, TOM } from '../../../test/crewRows';
import { buildCompletion, buildListItem, TODAY } from '../../../test/factories';
import {
  createSignedInServices,
  createTestServer,
} from '../../../test/testPhones';
import { markItemDone } from '../thunks/completions';
import { reassignItems } from '../thunks/moves';
import { selectDayItems } from './day';

const mayaItem = buildListItem();
const tomItem = buildListItem({ taskKey: 'wash-hands', consumer_id: TOM.id });

test.each([
  ['completed', markItemDone(tomItem, TOM, { date: TODAY, time: '08:00' })],
  ['moved', reassignItems([tomItem], ROSA.id)],
])(
  "a day is not recomputed when another person's item is %s",
  async (_change, action) => {
    const { store } = await createSignedInServices(
      createTestServer(
        buildCrewRows({
          list_items: [mayaItem, tomItem],
          completions: [buildCompletion(mayaItem)],
        }),
      ),
    );
    const mayaItems = selectDayItems(store.getState(), MAYA);
    const tomItems = selectDayItems(store.getState(), TOM);

    store.dispatch(action);

    expect(selectDayItems(store.getState(), TOM)).not.toEqual(tomItems);
    expect(selectDayItems(store.getState(), MAYA)).toBe(mayaItems);
  },
);
