import { useEffect, useState } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  findCursorPoint,
  type LineGeometry,
  type PlottedPoint,
} from './lineGeometry';

/** The readout stays this long after the finger lifts, so that it can be read. */
const HIDE_DELAY_MS = 4000;

/** A drag that first travels this far vertically belongs to the scroll view. */
const DIRECTION_THRESHOLD = 8;

export interface ChartCursor {
  cursorPoint: PlottedPoint | null;
  gesture: ReturnType<typeof useCompetingGestures>;
}

export function useChartCursor(geometry: LineGeometry): ChartCursor {
  const [cursorX, setCursorX] = useState<number | null>(null);
  const [isDragging, setIsDragging] = useState(false);

  // Snapping to a point renders once per point crossed, not once per touch event.
  const moveCursor = ({ x }: { x: number }) =>
    setCursorX(findCursorPoint(geometry, x).x);

  const panGesture = usePanGesture({
    testID: 'chart-pan',
    runOnJS: true,
    activeOffsetX: [-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD],
    failOffsetY: [-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD],
    onActivate: () => setIsDragging(true),
    onUpdate: moveCursor,
    onDeactivate: () => setIsDragging(false),
  });
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: DIRECTION_THRESHOLD,
    onActivate: moveCursor,
  });

  useEffect(() => {
    if (cursorX === null || isDragging) {
      return;
    }
    const timer = setTimeout(() => setCursorX(null), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [cursorX, isDragging]);

  return {
    cursorPoint: cursorX === null ? null : findCursorPoint(geometry, cursorX),
    gesture: useCompetingGestures(panGesture, tapGesture),
  };
}
