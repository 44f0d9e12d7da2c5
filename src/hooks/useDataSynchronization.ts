import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { DATASET_IDS } from '@src/store/datasetDeclarations';
import { useAppStore } from './useAppStore';
import { useDatasetQueries } from './useDataset';
import { useIsForeground } from './useIsForeground';

/** Refreshes on launch, on each foreground and on reconnection. Call it once, at the root. */
export function useDataSynchronization(): void {
  const store = useAppStore();
  const isForeground = useIsForeground();

  // Tabs mount lazily, and react-query refetches only the queries that have an observer.
  useDatasetQueries(DATASET_IDS);

  useEffect(
    () =>
      store.services.networkMonitor.subscribe(isConnected =>
        onlineManager.setOnline(isConnected),
      ),
    [store],
  );

  useEffect(() => {
    focusManager.setFocused(isForeground);
    if (isForeground) {
      store.synchronize();
    }
  }, [store, isForeground]);
}
