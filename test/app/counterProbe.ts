import { Glyphs } from '@shopify/react-native-skia';
import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { FIGURE_CHARACTERS } from '@src/components/counter/layoutFigure';
import { advanceTime } from './actions';
import { figureFont } from './figureFont';

const FRAME_DURATION_MS = 17;

/** The text that Skia is given to draw, decoded from its glyph ids. */
export function readDrawnText() {
  const glyphIds = figureFont.getGlyphIDs(FIGURE_CHARACTERS);
  return screen
    .UNSAFE_getAllByType(Glyphs)
    .flatMap(element => element.props.glyphs.get())
    .map(glyph => FIGURE_CHARACTERS[glyphIds.indexOf(glyph.id)])
    .join('');
}

export function readDrawnEur() {
  return Number(readDrawnText().replace(/\D/g, '')) / 100;
}

/** Reanimated updates derived values on the next frame. */
export function waitForFrame() {
  return advanceTime(FRAME_DURATION_MS);
}

/** Starts a long press on the counter, and returns its gesture controller. */
export async function holdCounter() {
  const gesture = createGestureController('counter-long-press');
  await act(async () => {
    gesture.begin();
    gesture.activate();
  });
  await waitForFrame();
  return gesture;
}
