import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@src/components/Badge';
import { ChartToolbar } from '@src/components/charts/ChartToolbar';
import { LineChart } from '@src/components/charts/LineChart';
import { TableButton } from '@src/components/charts/TableButton';
import type {
  ChartPoint,
  ChartSeries,
  ReferenceLine,
} from '@src/components/charts/types';
import { ChipRow } from '@src/components/ChipRow';
import { ChoiceChips } from '@src/components/ChoiceChips';
import { getPointPeriod } from '@src/domain/rates/rateSeries';
import {
  selectYieldHistory,
  YIELD_RANGES,
  type YieldRange,
} from '@src/domain/rates/selectYieldHistory';
import type { RatePoint } from '@src/domain/rates/types';
import { formatPercent } from '@src/format/numbers';
import { useAlertStatus } from '@src/hooks/useAlertStatus';
import { useDataset } from '@src/hooks/useDataset';
import { useLanguage } from '@src/hooks/useLanguage';
import { usePalette } from '@src/hooks/usePalette';
import { getAreaColor } from '@src/theme/getAreaColor';
import { SPACING } from '@src/theme/metrics';

function convertToChartPoints(points: RatePoint[]): ChartPoint[] {
  return points.map(point => ({
    period: getPointPeriod(point),
    value: point.valuePct,
  }));
}

export const YieldChart = (): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const bondYields = useDataset('bondYields').records;
  const bundYields = useDataset('bundYields').records;
  const alertStatus = useAlertStatus();
  const [range, setRange] = useState<YieldRange>('oneYear');
  const formatValue = useCallback(
    (valuePct: number) => formatPercent(valuePct, 2, language),
    [language],
  );

  const { seriesList, columns } = useMemo(() => {
    const { french, german, germanDaily } = selectYieldHistory(
      bondYields,
      bundYields,
      range,
    );
    const frenchSeries: ChartSeries = {
      id: 'FR',
      label: t('europe.areas.FR'),
      color: getAreaColor(palette, 'FR'),
      points: convertToChartPoints(french),
      appearance: 'area',
    };
    const germanSeries: ChartSeries = {
      id: 'DE',
      label: t('europe.areas.DE'),
      color: getAreaColor(palette, 'DE'),
      points: convertToChartPoints(
        germanDaily.length > 0 ? germanDaily : german,
      ),
    };
    return {
      seriesList: [frenchSeries, germanSeries].filter(
        series => series.points.length > 0,
      ),
      columns: [
        { label: frenchSeries.label, points: frenchSeries.points, formatValue },
        {
          label: germanSeries.label,
          points: convertToChartPoints([...german, ...germanDaily]),
          formatValue,
        },
      ],
    };
  }, [bondYields, bundYields, range, palette, formatValue, t]);

  const thresholdLine: ReferenceLine | undefined =
    alertStatus.kind === 'off'
      ? undefined
      : {
          value: alertStatus.thresholdPct,
          label: t('rates.threshold'),
          labelPosition: 'topLeft',
        };

  return (
    <>
      <ChoiceChips
        label={t('rates.ranges.label')}
        options={YIELD_RANGES.map(value => ({
          value,
          label: t(`rates.ranges.${value}`),
        }))}
        value={range}
        onChange={setRange}
      />
      <LineChart
        key={range}
        seriesList={seriesList}
        formatValue={formatValue}
        height={164}
        referenceLine={thresholdLine}
      />
      <ChartToolbar>
        <ChipRow style={styles.legend}>
          {seriesList.map(({ id, label, color }) => (
            <Badge key={id} tone="neutral" dotColor={color} label={label} />
          ))}
        </ChipRow>
        <TableButton title={t('rates.tableTitle')} columns={columns} />
      </ChartToolbar>
    </>
  );
};

const styles = StyleSheet.create({
  legend: { flexShrink: 1, rowGap: SPACING.sm },
});
