import { TEAM_ID } from '../../../test/factories';
import {
  createSignedInServices,
  createTestServer,
} from '../../../test/testPhones';
import { buildCreate } from '../../domain/changes';
import { generateId } from '../../domain/ids';
import { enqueueChanges } from '../../redux/thunks/changes';
import { pushOutbox } from './pushOutbox';

test('entries that exceed the body limit together are sent in smaller batches', async () => {
  const services = await createSignedInServices(createTestServer());
  const resource = { title: 'Notes', note: '語'.repeat(2000), file: null };
  services.store.dispatch(
    enqueueChanges(
      Array.from({ length: 400 }, () =>
        buildCreate(
          'resources',
          { id: generateId(), team_id: TEAM_ID },
          resource,
        ),
      ),
    ),
  );
  const sendRequest = jest.spyOn(services.api, 'sendRequest');

  await pushOutbox(services);

  expect(
    sendRequest.mock.calls.map(([, , { body }]) => body.entries.length),
  ).toEqual([200, 200]);
});
