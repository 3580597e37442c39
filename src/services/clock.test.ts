import { advanceTime, renderConsumerApp } from '../../test/renderApp';
import { MINUTE_MS } from '../domain/time';

test("a paired phone's new zone becomes the person's zone", async () => {
  const { adapters, server } = await renderConsumerApp();

  adapters.clock.getTimeZone.mockReturnValue('America/Denver');
  await advanceTime(MINUTE_MS);

  expect(server.listLiveRows('consumers')).toMatchObject([
    { timezone: 'America/Denver' },
  ]);
});
