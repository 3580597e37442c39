import { selectRows } from '../../src/redux/selectors/rows';
import { removeListItem } from '../../src/redux/thunks/listItems';
import { getVisibleText, tapButton } from '../support/actions';
import { test } from '../support/fixtures';
import { createHeadlessPhone } from '../support/headlessPhone';
import { createTestPerson, createTestTeam } from '../support/teams';
import { captureConsumerScreen } from './captureScreen';

test('the last choice is removed while Self-select is open', async ({
  openPairedPhone,
}) => {
  const team = await createTestTeam();
  const page = await openPairedPhone(
    await createTestPerson(team, [{ key: 'paint', choosable: true }]),
  );
  await tapButton(page, 'Choose');
  const caregiverPhone = await createHeadlessPhone(team.owner);
  const [item] = selectRows(caregiverPhone.getState(), 'list_items');
  caregiverPhone.dispatch(removeListItem(item));
  await caregiverPhone.syncChanges();
  await getVisibleText(page, 'Nothing to choose').waitFor();
  await captureConsumerScreen(page, 'consumer-self-select-empty');
});
