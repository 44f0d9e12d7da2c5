// All lengths here are for a font of `REFERENCE_FONT_SIZE`; the canvas scales the result.

export const REFERENCE_FONT_SIZE = 100;
export const LINE_HEIGHT = 116;

/** The size of the cents relative to the euros. */
export const CENTS_SCALE = 0.6;

/** Every character that `formatEuroCents` can return for a positive amount. */
export const FIGURE_CHARACTERS = '0123456789,.€\u00A0';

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

export type GlyphCells = Record<string, GlyphCell>;

export interface PositionedGlyph {
  id: number;
  pos: { x: number; y: number };
}

export interface FigureLayout {
  /** Each line is centred on x = 0. */
  euroGlyphs: PositionedGlyph[];
  /** Positions to be multiplied by `CENTS_SCALE`. */
  centGlyphs: PositionedGlyph[];
  width: number;
}

function isDigit(character: string): boolean {
  'worklet';
  return character >= '0' && character <= '9';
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
    Math.max(...glyphWidths.slice(0, 10)) * DIGIT_CELL_RATIO;
  const cells: GlyphCells = {};
  [...FIGURE_CHARACTERS].forEach((character, index) => {
    const width = isDigit(character) ? digitCellWidth : glyphWidths[index];
    cells[character] = {
      id: glyphIds[index],
      width,
      offsetX: (width - glyphWidths[index]) / 2,
    };
  });
  return cells;
}

function measureText(text: string, cells: GlyphCells): number {
  'worklet';
  let width = 0;
  for (let index = 0; index < text.length; index += 1) {
    width += cells[text[index]].width;
  }
  return width;
}

function positionGlyphs(
  text: string,
  cells: GlyphCells,
  startX: number,
  y: number,
): PositionedGlyph[] {
  'worklet';
  const glyphs: PositionedGlyph[] = [];
  let x = startX;
  for (let index = 0; index < text.length; index += 1) {
    const cell = cells[text[index]];
    glyphs.push({ id: cell.id, pos: { x: x + cell.offsetX, y } });
    x += cell.width;
  }
  return glyphs;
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
    lineCount === 1 ? 0 : centsIndex - SECOND_LINE_EURO_LENGTH;
  const euros = text.slice(lastLineIndex, centsIndex);
  const cents = text.slice(centsIndex);

  const eurosWidth = measureText(euros, cells);
  const lastLineWidth = eurosWidth + measureText(cents, cells) * CENTS_SCALE;
  const startX = -lastLineWidth / 2;
  const baseline = BASELINE + (lineCount - 1) * LINE_HEIGHT;
  const euroGlyphs = positionGlyphs(euros, cells, startX, baseline);
  const centGlyphs = positionGlyphs(
    cents,
    cells,
    (startX + eurosWidth) / CENTS_SCALE,
    baseline / CENTS_SCALE,
  );
  if (lineCount === 1) {
    return { euroGlyphs, centGlyphs, width: lastLineWidth };
  }

  const firstLine = text.slice(0, lastLineIndex);
  const firstLineWidth = measureText(firstLine, cells);
  return {
    euroGlyphs: positionGlyphs(
      firstLine,
      cells,
      -firstLineWidth / 2,
      BASELINE,
    ).concat(euroGlyphs),
    centGlyphs,
    width: Math.max(firstLineWidth, lastLineWidth),
  };
}
