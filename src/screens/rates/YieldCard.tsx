import type { LucideIcon } from 'lucide-react-native';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@src/components/AppText';
import { Badge } from '@src/components/Badge';
import { Card } from '@src/components/Card';
import { TermText } from '@src/components/terms/TermText';
import { addMonths, getMonthKey } from '@src/domain/calendar';
import {
  computeYieldChange,
  getLatestPoint,
  getPointPeriod,
  type YieldChange,
} from '@src/domain/rates/rateSeries';
import type { RatePoint } from '@src/domain/rates/types';
import { formatPeriod } from '@src/format/dates';
import { addPlusSign, formatDecimal, formatPercent } from '@src/format/numbers';
import { useDataset } from '@src/hooks/useDataset';
import { useLanguage } from '@src/hooks/useLanguage';
import { describeRatePeriod } from '@src/i18n/describeRatePeriod';
import { YieldChart } from './YieldChart';

function getArrowIcon(changeBp: number): LucideIcon {
  if (changeBp === 0) {
    return ArrowRight;
  }
  return changeBp > 0 ? ArrowUpRight : ArrowDownRight;
}

interface ChangeBadgeProps {
  change: YieldChange;
  latestPoint: RatePoint;
}

const ChangeBadge = ({
  change: { valueBp, previousPoint },
  latestPoint,
}: ChangeBadgeProps): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const change = t('rates.basisPoints', {
    value: addPlusSign(valueBp, formatDecimal(valueBp, 0, language)),
  });
  const previousPeriod = getPointPeriod(previousPoint);
  const isPreviousMonth =
    previousPeriod === getMonthKey(addMonths(latestPoint.date, -1));
  return (
    <Badge
      icon={getArrowIcon(valueBp)}
      label={
        isPreviousMonth
          ? t('rates.changeOverMonth', { change })
          : t('rates.changeSince', {
              change,
              period: formatPeriod(previousPeriod, language),
            })
      }
    />
  );
};

export const YieldCard = (): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { records } = useDataset('bondYields');
  const latestPoint = getLatestPoint(records, 'FR10Y');
  const change = computeYieldChange(records, latestPoint);

  return (
    <Card>
      <View>
        <TermText
          role="heading"
          variant="label"
          color="textSecondary"
          markup={t('rates.frenchYield')}
        />
        <View style={styles.figureLine}>
          <AppText variant="largeFigure">
            {formatPercent(latestPoint.valuePct, 2, language)}
          </AppText>
          {change && <ChangeBadge change={change} latestPoint={latestPoint} />}
        </View>
        <AppText variant="caption" color="textSecondary">
          {describeRatePeriod(latestPoint, language)}
        </AppText>
      </View>
      <YieldChart />
    </Card>
  );
};

const styles = StyleSheet.create({
  figureLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: 4,
    marginBottom: 2,
  },
});
