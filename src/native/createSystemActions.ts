import { Linking, Share } from 'react-native';
import type { SystemActions } from '@src/services/device';

export function createSystemActions(): SystemActions {
  return {
    async shareText(message) {
      await Share.share({ message });
    },
    // notifee's `openNotificationSettings` does nothing on iOS.
    openSettings: () => Linking.openSettings(),
    openUrl: url => Linking.openURL(url),
  };
}
