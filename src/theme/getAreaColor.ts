import type { EuroArea } from '@src/domain/europe/types';
import type { Palette } from './palettes';

const SERIES_INDEXES: Record<EuroArea, number> = {
  FR: 0,
  IT: 1,
  DE: 2,
  EA: 3,
  ES: 4,
};

/** An area has the same colour on every chart. */
export function getAreaColor(palette: Palette, area: EuroArea): string {
  return palette.chartSeries[SERIES_INDEXES[area]];
}
