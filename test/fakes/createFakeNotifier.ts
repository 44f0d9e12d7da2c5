import type { LocalNotification, Notifier } from '@src/services/device';
import { createListenerSet } from './createListenerSet';

export interface FakeNotifier extends Notifier {
  notifications: LocalNotification[];
  /** Sets the permission and the answer to a later request. It starts granted. */
  setPermission(isGranted: boolean): void;
  pressNotification(): void;
}

export function createFakeNotifier(
  onShow?: (notification: LocalNotification) => void,
): FakeNotifier {
  const notifications: LocalNotification[] = [];
  const presses = createListenerSet<void>();
  let isPermissionGranted = true;

  return {
    notifications,
    hasPermission: async () => isPermissionGranted,
    requestPermission: async () => isPermissionGranted,
    async showNotification(notification) {
      notifications.push(notification);
      onShow?.(notification);
    },
    subscribeToPress: presses.subscribe,
    setPermission(isGranted) {
      isPermissionGranted = isGranted;
    },
    pressNotification: presses.emit,
  };
}
