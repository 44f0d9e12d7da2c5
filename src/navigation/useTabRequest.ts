import { useEffect, useState } from 'react';
import { parseDeepLink } from '@src/domain/deepLink';
import type { TabName } from '@src/hooks/routes';
import { useServices } from '@src/hooks/useAppStore';
import { useModals } from '@src/hooks/useModals';

/** An object, so that a second request for the same tab is a new value. */
export interface TabRequest {
  tabName: TabName;
}

/** The tab that a deep link or a notification last asked for. Each request closes the modals. */
export function useTabRequest(): TabRequest | null {
  const { deepLinkSource, notifier } = useServices();
  const { closeAllModals } = useModals();
  const [tabRequest, setTabRequest] = useState<TabRequest | null>(null);

  useEffect(() => {
    function requestTab(tabName: TabName | null): void {
      if (tabName !== null) {
        closeAllModals();
        setTabRequest({ tabName });
      }
    }
    const unsubscribeFromLinks = deepLinkSource.subscribe(url =>
      requestTab(parseDeepLink(url)),
    );
    const unsubscribeFromPresses = notifier.subscribeToPress(() =>
      requestTab('rates'),
    );
    return () => {
      unsubscribeFromLinks();
      unsubscribeFromPresses();
    };
  }, [deepLinkSource, notifier, closeAllModals]);

  return tabRequest;
}
