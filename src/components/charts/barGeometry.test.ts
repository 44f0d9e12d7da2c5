import { computeBarGeometry } from './barGeometry';

function listWidths(values) {
  return computeBarGeometry(values, 300, 2, true).rects.map(rect => rect.width);
}

it('makes the bars proportional from zero', () => {
  expect(listWidths([120, 60, 0])).toEqual([300, 150, 0]);
});

it('gives no width when every value is zero', () => {
  expect(listWidths([0, 0])).toEqual([0, 0]);
});
