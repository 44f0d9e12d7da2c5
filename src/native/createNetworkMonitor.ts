import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '@src/services/device';

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google host on iOS. This must precede any subscription.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown, which must not show the offline banner.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
