// All lengths here are for a font of `REFERENCE_FONT_SIZE`; the canvas scales the result.

export const REFERENCE_FONT_SIZE = 100;
export const LINE_HEIGHT = 116;

/** The size of the cents relative to the euros. */
export const CENTS_SCALE = 0.6;

/** Every character that `formatEuroCents` can return, the digits first. */
export const FIGURE_CHARACTERS = '0123456789,.€\u00A0\u2212';
const DIGIT_COUNT = 10;

/** Puts the middle of a digit on the middle of its line. */
const BASELINE = 93;

/** A digit's cell relative to the widest digit, whose side bearings allow a tighter fit. */
const DIGIT_CELL_RATIO = 0.94;

interface GlyphCell {
  id: number;
  width: number;
  /** Centres the glyph in its cell. */
  offsetX: number;
}

/** Indexed by character code, which an interpreter looks up faster than a character. */
export type GlyphCells = Record<number, GlyphCell>;

export interface PositionedGlyph {
  id: number;
  pos: { x: number; y: number };
}

export interface FigureLayout {
  /** Each line starts at x = 0. */
  euroGlyphs: PositionedGlyph[];
  /** Positions to be multiplied by `CENTS_SCALE`. */
  centGlyphs: PositionedGlyph[];
  width: number;
}

/**
 * `glyphIds` and `glyphWidths` follow `FIGURE_CHARACTERS`. Montserrat's digits
 * are proportional, so all get one cell width, or the figure would shift on each tick.
 */
export function createGlyphCells(
  glyphIds: number[],
  glyphWidths: number[],
): GlyphCells {
  const digitCellWidth =
    Math.max(...glyphWidths.slice(0, DIGIT_COUNT)) * DIGIT_CELL_RATIO;
  const cells: GlyphCells = {};
  glyphIds.forEach((id, index) => {
    const width = index < DIGIT_COUNT ? digitCellWidth : glyphWidths[index];
    cells[FIGURE_CHARACTERS.charCodeAt(index)] = {
      id,
      width,
      offsetX: (width - glyphWidths[index]) / 2,
    };
  });
  return cells;
}

/** Appends the glyphs of `text` to `glyphs`, and returns the x at which they end. */
function appendGlyphs(
  glyphs: PositionedGlyph[],
  text: string,
  cells: GlyphCells,
  startX: number,
  y: number,
): number {
  'worklet';
  let x = startX;
  for (let index = 0; index < text.length; index += 1) {
    const cell = cells[text.charCodeAt(index)];
    // Without a JIT, two flat object literals are faster than a nested one.
    const pos = { x: x + cell.offsetX, y };
    glyphs.push({ id: cell.id, pos });
    x += cell.width;
  }
  return x;
}

/** The last two groups of digits, with the separator between them: "646 408". */
const SECOND_LINE_EURO_LENGTH = 7;

/** Lays out an amount from `formatEuroCents`, on one line or on two. */
export function layoutFigure(
  text: string,
  cells: GlyphCells,
  lineCount: 1 | 2,
): FigureLayout {
  'worklet';
  const centsIndex = Math.max(text.lastIndexOf(','), text.lastIndexOf('.'));
  const lastLineIndex =
    lineCount === 1 ? 0 : Math.max(centsIndex - SECOND_LINE_EURO_LENGTH, 0);
  const lastBaseline = BASELINE + (lineCount - 1) * LINE_HEIGHT;
  const euroGlyphs: PositionedGlyph[] = [];
  const centGlyphs: PositionedGlyph[] = [];

  const firstLineEndX = appendGlyphs(
    euroGlyphs,
    text.slice(0, lastLineIndex),
    cells,
    0,
    BASELINE,
  );
  const eurosEndX = appendGlyphs(
    euroGlyphs,
    text.slice(lastLineIndex, centsIndex),
    cells,
    0,
    lastBaseline,
  );
  const centsEndX = appendGlyphs(
    centGlyphs,
    text.slice(centsIndex),
    cells,
    eurosEndX / CENTS_SCALE,
    lastBaseline / CENTS_SCALE,
  );
  return {
    euroGlyphs,
    centGlyphs,
    width: Math.max(firstLineEndX, centsEndX * CENTS_SCALE),
  };
}
