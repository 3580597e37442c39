import { startTemporaryEnvironment } from '../../dev/backend/temporaryEnvironment';
import { seedDemoData } from '../../dev/demo/seedDemoData';
import { getLocalDateTime } from '../../src/domain/time';

/** Tests run in a zone where it is mid-morning, so that none of them crosses midnight. */
function findMorningTimeZone() {
  return Intl.supportedValuesOf('timeZone').find(timeZone =>
    getLocalDateTime(Date.now(), timeZone).time.startsWith('10'),
  );
}

export default async function startEnvironment() {
  const { stopEnvironment, ...urls } = await startTemporaryEnvironment();
  const timeZone = findMorningTimeZone();
  await seedDemoData(urls, timeZone);
  process.env.TEST_ENVIRONMENT = JSON.stringify({ ...urls, timeZone });
  return stopEnvironment;
}
