import { getLastItem } from '@src/domain/getLastItem';
import type { Language } from '@src/domain/language';
import { formatPeriod } from '@src/format/dates';
import { getI18n } from '@src/i18n/getI18n';
import type { ChartSeries, ValueFormatter } from './types';

/** The spoken summary of a line: its ends and its extremes. */
export function describeSeries(
  { label, points }: ChartSeries,
  formatValue: ValueFormatter,
  language: Language,
): string {
  const { t } = getI18n(language);
  const firstValue = formatValue(points[0].value);
  const firstPeriod = formatPeriod(points[0].period, language);
  if (points.length === 1) {
    return t('common.chart.singleValueSummary', {
      label,
      value: firstValue,
      period: firstPeriod,
    });
  }
  const values = points.map(point => point.value);
  return t('common.chart.seriesSummary', {
    label,
    firstValue,
    firstPeriod,
    lastValue: formatValue(getLastItem(points).value),
    lastPeriod: formatPeriod(getLastItem(points).period, language),
    minValue: formatValue(Math.min(...values)),
    maxValue: formatValue(Math.max(...values)),
  });
}
