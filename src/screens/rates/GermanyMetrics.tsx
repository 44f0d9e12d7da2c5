import Calendar from 'lucide-react-native/icons/calendar';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MetricCard, MetricRow } from '@src/components/MetricCard';
import {
  computeSpread,
  getLatestPoint,
  getPointPeriod,
} from '@src/domain/rates/rateSeries';
import { formatDate, formatPeriod } from '@src/format/dates';
import {
  formatDecimal,
  formatPercent,
  MISSING_VALUE,
} from '@src/format/numbers';
import { useDataset } from '@src/hooks/useDataset';
import { useLanguage } from '@src/hooks/useLanguage';

export const GermanyMetrics = (): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const spread = computeSpread(useDataset('bondYields').records);
  const latestBund = getLatestPoint(useDataset('bundYields').records, 'DE10Y');

  return (
    <MetricRow>
      <MetricCard
        icon={MoveVertical}
        label={t('rates.spread')}
        value={
          spread
            ? t('rates.basisPoints', {
                value: formatDecimal(spread.valueBp, 0, language),
              })
            : MISSING_VALUE
        }
        period={
          spread
            ? formatPeriod(getPointPeriod(spread.frenchPoint), language)
            : t('rates.spreadUnavailable')
        }
      />
      <MetricCard
        icon={Calendar}
        label={t('rates.bund')}
        value={formatPercent(latestBund.valuePct, 2, language)}
        period={formatDate(latestBund.date, language)}
      />
    </MetricRow>
  );
};
