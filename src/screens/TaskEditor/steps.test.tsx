import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from '../../../test/renderApp';
import { renderCustomTaskEditor } from '../../../test/taskEditor';
import { buildEmptyStep } from '../../domain/taskDraft';

function buildStep(text) {
  return { ...buildEmptyStep(), text };
}

const steps = [buildStep('Wet'), buildStep('Dry')];

test('steps are added in order', async () => {
  const { getSavedTask } = await renderCustomTaskEditor({ steps: [] });
  await pressButton('Add step');
  await typeText('Words for this step', 'Wet');
  await pressButton('Add next step');
  await typeText('Words for this step', 'Dry');
  await pressButton('Done');

  await pressButton('Save');

  expect(getSavedTask().steps).toMatchObject([
    { text: 'Wet' },
    { text: 'Dry' },
  ]);
});

test('a moved step keeps its id', async () => {
  const { getSavedTask } = await renderCustomTaskEditor({ steps });
  await pressButton('2. Dry');
  await pressButton('Move up');
  await pressButton('Done');

  await pressButton('Save');

  expect(getSavedTask().steps).toEqual([steps[1], steps[0]]);
});

test('a deleted step is not saved', async () => {
  const { getSavedTask } = await renderCustomTaskEditor({ steps });
  await pressButton('1. Wet');
  await pressButton('Delete');

  await pressButton('Save');

  expect(getSavedTask().steps).toEqual([steps[1]]);
});

test('Undo restores a deleted step at its index', async () => {
  await renderCustomTaskEditor({ steps });
  await pressButton('1. Wet');
  await pressButton('Delete');

  await pressButton('Undo');

  expect(screen.getByText('1. Wet')).toBeOnTheScreen();
});

test.each([
  ['no words', '', 'Type the words for this step.'],
  [
    '201 characters',
    'a'.repeat(201),
    'This has 201 characters. The limit is 200.',
  ],
])('Save opens a step with a picture and %s', async (_name, text, error) => {
  await renderCustomTaskEditor();
  await pressButton(/^2\. /);
  await typeText('Words for this step', text);
  await pressButton('Done');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Step 2' })).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(error);
});

test('a task with 50 steps accepts no more', async () => {
  await renderCustomTaskEditor({
    steps: Array.from({ length: 50 }, () => buildStep('Rub')),
  });

  expect(screen.getByRole('button', { name: 'Add step' })).toBeDisabled();
  expect(screen.getByText('A task can have up to 50 steps.')).toBeOnTheScreen();
});
