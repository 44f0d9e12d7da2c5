import type { NetworkMonitor } from '@src/services/device';
import { createListenerSet } from './createListenerSet';

export interface FakeNetworkMonitor extends NetworkMonitor {
  setConnected(isConnected: boolean): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const changes = createListenerSet<boolean>();
  let isCurrentlyConnected = true;
  return {
    subscribe(listener) {
      listener(isCurrentlyConnected);
      return changes.subscribe(listener);
    },
    setConnected(isConnected) {
      isCurrentlyConnected = isConnected;
      changes.emit(isConnected);
    },
  };
}
