import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@src/components/AppText';
import { Button } from '@src/components/Button';
import { Card } from '@src/components/Card';
import { Page } from '@src/components/layout/Page';
import { getBudget } from '@src/data/budget';
import type { DatasetId } from '@src/domain/datasets/types';
import { formatLocalDateTime } from '@src/format/dates';
import { useAppStore } from '@src/hooks/useAppStore';
import { useDatasetQueries } from '@src/hooks/useDataset';
import { useLanguage } from '@src/hooks/useLanguage';
import { useManualRefresh } from '@src/hooks/useManualRefresh';
import {
  DATASET_IDS,
  DATASETS,
  SHIPPED_DATASETS,
} from '@src/store/datasetDeclarations';
import { SourceCard, type SourceStatus } from './SourceCard';

const FetchedSourceCard = ({ id }: { id: DatasetId }): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { datasetStore } = useAppStore();
  const [{ data, isError, isFetching, isStale }] = useDatasetQueries([id]);

  function getStatuses(): SourceStatus[] {
    const originStatuses: SourceStatus[] =
      data.origin === 'bundled' ? ['shipped'] : [];
    if (isFetching || isError) {
      return [isFetching ? 'refreshing' : 'failed', ...originStatuses];
    }
    return data.origin === 'bundled'
      ? originStatuses
      : [isStale ? 'saved' : 'fresh'];
  }

  return (
    <SourceCard
      id={id}
      citation={DATASETS[id]}
      refPeriod={data.refPeriod}
      statuses={getStatuses()}
      lastRefresh={
        data.lastFetchedAt === null
          ? t('sources.neverRefreshed')
          : formatLocalDateTime(Date.parse(data.lastFetchedAt), language)
      }
      onRetry={isError ? () => datasetStore.refreshDatasets([id]) : undefined}
    />
  );
};

export const SourcesPage = (): ReactElement => {
  const { t } = useTranslation();
  const { year, socialYear } = getBudget();
  const { isRefreshing, refresh } = useManualRefresh();
  return (
    <Page title={t('sources.title')}>
      <Card>
        <AppText variant="label">{t('sources.intro')}</AppText>
        <Button
          variant="tinted"
          icon={RefreshCw}
          label={t('sources.refreshAll')}
          isDisabled={isRefreshing}
          onPress={refresh}
        />
      </Card>
      {DATASET_IDS.map(id => (
        <FetchedSourceCard key={id} id={id} />
      ))}
      <SourceCard
        id="stateBudget"
        citation={SHIPPED_DATASETS.stateBudget}
        refPeriod={String(year)}
        statuses={['shipped']}
      />
      <SourceCard
        id="socialProtection"
        citation={SHIPPED_DATASETS.socialProtection}
        refPeriod={String(socialYear)}
        statuses={['shipped']}
      />
    </Page>
  );
};
