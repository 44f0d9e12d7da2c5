import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BundledDataBanner, OfflineBanner } from '@src/components/DataNotices';
import { Footnote } from '@src/components/Footnote';
import { TabScreen } from '@src/components/layout/TabScreen';
import { SourceLink } from '@src/components/SourceLink';
import { useDataset } from '@src/hooks/useDataset';
import { DATASETS } from '@src/store/datasetDeclarations';
import { RankingCard } from './RankingCard';
import { TrendCard } from './TrendCard';

export const EuropeScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { records, refPeriod } = useDataset('euroDebt');
  return (
    <TabScreen title={t('common.tabs.europe')}>
      <OfflineBanner />
      <RankingCard points={records} year={Number(refPeriod)} />
      <BundledDataBanner datasetIds={['euroDebt']} />
      <TrendCard points={records} />
      <Footnote markup={t('europe.note')} />
      <SourceLink citations={[DATASETS.euroDebt]} />
    </TabScreen>
  );
};
