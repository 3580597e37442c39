import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { buildListItem } from '../../test/factories';
import { advanceTime } from '../../test/renderApp';
import { createPairedServices, createTestServer } from '../../test/testPhones';
import { App } from '../App';

test('the first render shows the list when the state is already loaded', async () => {
  const server = createTestServer({ list_items: [buildListItem()] });
  const services = await createPairedServices(server);

  render(
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>,
  );
  const initialPicture = screen.queryByLabelText('Listen: Brush teeth');
  await advanceTime(0);

  expect(initialPicture).toBeOnTheScreen();
});
