import { Linking } from 'react-native';
import type { DeepLinkSource } from '@src/services/device';
import { createBufferedEmitter } from './createBufferedEmitter';

export function createDeepLinkSource(): DeepLinkSource {
  const urls = createBufferedEmitter<string>();
  Linking.addEventListener('url', ({ url }) => urls.emit(url));

  return {
    subscribe(listener) {
      // Read on each subscription: Android can start a new activity in a running process.
      Linking.getInitialURL().then(url => url && urls.emit(url));
      return urls.subscribe(listener);
    },
  };
}
