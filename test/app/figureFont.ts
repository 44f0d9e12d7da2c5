import { readFileSync } from 'node:fs';
import { Skia } from '@shopify/react-native-skia';
import { REFERENCE_FONT_SIZE } from '@src/components/counter/layoutFigure';

const fontData = Skia.Data.fromBytes(
  new Uint8Array(readFileSync('assets/fonts/Montserrat-Bold.ttf')),
);

/** The real font. Skia's Jest setup gives `useFont` an empty one. */
export const figureFont = Skia.Font(
  Skia.Typeface.MakeFreeTypeFaceFromData(fontData),
  REFERENCE_FONT_SIZE,
);
