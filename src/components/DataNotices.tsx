import Package from 'lucide-react-native/icons/package';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DatasetId } from '@src/domain/datasets/types';
import { formatLocalDate } from '@src/format/dates';
import { useDatasetQueries } from '@src/hooks/useDataset';
import { useIsOnline } from '@src/hooks/useIsOnline';
import { useLanguage } from '@src/hooks/useLanguage';
import { DATASET_IDS } from '@src/store/datasetDeclarations';
import { Banner } from './Banner';

/** Gives the oldest date among all datasets, so it reads the same on every tab. */
export const OfflineBanner = (): ReactElement | null => {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const queries = useDatasetQueries(DATASET_IDS);
  if (isOnline) {
    return null;
  }
  const oldestEpochMs = Math.min(
    ...queries.map(query => Date.parse(query.data.obtainedAt)),
  );
  const date = formatLocalDate(oldestEpochMs, language);
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      message={t('common.offline', { date })}
    />
  );
};

/** Shows while any of `datasetIds` comes from the snapshot. */
export const BundledDataBanner = ({
  datasetIds,
}: {
  datasetIds: DatasetId[];
}): ReactElement | null => {
  const { t } = useTranslation();
  const language = useLanguage();
  const bundledQuery = useDatasetQueries(datasetIds).find(
    query => query.data.origin === 'bundled',
  );
  if (bundledQuery === undefined) {
    return null;
  }
  const date = formatLocalDate(
    Date.parse(bundledQuery.data.obtainedAt),
    language,
  );
  return (
    <Banner
      tone="info"
      icon={Package}
      message={t('common.bundled', { date })}
    />
  );
};
