import type { Palette } from './palettes';

/** The colour of the item at `index` in a ranking. Items past the series share the "others" colour. */
export function getSliceColor(palette: Palette, index: number): string {
  return palette.chartSeries[index] ?? palette.chartOthers;
}
