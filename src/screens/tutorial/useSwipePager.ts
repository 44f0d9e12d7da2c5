import { useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TIMING_CONFIG } from '@src/hooks/useAnimatedTarget';

const ACTIVATION_DISTANCE = 20;
const SWIPE_DISTANCE = 50;

/** A new page slides in from this far, and is transparent there. */
export const SLIDE_DISTANCE = 240;

export interface SwipePager {
  pageIndex: number;
  /** Follows the finger, then returns to 0. */
  offsetX: SharedValue<number>;
  gesture: ReturnType<typeof usePanGesture>;
  turnPage(direction: 1 | -1): void;
}

/** Only the current page is mounted, so that no hidden counter ticks and no hidden control takes the focus. */
export function useSwipePager(pageCount: number): SwipePager {
  const [pageIndex, setPageIndex] = useState(0);
  const offsetX = useSharedValue(0);

  function turnPage(direction: 1 | -1): void {
    const nextIndex = pageIndex + direction;
    if (nextIndex >= 0 && nextIndex < pageCount) {
      setPageIndex(nextIndex);
      offsetX.set(
        withSequence(
          withTiming(direction * SLIDE_DISTANCE, { duration: 0 }),
          withTiming(0, TIMING_CONFIG),
        ),
      );
    }
  }

  const gesture = usePanGesture({
    testID: 'tutorial-swipe',
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: event => {
      'worklet';
      offsetX.set(event.translationX);
    },
    onDeactivate: event => {
      'worklet';
      offsetX.set(withTiming(0, TIMING_CONFIG));
      if (Math.abs(event.translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(turnPage, event.translationX < 0 ? 1 : -1);
      }
    },
  });

  return { pageIndex, offsetX, gesture, turnPage };
}
