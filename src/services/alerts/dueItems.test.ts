import { buildListItem } from '../../../test/factories';
import {
  createPairedServices,
  createTestServer,
} from '../../../test/testPhones';
import { HOUR_MS } from '../../domain/time';
import { startClock } from '../clock';
import { watchDueItems } from './dueItems';

test.each([
  ['skips', '02:30', '2027-03-14T01:00-06:00'],
  ['repeats', '01:30', '2027-11-07T01:00-05:00'],
])(
  'a time that daylight saving %s sounds once',
  async (_change, daily_time, startTime) => {
    jest.setSystemTime(new Date(startTime));
    const services = await createPairedServices(
      createTestServer({ list_items: [buildListItem({ daily_time })] }),
    );
    startClock(services);
    watchDueItems(services, services.audioPlayer);

    await jest.advanceTimersByTimeAsync(2 * HOUR_MS);

    expect(services.adapters.audio.playAudio).toHaveBeenCalledTimes(1);
  },
);
