import { generateId } from '../src/domain/ids';
import { buildListItem, buildTask } from './factories';
import { setNextPickedFile } from './media';
import { pressButton, pressControl, renderCaregiverApp } from './renderApp';

export async function openNewTask() {
  await pressControl('tab', /Library/);
  await pressButton('New');
}

export async function takePhoto(adapters) {
  setNextPickedFile(adapters, 'photo.jpg');
  await pressButton('Take photo');
}

/** Opens the editor from the item of Maya's list that has `title`. */
export async function openItemTask(title) {
  await pressButton(/Maya/);
  await pressButton(new RegExp(title));
  await pressButton(/^Edit task/);
}

/** Shows the editor with a custom copy of "Wash hands" that is on Maya's list. */
export async function renderCustomTaskEditor(fields = {}) {
  const task = buildTask('wash-hands', {
    id: generateId(),
    source: 'custom',
    ...fields,
  });
  const services = await renderCaregiverApp({
    tasks: [task],
    list_items: [buildListItem({ task_id: task.id })],
  });
  await openItemTask(task.title);
  return {
    ...services,
    task,
    getSavedTask: () => services.server.tables.tasks[task.id],
  };
}
