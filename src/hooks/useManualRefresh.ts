import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DATASET_IDS } from '@src/store/datasetDeclarations';
import { showToast } from './showToast';
import { useAppStore } from './useAppStore';

export interface ManualRefresh {
  isRefreshing: boolean;
  /** Fetches every dataset whatever its age, and reports the failures in a toast. */
  refresh(): Promise<void>;
}

export function useManualRefresh(): ManualRefresh {
  const { t } = useTranslation();
  const { datasetStore } = useAppStore();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    const failedIds = await datasetStore.refreshDatasets(DATASET_IDS);
    setIsRefreshing(false);
    if (failedIds.length > 0) {
      showToast(
        'error',
        t('common.refreshFailed', { count: failedIds.length }),
      );
    }
  }

  return { isRefreshing, refresh };
}
