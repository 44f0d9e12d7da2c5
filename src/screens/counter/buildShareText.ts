import { estimateDebtCents } from '@src/domain/debt/estimateDebtCents';
import type { Language } from '@src/domain/language';
import { formatBillionsInWords, formatEuroBillions } from '@src/format/amounts';
import { formatLocalDateTime, formatQuarter } from '@src/format/dates';
import { formatPercent } from '@src/format/numbers';
import type { CounterModel } from '@src/hooks/useCounterModel';
import { getI18n } from '@src/i18n/getI18n';
import { DATASETS } from '@src/store/datasetDeclarations';

export function buildShareText(
  { segments, latestQuarter }: CounterModel,
  nowEpochMs: number,
  language: Language,
): string {
  return getI18n(language).t('counter.shareText', {
    estimate: formatBillionsInWords(
      estimateDebtCents(segments, nowEpochMs) / 100,
      language,
    ),
    dateTime: formatLocalDateTime(nowEpochMs, language),
    official: formatEuroBillions(latestQuarter.debtEur, language),
    quarter: formatQuarter(latestQuarter.quarter, language),
    gdpShare: formatPercent(latestQuarter.gdpSharePct, 1, language),
    url: DATASETS.debtQuarters.url,
  });
}
