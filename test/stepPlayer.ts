import { buildListItem, buildTask } from './factories';
import { CLIP_DURATION_MS } from './fakeAdapters';
import { putServerMedia } from './media';
import { advanceTime, renderApp, tapButton } from './renderApp';
import { createPairedServices, createTestServer } from './testPhones';
import { generateId } from '../src/domain/ids';

export const VIDEO_REF = `${generateId()}.mp4`;
export const STEPS = buildTask('drink-water').steps;

export async function renderTask(taskFields, { isVideoUploaded = true } = {}) {
  const task = buildTask('drink-water', {
    id: generateId(),
    source: 'custom',
    ...taskFields,
  });
  const item = buildListItem({ task_id: task.id });
  const server = createTestServer({ tasks: [task], list_items: [item] });
  if (isVideoUploaded) {
    putServerMedia(server, 'landscape.mp4', 'video', VIDEO_REF);
  }
  return {
    server,
    item,
    ...(await renderApp(await createPairedServices(server))),
  };
}

export async function openFirstStep() {
  await tapButton('Steps');
  await advanceTime(CLIP_DURATION_MS);
}

export async function finishLastPage() {
  await tapButton('Next');
  await tapButton('Yes');
}
