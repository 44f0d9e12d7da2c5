/** A label and its value fit one line of a 320 pt screen up to this text scale. */
export const MAX_BAR_TEXT_SCALE = 1.8;

const BAR_HEIGHT = 20;
const ROW_GAP = 15;

/** Estimates at 100 % text size. */
const LINE_HEIGHT = 21;
const LABEL_WIDTH = 90;
const VALUE_WIDTH = 64;

export interface BarRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface BarGeometry {
  rects: BarRect[];
  rowHeight: number;
  /** The height of the line that holds a row's label and value. */
  textHeight: number;
}

/** With `isStacked`, each bar lies under its texts; otherwise between them. */
export function computeBarGeometry(
  values: number[],
  width: number,
  fontScale: number,
  isStacked: boolean,
): BarGeometry {
  const textScale = Math.min(fontScale, MAX_BAR_TEXT_SCALE);
  const lineHeight = LINE_HEIGHT * textScale;
  const rowHeight = lineHeight + ROW_GAP + (isStacked ? BAR_HEIGHT : 0);
  const x = isStacked ? 0 : LABEL_WIDTH * textScale;
  const offsetY = isStacked ? lineHeight : (rowHeight - BAR_HEIGHT) / 2;
  const maxWidth = isStacked ? width : width - x - VALUE_WIDTH * textScale;
  const maxValue = Math.max(...values);

  return {
    rects: values.map((value, index) => ({
      x,
      y: index * rowHeight + offsetY,
      width: maxValue > 0 ? (value / maxValue) * maxWidth : 0,
      height: BAR_HEIGHT,
    })),
    rowHeight,
    textHeight: isStacked ? lineHeight : rowHeight,
  };
}
