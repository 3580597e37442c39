import { act, screen } from '@testing-library/react-native';
import { buildListItem } from '../../test/factories';
import { pressButton, renderConsumerApp } from '../../test/renderApp';
import { enterCaregiverMode } from '../redux/slices/modeSlice';

test("a caregiver's Undo is not available in Talking Pictures", async () => {
  const { store } = await renderConsumerApp({ list_items: [buildListItem()] });
  await act(async () => store.dispatch(enterCaregiverMode(Date.now())));
  await pressButton(/Maya/);
  await pressButton(/Brush teeth/);
  await pressButton('Remove');

  await pressButton('Talking Pictures');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
