import type { Language } from '@src/domain/language';
import { getPointPeriod } from '@src/domain/rates/rateSeries';
import type { RatePoint } from '@src/domain/rates/types';
import { formatPeriod } from '@src/format/dates';
import { getI18n } from './getI18n';

/** "November 2026 average" for a monthly point, "30 December 2026" for a daily one. */
export function describeRatePeriod(
  point: RatePoint,
  language: Language,
): string {
  const period = formatPeriod(getPointPeriod(point), language);
  return point.frequency === 'monthly'
    ? getI18n(language).t('rates.monthlyAverage', { month: period })
    : period;
}
