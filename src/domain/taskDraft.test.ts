import { buildTask } from '../../test/factories';
import { generateId } from './ids';
import { buildEmptyStep, normalizeDraftTask } from './taskDraft';

const original = buildTask('wash-hands');
const [firstStep, secondStep] = original.steps;

function normalizeChanges(fields) {
  return normalizeDraftTask({
    params: {},
    original,
    task: { ...original, ...fields },
  });
}

test('new spoken text drops the bundled clip', () => {
  expect(normalizeChanges({ spoken_text: 'Wash up' }).audio_ref).toBeNull();
});

test('a new title keeps the bundled clip of the spoken text', () => {
  expect(normalizeChanges({ title: 'Wash up' }).audio_ref).toBe(
    original.audio_ref,
  );
});

test("new spoken text keeps a caregiver's recording", () => {
  const audio_ref = `${generateId()}.m4a`;

  expect(normalizeChanges({ spoken_text: 'Wash up', audio_ref })).toMatchObject(
    { audio_ref },
  );
});

test('removing a recording restores the bundled clip', () => {
  expect(normalizeChanges({ audio_ref: null }).audio_ref).toBe(
    original.audio_ref,
  );
});

test('new words drop the bundled clip of that step only', () => {
  const { steps } = normalizeChanges({
    steps: [{ ...firstStep, text: 'Open the tap' }, secondStep],
  });

  expect(steps.map(step => step.audio_ref)).toEqual([
    null,
    secondStep.audio_ref,
  ]);
});

test('reordered steps keep their ids and clips', () => {
  const steps = [secondStep, firstStep];

  expect(normalizeChanges({ steps }).steps).toEqual(steps);
});

test('surrounding spaces are not a change of words', () => {
  const { steps } = normalizeChanges({
    steps: [{ ...firstStep, text: ` ${firstStep.text} ` }],
  });

  expect(steps).toEqual([firstStep]);
});

test('an empty step is omitted', () => {
  expect(normalizeChanges({ steps: [buildEmptyStep()] }).steps).toEqual([]);
});
