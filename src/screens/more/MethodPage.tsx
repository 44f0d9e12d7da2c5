import Calculator from 'lucide-react-native/icons/calculator';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import List from 'lucide-react-native/icons/list';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BundledDataBanner } from '@src/components/DataNotices';
import { Page } from '@src/components/layout/Page';
import { SourceLink } from '@src/components/SourceLink';
import { ValueRow } from '@src/components/ValueRow';
import {
  DEFAULT_H1_WEIGHT,
  MAX_H1_WEIGHT,
  MIN_H1_WEIGHT,
} from '@src/domain/debt/deriveDebtTrend';
import { getRateEurPerSecond } from '@src/domain/debt/estimateDebtCents';
import { computeAverageRateEurPerSecond } from '@src/domain/debt/measureEstimateError';
import {
  formatEuroBillions,
  formatSignedEuroBillions,
  formatSignedEuros,
} from '@src/format/amounts';
import { formatQuarter } from '@src/format/dates';
import { formatDecimal, formatPercent } from '@src/format/numbers';
import {
  COUNTER_DATASET_IDS,
  useCounterModel,
} from '@src/hooks/useCounterModel';
import { useLanguage } from '@src/hooks/useLanguage';
import { DATASETS } from '@src/store/datasetDeclarations';
import { EstimateErrorCard } from './EstimateErrorCard';
import { TextCard } from './TextCard';

export const MethodPage = (): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { params, segments, populationYear, latestFinances } =
    useCounterModel();
  const formatWeight = (weight: number) =>
    formatPercent(weight * 100, 0, language);

  return (
    <Page title={t('method.title')}>
      <TextCard
        icon={Calculator}
        title={t('method.formula.title')}
        paragraphs={[
          t('method.formula.body'),
          t('method.formula.season', {
            minShare: formatWeight(MIN_H1_WEIGHT),
            maxShare: formatWeight(MAX_H1_WEIGHT),
            defaultShare: formatWeight(DEFAULT_H1_WEIGHT),
          }),
        ]}
      />
      <TextCard icon={List} title={t('method.inputs.title')}>
        <ValueRow
          label={t('method.inputs.base', {
            quarter: formatQuarter(params.refQuarter, language),
          })}
          value={formatEuroBillions(params.baseDebtEur, language)}
        />
        <ValueRow
          label={t('method.inputs.annualChange')}
          value={formatSignedEuroBillions(params.annualRiseEur, language)}
        />
        <ValueRow
          label={t('method.inputs.h1Share')}
          value={formatWeight(params.h1Weight)}
        />
        <ValueRow
          label={t('method.inputs.currentRate')}
          value={formatSignedEuros(
            getRateEurPerSecond(segments, Date.now()),
            language,
          )}
        />
        <ValueRow
          label={t('method.inputs.averageRate')}
          value={formatSignedEuros(
            computeAverageRateEurPerSecond(params),
            language,
          )}
        />
        <ValueRow
          label={t('method.inputs.population', { year: populationYear })}
          value={formatDecimal(params.population, 0, language)}
        />
      </TextCard>
      <BundledDataBanner datasetIds={COUNTER_DATASET_IDS} />
      <EstimateErrorCard />
      <TextCard
        icon={Scale}
        title={t('method.deficit.title')}
        paragraphs={[
          t(
            latestFinances.balanceEur < 0
              ? 'method.deficit.deficit'
              : 'method.deficit.surplus',
            {
              year: latestFinances.year,
              amount: formatEuroBillions(
                Math.abs(latestFinances.balanceEur),
                language,
              ),
            },
          ),
          t('method.deficit.body'),
        ]}
      />
      <TextCard
        icon={RotateCcw}
        title={t('method.rebase.title')}
        paragraphs={[t('method.rebase.body')]}
      />
      <SourceLink citations={COUNTER_DATASET_IDS.map(id => DATASETS[id])} />
    </Page>
  );
};
