import { formatEuroCents } from '@src/format/amounts';
import { figureFont } from '@test/app/figureFont';
import {
  createGlyphCells,
  FIGURE_CHARACTERS,
  layoutFigure,
} from './layoutFigure';

const glyphIds = figureFont.getGlyphIDs(FIGURE_CHARACTERS);
const cells = createGlyphCells(glyphIds, figureFont.getGlyphWidths(glyphIds));

it('has a glyph in the font for every character', () => {
  expect(glyphIds).toHaveLength(FIGURE_CHARACTERS.length);
  expect(glyphIds).not.toContain(0);
});

describe.each(['fr', 'en'])('in %s', language => {
  const layoutAmount = (amountCents, lineCount) =>
    layoutFigure(formatEuroCents(amountCents, language), cells, lineCount);

  it('has a cell for every character of an amount', () => {
    const characters = [...formatEuroCents(-123456789012345, language)];

    expect(
      characters.filter(character => !(character.charCodeAt(0) in cells)),
    ).toEqual([]);
  });

  it('keeps one width for narrow and wide digits', () => {
    expect(layoutAmount(111111111111111, 1).width).toBe(
      layoutAmount(444444444444444, 1).width,
    );
  });

  it('puts the last two groups on the second line', () => {
    const { euroGlyphs } = layoutAmount(364550364640884, 2);
    const secondLine = euroGlyphs.filter(
      glyph => glyph.pos.y > euroGlyphs[0].pos.y,
    );

    expect(
      secondLine
        .map(glyph => FIGURE_CHARACTERS[glyphIds.indexOf(glyph.id)])
        .join(''),
    ).toMatch(/^646.408$/);
  });
});
