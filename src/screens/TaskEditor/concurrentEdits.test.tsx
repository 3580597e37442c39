import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, typeText } from '../../../test/renderApp';
import { renderCustomTaskEditor } from '../../../test/taskEditor';
import { buildEmptyStep } from '../../domain/taskDraft';
import { MINUTE_MS } from '../../domain/time';

const steps = ['Wet', 'Dry'].map(text => ({ ...buildEmptyStep(), text }));
let editor;

beforeEach(async () => {
  editor = await renderCustomTaskEditor({ steps });
});

async function editStep(name, text) {
  await pressButton(name);
  await typeText('Words for this step', text);
  await pressButton('Done');
}

async function saveOnOtherPhone(texts) {
  editor.server.putRows('tasks', [
    {
      ...editor.task,
      steps: texts.map((text, index) => ({ ...steps[index], text })),
    },
  ]);
  await advanceTime(MINUTE_MS);
}

function listSavedTexts() {
  return editor.getSavedTask().steps.map(step => step.text);
}

test('a save keeps a step edit that arrived while the editor was open', async () => {
  await editStep('2. Dry', 'Dry well');
  await saveOnOtherPhone(['Rinse', 'Dry']);

  await pressButton('Save');

  expect(listSavedTexts()).toEqual(['Rinse', 'Dry well']);
  expect(screen.queryByText(/didn't save/)).toBeNull();
});

describe('after both edited the same step', () => {
  beforeEach(async () => {
    await editStep('1. Wet', 'Soak');
    await editStep('2. Dry', 'Dry well');
    await saveOnOtherPhone(['Rinse', 'Dry']);
    await pressButton('Save');
  });

  test('only the edits of other steps are saved', () => {
    expect(listSavedTexts()).toEqual(['Rinse', 'Dry well']);
  });

  test('only the conflicting edit is listed as not saved', async () => {
    await pressButton('Review');

    expect(screen.getByText('Save Wash hands\nStep 1: Soak')).toBeOnTheScreen();
  });

  test('Add my changes saves the conflicting edit', async () => {
    await pressButton('Review');

    await pressButton('Add my changes');

    expect(listSavedTexts()).toEqual(['Soak', 'Dry well']);
    expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
  });
});

describe('after an offline save that missed an earlier step edit', () => {
  beforeEach(async () => {
    editor.server.switches.isOffline = true;
    await advanceTime(MINUTE_MS);
    await saveOnOtherPhone(['Rinse', 'Dry']);
    await editStep('2. Dry', 'Dry well');
    await pressButton('Save');
    editor.server.switches.isOffline = false;
    await advanceTime(2 * MINUTE_MS);
  });

  test('the earlier edit stays, and the save is reported', () => {
    expect(listSavedTexts()).toEqual(['Rinse', 'Dry']);
    expect(screen.getByText("1 change didn't save.")).toBeOnTheScreen();
  });

  test('Add my changes merges both edits', async () => {
    await pressButton('Review');

    await pressButton('Add my changes');

    expect(listSavedTexts()).toEqual(['Rinse', 'Dry well']);
  });
});
