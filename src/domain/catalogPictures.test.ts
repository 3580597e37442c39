import { rankPictures, searchPictures } from './catalogPictures';

test('a search finds the picture of a step', () => {
  expect(searchPictures('dry hands').map(({ ref }) => ref)).toContain(
    'catalog:wash_hands_step_7.png',
  );
});

test('ranking puts the best match first', () => {
  expect(rankPictures('Wash hands')[0].ref).toBe('catalog:wash_hands.png');
});

test('ranking lists every picture once', () => {
  const allRefs = new Set(rankPictures('').map(({ ref }) => ref));

  expect(rankPictures('Wash hands')).toHaveLength(allRefs.size);
});
