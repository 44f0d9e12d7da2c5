import { createContext, useContext } from 'react';
import { LIGHT_PALETTE, type Palette } from '@src/theme/palettes';

export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
