import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type HostInstance } from 'react-native';
import { ANIMATION_DURATION_MS } from '@src/theme/metrics';

/**
 * Returns a ref whose element takes the screen reader's focus on mount and on
 * each change of `focusKey`. A null `focusKey` leaves the focus alone.
 */
export function useScreenReaderFocus<Element extends HostInstance>(
  focusKey: string | number | null = 'mount',
): RefObject<Element | null> {
  const elementRef = useRef<Element>(null);

  useEffect(() => {
    if (focusKey === null) {
      return;
    }
    // Screen readers ignore an element that is still transparent or off screen.
    const timer = setTimeout(() => {
      if (elementRef.current !== null) {
        AccessibilityInfo.sendAccessibilityEvent(elementRef.current, 'focus');
      }
    }, ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [focusKey]);

  return elementRef;
}
