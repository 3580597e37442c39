import { buildListItem, buildTask } from '../../../test/factories';
import { putServerMedia } from '../../../test/media';
import {
  createPairedServices,
  createSignedInServices,
  createTestServer,
  launchServices,
} from '../../../test/testPhones';
import { generateId } from '../../domain/ids';
import { startAppServices } from '../appServices';
import { DEFAULT_VOICE_SETTINGS } from '../audio/audioPlayer';
import { runBackgroundRefresh } from '../backgroundRefresh';
import { endSession } from '../session/sessionActions';
import { findMediaSource } from './mediaSources';

const ref = `${generateId()}.m4a`;
const task = buildTask('brush-teeth', {
  id: generateId(),
  source: 'custom',
  audio_ref: ref,
});

let server;
beforeEach(() => {
  server = createTestServer({
    tasks: [task],
    list_items: [buildListItem({ task_id: task.id })],
  });
  putServerMedia(server, 'voice.m4a', 'audio', ref);
});

async function runServices(services) {
  startAppServices(services);
  await jest.advanceTimersByTimeAsync(0);
  return services;
}

function listStoredNames(services) {
  return services.adapters.files.listStoredNames();
}

function playRecording(services) {
  services.audioPlayer.playClip(
    { id: 'clip', text: 'Hello', audioRef: ref },
    DEFAULT_VOICE_SETTINGS,
  );
  return jest.advanceTimersByTimeAsync(0);
}

test('a file from a background refresh is available offline after a restart', async () => {
  const services = await createPairedServices(server);
  await runBackgroundRefresh(services);
  server.switches.isOffline = true;

  const restartedServices = await launchServices(services.adapters);

  expect(findMediaSource(restartedServices, ref)).toBe(`file:///media/${ref}`);
});

test("a caregiver's phone downloads nothing at sync", async () => {
  const services = await runServices(await createSignedInServices(server));

  expect(await listStoredNames(services)).toEqual([]);
});

test('a recording downloads when it is first played', async () => {
  const services = await runServices(await createSignedInServices(server));

  await playRecording(services);

  expect(services.adapters.audio.playAudio).toHaveBeenCalledWith(
    `file:///media/${ref}`,
    expect.anything(),
  );
});

test('a recording that cannot download is replaced by speech at once', async () => {
  const services = await runServices(await createSignedInServices(server));
  server.switches.isOffline = true;

  await playRecording(services);

  expect(services.adapters.speech.speakText).toHaveBeenCalledWith(
    'Hello',
    expect.anything(),
  );
});

test('fetchFile rejects each time that the download fails', async () => {
  const { media } = await runServices(await createSignedInServices(server));
  server.media.clear();
  media.requestFile(ref);

  await expect(media.fetchFile(ref)).rejects.toMatchObject({
    code: 'not_found',
  });
  await expect(media.fetchFile(ref)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a download is repeated after not_found, without a foreground or network event', async () => {
  server.media.clear();
  const services = await runServices(await createPairedServices(server));

  putServerMedia(server, 'voice.m4a', 'audio', ref);
  await jest.advanceTimersByTimeAsync(1000);

  expect(await listStoredNames(services)).toEqual([ref]);
});

test('a corrupted download is discarded and repeated', async () => {
  const services = await createPairedServices(server);
  const { files, transfer } = services.adapters;
  transfer.downloadFile.mockResolvedValueOnce({
    status: 200,
    uri: files.createTemporaryFile(Buffer.from('corrupted')),
  });
  await runServices(services);
  expect(files.bytesByUri.size).toBe(0);

  await jest.advanceTimersByTimeAsync(1000);

  expect(await listStoredNames(services)).toEqual([ref]);
});

test('a file that is missing from storage downloads again', async () => {
  const services = await createPairedServices(server);
  await runBackgroundRefresh(services);
  services.adapters.files.bytesByUri.clear();

  await runServices(await launchServices(services.adapters));

  expect(await listStoredNames(services)).toEqual([ref]);
});

test('a file is deleted when its task no longer refers to it', async () => {
  const services = await runServices(await createPairedServices(server));
  expect(await listStoredNames(services)).toEqual([ref]);

  server.putRows('tasks', [{ ...task, audio_ref: null }]);
  await jest.advanceTimersByTimeAsync(0);

  expect(await listStoredNames(services)).toEqual([]);
});

test('signing out deletes even a file that is on screen', async () => {
  const services = await runServices(await createPairedServices(server));
  services.media.requestFile(ref);

  await endSession(services);
  await jest.advanceTimersByTimeAsync(0);

  expect(await listStoredNames(services)).toEqual([]);
});

test('a full disk is in the device status until there is space', async () => {
  const services = await createPairedServices(server);
  services.adapters.files.getFreeByteCount.mockResolvedValueOnce(0);
  await runBackgroundRefresh(services);
  expect(server.deviceStatus.storage_full).toBe(true);

  await runBackgroundRefresh(services);

  expect(server.deviceStatus.storage_full).toBe(false);
});
