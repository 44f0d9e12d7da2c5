import Coins from 'lucide-react-native/icons/coins';
import Landmark from 'lucide-react-native/icons/landmark';
import Percent from 'lucide-react-native/icons/percent';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MetricCard, MetricRow } from '@src/components/MetricCard';
import { addQuarters } from '@src/domain/debt/quarter';
import {
  formatEuroBillions,
  formatSignedEuroBillions,
} from '@src/format/amounts';
import { formatQuarter, formatQuarterEndMonth } from '@src/format/dates';
import { formatPercent } from '@src/format/numbers';
import type { CounterModel } from '@src/hooks/useCounterModel';
import { useLanguage } from '@src/hooks/useLanguage';

export const DebtMetrics = memo(
  ({ model }: { model: CounterModel }): ReactElement => {
    const { t } = useTranslation();
    const language = useLanguage();
    const { params, latestQuarter, latestFinances } = model;
    const quarter = formatQuarter(params.refQuarter, language);
    const yearEarlierQuarter = formatQuarter(
      addQuarters(params.refQuarter, -4),
      language,
    );
    const hasFallen = params.annualRiseEur < 0;

    return (
      <>
        <MetricRow>
          <MetricCard
            icon={Percent}
            label={t('counter.gdpShare')}
            value={formatPercent(latestQuarter.gdpSharePct, 1, language)}
            period={quarter}
          />
          <MetricCard
            icon={hasFallen ? TrendingDown : TrendingUp}
            label={t(hasFallen ? 'counter.annualFall' : 'counter.annualRise')}
            value={formatSignedEuroBillions(params.annualRiseEur, language)}
            period={t('counter.quarterRange', {
              start: yearEarlierQuarter,
              end: quarter,
            })}
          />
        </MetricRow>
        <MetricRow>
          <MetricCard
            icon={Coins}
            label={t('counter.interest')}
            value={formatEuroBillions(params.annualInterestEur, language)}
            period={String(latestFinances.year)}
          />
          <MetricCard
            icon={Landmark}
            label={t('counter.official')}
            value={formatEuroBillions(params.baseDebtEur, language)}
            period={t('counter.quarterEnd', {
              month: formatQuarterEndMonth(params.refQuarter, language),
            })}
          />
        </MetricRow>
      </>
    );
  },
);
