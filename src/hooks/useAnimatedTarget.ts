import { useContext, useEffect } from 'react';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '@src/theme/metrics';
import { IsModalClosingContext } from './useModals';

/** Reanimated skips these animations when Reduce Motion is on. */
export const TIMING_CONFIG = {
  duration: ANIMATION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};

/** For libraries that animate without Reanimated: 0 when Reduce Motion is on. */
export function useAnimationDurationMs(): number {
  return useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
}

/** A value that starts at `initialValue` and animates to each new `targetValue`. */
export function useAnimatedTarget(
  targetValue: number,
  initialValue = targetValue,
): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(targetValue, TIMING_CONFIG));
  }, [value, targetValue]);
  return value;
}

/** Goes from 0 to 1 when the component mounts. */
export function useMountProgress(): SharedValue<number> {
  return useAnimatedTarget(1, 0);
}

/** Goes from 0 to 1 when the enclosing page or sheet opens, and back when it closes. */
export function useModalProgress(): SharedValue<number> {
  return useAnimatedTarget(useContext(IsModalClosingContext) ? 0 : 1, 0);
}
