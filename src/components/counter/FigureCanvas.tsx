import { Canvas, Glyphs, Group, type SkFont } from '@shopify/react-native-skia';
import { memo, useMemo, type ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { estimateDebtCents } from '@src/domain/debt/estimateDebtCents';
import type { DebtSegment } from '@src/domain/debt/types';
import type { Language } from '@src/domain/language';
import { formatEuroCents } from '@src/format/amounts';
import {
  CENTS_SCALE,
  createGlyphCells,
  FIGURE_CHARACTERS,
  layoutFigure,
  LINE_HEIGHT,
} from './layoutFigure';

const CENTS_TRANSFORM = [{ scale: CENTS_SCALE }];

interface FigureCanvasProps {
  font: SkFont;
  segments: DebtSegment[];
  tickEpochMs: SharedValue<number>;
  language: Language;
  lineCount: 1 | 2;
  width: number;
  height: number;
  color: string;
}

/** Redraws on the UI thread when `tickEpochMs` changes, fitted to `width` and `height`. */
export const FigureCanvas = memo(
  ({
    font,
    segments,
    tickEpochMs,
    language,
    lineCount,
    width,
    height,
    color,
  }: FigureCanvasProps): ReactElement => {
    const cells = useMemo(() => {
      const glyphIds = font.getGlyphIDs(FIGURE_CHARACTERS);
      return createGlyphCells(glyphIds, font.getGlyphWidths(glyphIds));
    }, [font]);

    const layout = useDerivedValue(() => {
      const debtCents = estimateDebtCents(segments, tickEpochMs.get());
      return layoutFigure(
        formatEuroCents(debtCents, language),
        cells,
        lineCount,
      );
    });
    const euroGlyphs = useDerivedValue(() => layout.get().euroGlyphs);
    const centGlyphs = useDerivedValue(() => layout.get().centGlyphs);
    const transform = useDerivedValue(() => {
      const layoutWidth = layout.get().width;
      const layoutHeight = lineCount * LINE_HEIGHT;
      const scale = Math.min(width / layoutWidth, height / layoutHeight);
      return [
        { translateX: (width - layoutWidth * scale) / 2 },
        { translateY: (height - layoutHeight * scale) / 2 },
        { scale },
      ];
    });

    return (
      <Canvas style={{ width, height }}>
        <Group color={color} transform={transform}>
          <Glyphs font={font} glyphs={euroGlyphs} />
          <Group transform={CENTS_TRANSFORM}>
            <Glyphs font={font} glyphs={centGlyphs} />
          </Group>
        </Group>
      </Canvas>
    );
  },
);
