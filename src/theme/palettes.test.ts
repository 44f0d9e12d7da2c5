import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';

function parseColor(color) {
  return color.startsWith('#')
    ? [
        ...color
          .slice(1)
          .match(/../g)
          .map(hex => parseInt(hex, 16)),
        1,
      ]
    : color.match(/[\d.]+/g).map(Number);
}

/** Paints `colors` in order, the lowest first. */
function blendColors(colors) {
  return colors.map(parseColor).reduce((below, above) => {
    const alpha = above[3];
    return [0, 1, 2].map(
      index => above[index] * alpha + below[index] * (1 - alpha),
    );
  });
}

/** WCAG 2 relative luminance. */
function computeLuminance(colors) {
  const [red, green, blue] = blendColors(colors)
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
  function computeContrast(foreground, backgrounds) {
    const luminances = [[foreground], backgrounds].map(tokens =>
      computeLuminance(tokens.map(token => palette[token])),
    );
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  }

  const cardPairs = [
    'text',
    'textSecondary',
    'primary',
    'error',
    'success',
  ].flatMap(foreground =>
    ['background', 'surface', 'surfaceTint'].map(background => [
      foreground,
      [background],
    ]),
  );

  it.each([
    ...cardPairs,
    ['onPrimary', ['primary']],
    ['onHeader', ['headerTop']],
    ['onHeader', ['headerBottom']],
    ['onHeader', ['headerBottom', 'headerWell']],
    ['warningText', ['warningSurface']],
  ])('gives text in %s on %j a contrast of 4.5', (foreground, backgrounds) => {
    expect(computeContrast(foreground, backgrounds)).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  it.each([
    ['controlBorder', ['surface']],
    ['onHeader', ['headerTop', 'headerButton']],
    ['onHighlight', ['highlight']],
  ])(
    'gives a control in %s on %j a contrast of 3',
    (foreground, backgrounds) => {
      expect(computeContrast(foreground, backgrounds)).toBeGreaterThanOrEqual(
        3,
      );
    },
  );
});
