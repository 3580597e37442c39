import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from '../../../test/renderApp';
import { openReports } from '../../../test/reportsScreen';

test('sharing passes the PDF to the share dialog', async () => {
  const { adapters } = await openReports();
  await pressButton('Share the report');

  await pressButton(/^PDF/);

  expect(adapters.sharing.shareFile).toHaveBeenCalledWith({
    fileName: '8 weeks.pdf',
    mimeType: 'application/pdf',
    source: { bytes: new Uint8Array([0, 128, 255]) },
  });
});

test('sharing offline names the cause', async () => {
  const { server } = await openReports();
  await pressButton('Share the report');
  server.switches.isOffline = true;

  await pressButton(/^PDF/);

  expect(await screen.findByText(/^Can't reach Steplark/)).toBeOnTheScreen();
});

test('closing the sheet cancels a slow export', async () => {
  const { server, adapters } = await openReports();
  server.switches.delayMs = 5000;
  await pressButton('Share the report');
  await pressButton(/^PDF/);

  await pressButton('Close');
  await advanceTime(5000);

  expect(adapters.sharing.shareFile).not.toHaveBeenCalled();
});
