import { buildLinePath, calculatePoints } from './chartGeometry';

test('a line breaks at a missing value and continues through a zero', () => {
  const points = calculatePoints([10, null, 0, 5], 10, {
    x: 0,
    y: 0,
    width: 40,
    height: 100,
  });

  expect(buildLinePath(points)).toBe('M5 0h0.1M25 100h0.1L35 50');
});
