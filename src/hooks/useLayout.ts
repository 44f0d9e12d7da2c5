import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '@src/theme/metrics';
import { MAX_TEXT_SCALE } from '@src/theme/typography';

const LARGE_TEXT_SCALE = 1.3;

/** Two figure cards fit side by side from this width, at 100 % text size. */
const MIN_TWO_COLUMN_WIDTH = 355;

/** Below this width, at 100 % text size, long French words need a card's padding. */
const MIN_FULL_PADDING_WIDTH = 175;

export interface Layout {
  fontScale: number;
  isLargeText: boolean;
  /** True when the screen is too narrow, for its text size, to hold two columns. */
  isSingleColumn: boolean;
  /** The width between the screen's margins. */
  contentWidth: number;
  cardPadding: number;
  /** The width inside a card's padding. */
  cardInnerWidth: number;
}

export function useLayout(): Layout {
  const window = useWindowDimensions();
  const fontScale = Math.min(window.fontScale, MAX_TEXT_SCALE);
  const columnWidth = Math.min(window.width, MAX_CONTENT_WIDTH);
  const contentWidth = columnWidth - 2 * SPACING.lg;
  const effectiveWidth = columnWidth / fontScale;
  const cardPadding = effectiveWidth < MIN_FULL_PADDING_WIDTH ? 10 : SPACING.lg;
  return {
    fontScale,
    isLargeText: fontScale >= LARGE_TEXT_SCALE,
    isSingleColumn: effectiveWidth < MIN_TWO_COLUMN_WIDTH,
    contentWidth,
    cardPadding,
    cardInnerWidth: contentWidth - 2 * cardPadding,
  };
}
