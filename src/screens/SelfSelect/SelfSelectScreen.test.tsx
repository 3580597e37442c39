import { screen } from '@testing-library/react-native';
import { buildListItem } from '../../../test/factories';
import { CLIP_DURATION_MS } from '../../../test/fakeAdapters';
import {
  advanceTime,
  pressControl,
  renderConsumerApp,
  tapButton,
} from '../../../test/renderApp';

test("a choice is added to today's list", async () => {
  await renderConsumerApp({
    list_items: [buildListItem({ taskKey: 'paint', choosable: true })],
  });
  await tapButton('Choose');

  await pressControl('checkbox', 'Paint');
  await advanceTime(CLIP_DURATION_MS);
  await tapButton('My list');

  expect(screen.getByLabelText('Listen: Paint')).toBeOnTheScreen();
});
