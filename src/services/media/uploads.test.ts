import { buildTask, CONSUMER_ID } from '../../../test/factories';
import { ApiRefusal } from '../../../test/inMemoryServer/ApiRefusal';
import { createPickedFile } from '../../../test/media';
import {
  createSignedInServices,
  createTestServer,
  launchServices,
} from '../../../test/testPhones';
import { buildCreate } from '../../domain/changes';
import { generateId } from '../../domain/ids';
import { getTaskFields } from '../../domain/tasks';
import { DAY_MS } from '../../domain/time';
import { selectUploadPercent } from '../../redux/selectors/media';
import { selectFailedEntries } from '../../redux/selectors/outbox';
import { saveDraft } from '../../redux/slices/draftsSlice';
import { enqueueChanges } from '../../redux/thunks/changes';
import { addListItem } from '../../redux/thunks/listItems';
import { startAppServices } from '../appServices';
import { runBackgroundRefresh } from '../backgroundRefresh';
import { waitForAbort } from '../waiting';

let server;
let services;
beforeEach(async () => {
  server = createTestServer();
  services = await createSignedInServices(server);
});

async function importFixture(name, kind) {
  return (
    await services.media.importFile(
      createPickedFile(services.adapters, name),
      kind,
    )
  ).ref;
}

function saveTask(fields) {
  const task = buildTask('brush-teeth', {
    id: generateId(),
    source: 'custom',
    ...fields,
  });
  services.store.dispatch(
    enqueueChanges([buildCreate('tasks', task, getTaskFields(task))]),
  );
  services.store.dispatch(addListItem(CONSUMER_ID, task));
  return task;
}

async function saveVideoTask() {
  return saveTask({ video_ref: await importFixture('landscape.mp4', 'video') });
}

function runServices(durationMs = 0) {
  startAppServices(services);
  return jest.advanceTimersByTimeAsync(durationMs);
}

function stallNextUpload() {
  services.adapters.transfer.uploadFile.mockImplementationOnce(
    async (uri, { signal, onProgress }) => {
      onProgress((await services.adapters.files.getByteCount(uri)) / 2);
      await waitForAbort(signal);
      throw new Error('canceled');
    },
  );
}

function listServerItemTaskIds() {
  return server.listLiveRows('list_items').map(item => item.task_id);
}

test('a slow video delays only its own task', async () => {
  stallNextUpload();
  await saveVideoTask();
  const photoTask = saveTask({
    image_ref: await importFixture('photo.jpg', 'picture'),
  });

  await runServices();

  expect(listServerItemTaskIds()).toEqual([photoTask.id]);
});

test('an upload reports its progress', async () => {
  stallNextUpload();
  await saveVideoTask();

  await runServices();

  expect(selectUploadPercent(services.store.getState())).toBe(50);
});

test('a stalled upload is canceled and repeated', async () => {
  stallNextUpload();
  const task = await saveVideoTask();

  await runServices(70_000);

  expect(listServerItemTaskIds()).toEqual([task.id]);
});

test.each(['isOffline', 'isRefusing'])(
  'an upload is retried after the fault %s ends',
  async fault => {
    const task = await saveVideoTask();
    server.switches[fault] = true;
    await runServices(10_000);

    server.switches[fault] = false;
    await jest.advanceTimersByTimeAsync(120_000);

    expect(listServerItemTaskIds()).toEqual([task.id]);
  },
);

test('an upload is repeated after not_found, without a foreground or network event', async () => {
  services.adapters.transfer.uploadFile.mockResolvedValueOnce({
    status: 404,
    body: JSON.stringify({ error: { code: 'not_found' } }),
  });
  const task = await saveVideoTask();

  await runServices(10_000);

  expect(listServerItemTaskIds()).toEqual([task.id]);
});

test("a captive portal's page does not count as an upload", async () => {
  services.adapters.transfer.uploadFile.mockResolvedValue({
    status: 200,
    body: '<html>',
  });
  await saveVideoTask();

  await runServices();

  expect(listServerItemTaskIds()).toEqual([]);
});

test('an upload stays queued across a restart', async () => {
  const task = await saveVideoTask();
  await services.persistence.saveState();

  await runBackgroundRefresh(await launchServices(services.adapters));

  expect(server.media.has(task.video_ref)).toBe(true);
  expect(listServerItemTaskIds()).toEqual([task.id]);
});

test('a refused file flags its entry with the cause', async () => {
  server.routes['post /media'] = () => {
    throw new ApiRefusal('video_too_long');
  };
  const task = await saveVideoTask();

  await runServices();

  expect(selectFailedEntries(services.store.getState())).toMatchObject([
    { entry: { row_id: task.id }, cause: 'video_too_long' },
  ]);
});

test('a file that the server deleted before its task arrived is uploaded again', async () => {
  const task = await saveVideoTask();
  await services.media.runTransfers(new AbortController().signal);
  expect(server.media.delete(task.video_ref)).toBe(true);

  await runServices();

  expect(server.media.has(task.video_ref)).toBe(true);
  expect(listServerItemTaskIds()).toEqual([task.id]);
});

test("a day later, a draft's file is kept and a discarded one is deleted", async () => {
  const draftRef = await importFixture('photo.jpg', 'picture');
  await importFixture('voice.m4a', 'audio');
  services.store.dispatch(
    saveDraft({ key: 'task', values: { steps: [{ image_ref: draftRef }] } }),
  );
  jest.setSystemTime(Date.now() + DAY_MS);

  await runServices();

  expect(await services.adapters.files.listStoredNames()).toEqual([draftRef]);
});
