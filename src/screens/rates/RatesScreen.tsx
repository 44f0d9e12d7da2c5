import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BundledDataBanner, OfflineBanner } from '@src/components/DataNotices';
import { Footnote } from '@src/components/Footnote';
import { TabScreen } from '@src/components/layout/TabScreen';
import { SourceLink } from '@src/components/SourceLink';
import type { DatasetId } from '@src/domain/datasets/types';
import { DATASETS } from '@src/store/datasetDeclarations';
import { AlertCard } from './AlertCard';
import { GermanyMetrics } from './GermanyMetrics';
import { PolicyRatesCard } from './PolicyRatesCard';
import { YieldCard } from './YieldCard';

const DATASET_IDS: DatasetId[] = ['bondYields', 'bundYields', 'policyRates'];

export const RatesScreen = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.rates')}>
      <OfflineBanner />
      <YieldCard />
      <BundledDataBanner datasetIds={DATASET_IDS} />
      <GermanyMetrics />
      <AlertCard />
      <PolicyRatesCard />
      <Footnote markup={t('rates.note')} />
      <SourceLink citations={DATASET_IDS.map(id => DATASETS[id])} />
    </TabScreen>
  );
};
