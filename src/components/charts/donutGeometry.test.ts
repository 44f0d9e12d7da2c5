import { computeDonutGeometry, findSliceIndex } from './donutGeometry';

const geometry = computeDonutGeometry([50, 25, 25], 200);

it.each([
  [80, 0, 0],
  [-60, 60, 1],
  [-60, -60, 2],
  [10, 10, null],
])('finds at (%i, %i) the slice %s', (x, y, expectedIndex) => {
  expect(findSliceIndex(geometry, x, y)).toBe(expectedIndex);
});

it.each([
  ['a 100 % slice', [1]],
  ['a slice of a millionth', [1e6, 1]],
])('gives a finite path for %s', (_name, values) => {
  for (const { path } of computeDonutGeometry(values, 200).slices) {
    expect(path).toMatch(/^M[-\d.,eALZM]+$/);
  }
});
