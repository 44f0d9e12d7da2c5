import { useCallback, useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useIsForeground } from './useIsForeground';
import { useSampledTime } from './useSampledTime';

const TICK_INTERVAL_MS = 100;

/** A freeze lasts while the finger is down; a pause lasts until it is toggled again. */
interface Hold {
  kind: 'freeze' | 'pause';
  epochMs: number;
}

export interface CounterClock {
  /** Changes every 100 ms, without a React render. */
  tickEpochMs: SharedValue<number>;
  /** The instant for texts: the held instant, or a sample taken every 10 s. */
  displayEpochMs: number;
  isHeld: boolean;
  isPaused: boolean;
  startFreeze(): void;
  endFreeze(): void;
  togglePause(): void;
}

interface CounterVisibility {
  isScreenVisible: boolean;
  /** False while the figure is scrolled out of a visible screen, whose texts still update. */
  isFigureInView?: boolean;
}

/** Nothing ticks while the figure is off screen or the app is in the background. */
export function useCounterClock({
  isScreenVisible,
  isFigureInView = true,
}: CounterVisibility): CounterClock {
  const isActive = useIsForeground() && isScreenVisible;
  const isDrawn = isActive && isFigureInView;
  const [hold, setHold] = useState<Hold | null>(null);
  const tickEpochMs = useSharedValue(Date.now());
  const sampleEpochMs = useSampledTime(isActive && hold === null);

  const startFreeze = useCallback(() => {
    const epochMs = Date.now();
    setHold(current => current ?? { kind: 'freeze', epochMs });
  }, []);

  const endFreeze = useCallback(() => {
    setHold(current => (current?.kind === 'freeze' ? null : current));
  }, []);

  const togglePause = useCallback(() => {
    const epochMs = Date.now();
    setHold(current =>
      current?.kind === 'pause' ? null : { kind: 'pause', epochMs },
    );
  }, []);

  useEffect(() => {
    if (!isDrawn) {
      endFreeze();
      return;
    }
    if (hold !== null) {
      tickEpochMs.set(hold.epochMs);
      return;
    }
    const tick = () => tickEpochMs.set(Date.now());
    tick();
    const timer = setInterval(tick, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDrawn, hold, tickEpochMs, endFreeze]);

  return {
    tickEpochMs,
    displayEpochMs: hold?.epochMs ?? sampleEpochMs,
    isHeld: hold !== null,
    isPaused: hold?.kind === 'pause',
    startFreeze,
    endFreeze,
    togglePause,
  };
}
