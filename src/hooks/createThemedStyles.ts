import type { Palette } from '@src/theme/palettes';
import { usePalette } from './usePalette';

/** Returns a hook that gives the style sheet of the current palette, built once per palette. */
export function createThemedStyles<Styles>(
  createStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Palette, Styles>();
  return function useStyles() {
    const palette = usePalette();
    const styles = stylesByPalette.get(palette) ?? createStyles(palette);
    stylesByPalette.set(palette, styles);
    return styles;
  };
}
