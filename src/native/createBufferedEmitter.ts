import type { Unsubscribe } from '@src/services/device';

export interface BufferedEmitter<Event> {
  emit(event: Event): void;
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

/**
 * An emitter for one listener. It keeps the last event emitted without a
 * listener, since the tap that starts the app can precede the first render.
 */
export function createBufferedEmitter<Event>(): BufferedEmitter<Event> {
  let currentListener: ((event: Event) => void) | null = null;
  let pendingEvents: Event[] = [];

  return {
    emit(event) {
      if (currentListener === null) {
        pendingEvents = [event];
      } else {
        currentListener(event);
      }
    },
    subscribe(listener) {
      currentListener = listener;
      pendingEvents.splice(0).forEach(event => listener(event));
      return () => {
        if (currentListener === listener) {
          currentListener = null;
        }
      };
    },
  };
}
