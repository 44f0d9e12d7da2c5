import type { DeepLinkSource } from '@src/services/device';
import { createListenerSet } from './createListenerSet';

export interface FakeDeepLinkSource extends DeepLinkSource {
  openLink(url: string): void;
}

export function createFakeDeepLinkSource(
  launchUrl: string | null = null,
): FakeDeepLinkSource {
  const urls = createListenerSet<string>();
  return {
    subscribe(listener) {
      if (launchUrl !== null) {
        listener(launchUrl);
      }
      return urls.subscribe(listener);
    },
    openLink: urls.emit,
  };
}
