import { mergeSteps } from './stepMerge';
import { buildEmptyStep } from './taskDraft';

/** In "a b2", each word is a step's text, and its first letter is the step's id. */
function buildSteps(texts) {
  return texts
    .split(' ')
    .map(text => ({ ...buildEmptyStep(), id: text[0], text }));
}

function mergeTexts(current, edited, preferredVersion) {
  const versions = {
    original: buildSteps('a b c'),
    current: buildSteps(current),
    edited: buildSteps(edited),
  };
  return mergeSteps(versions, preferredVersion)
    .map(step => step.text)
    .join(' ');
}

describe.each(['current', 'edited'])('preferring the %s version', version => {
  test.each([
    ['the edits of one version alone', 'a b c', 'x c a2', 'x c a2'],
    ['edits of different steps', 'a2 b c', 'a b c2', 'a2 b c2'],
    ['steps appended by both', 'a b c x', 'a b c y z', 'a b c x y z'],
    ['steps inserted by both', 'x a b c', 'a y b c', 'x a y b c'],
    ['deletions of different steps', 'b c', 'a b', 'b'],
    ['a step inserted before a deleted one', 'a c', 'a x b c', 'a x c'],
    ['a reorder and an edit', 'c b a', 'a b2 c', 'c b2 a'],
    ['an addition and a reorder', 'a b c x', 'c b a', 'c b a x'],
    ['the same edit by both', 'a2 b c', 'a2 b c', 'a2 b c'],
  ])('a merge keeps %s', (_name, current, edited, expected) => {
    expect(mergeTexts(current, edited, version)).toBe(expected);
  });

  test.each([
    ['two edits of one step', { current: 'a2 b c', edited: 'a3 b c' }],
    ['a deletion and an edit', { current: 'b c', edited: 'a2 b c' }],
    ['an edit and a deletion', { current: 'a2 b c', edited: 'b c' }],
    ['two reorders', { current: 'c b a', edited: 'b a c' }],
  ])('it decides between %s', (_name, texts) => {
    expect(mergeTexts(texts.current, texts.edited, version)).toBe(
      texts[version],
    );
  });
});

test('a merge keeps edits of different fields of one step', () => {
  const [step] = buildSteps('a');
  const versions = {
    original: [step],
    current: [{ ...step, text: 'Wet' }],
    edited: [{ ...step, video_ref: 'wet.mp4' }],
  };

  expect(mergeSteps(versions, 'current')).toEqual([
    { ...step, text: 'Wet', video_ref: 'wet.mp4' },
  ]);
});
