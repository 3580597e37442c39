import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  renderConsumerApp,
} from '../../../test/renderApp';
import { MINUTE_MS } from '../../domain/time';
import { enterCaregiverMode } from '../../redux/slices/modeSlice';

test('a press without a touch event restarts the idle timeout', async () => {
  const { store } = await renderConsumerApp();
  await act(async () => store.dispatch(enterCaregiverMode(Date.now())));
  await advanceTime(4 * MINUTE_MS);

  await pressButton('Settings');
  await advanceTime(4 * MINUTE_MS);

  expect(screen.getByText('Notification check')).toBeOnTheScreen();
});
