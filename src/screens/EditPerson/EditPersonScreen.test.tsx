import { buildConsumer } from '../../../test/factories';
import {
  pressButton,
  renderCaregiverApp,
  restartApp,
  typeText,
} from '../../../test/renderApp';

async function openPersonSettings() {
  await pressButton(/Maya/);
  await pressButton("Maya's settings");
}

test('a restored draft keeps a field that someone else changed meanwhile', async () => {
  const { adapters, server } = await renderCaregiverApp();
  await openPersonSettings();
  await typeText('Name', 'May');
  server.putRows('consumers', [buildConsumer({ timezone: 'America/Denver' })]);
  await restartApp(adapters);
  await openPersonSettings();

  await pressButton('Save');

  expect(server.listLiveRows('consumers')).toMatchObject([
    { display_name: 'May', timezone: 'America/Denver' },
  ]);
});
