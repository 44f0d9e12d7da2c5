import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@src/components/AppText';
import { CounterStatusBadge } from '@src/components/counter/CounterStatusBadge';
import { DebtCounter } from '@src/components/counter/DebtCounter';
import { TermText } from '@src/components/terms/TermText';
import {
  estimateDebtCents,
  getRateEurPerSecond,
} from '@src/domain/debt/estimateDebtCents';
import { BILLION, formatSignedEuros } from '@src/format/amounts';
import { formatDecimal } from '@src/format/numbers';
import type { CounterClock } from '@src/hooks/useCounterClock';
import type { CounterModel } from '@src/hooks/useCounterModel';
import { useLanguage } from '@src/hooks/useLanguage';
import { useLayout } from '@src/hooks/useLayout';
import { usePalette } from '@src/hooks/usePalette';
import { SPACING } from '@src/theme/metrics';

interface CounterHeroProps {
  model: CounterModel;
  clock: CounterClock;
}

export const CounterHero = ({
  model: { segments, params },
  clock,
}: CounterHeroProps): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const { contentWidth, isLargeText } = useLayout();
  const debtEur = estimateDebtCents(segments, clock.displayEpochMs) / 100;
  const rateEurPerSecond = getRateEurPerSecond(segments, clock.displayEpochMs);

  return (
    <View style={styles.hero}>
      <TermText color="onHeader" isCentered markup={t('counter.title')} />
      <DebtCounter
        segments={segments}
        clock={clock}
        width={contentWidth - SPACING.lg}
        color={palette.onHeader}
      />
      <AppText
        variant="label"
        color="onHeader"
        isCentered
        style={styles.summary}
      >
        {t('counter.summary', {
          separator: isLargeText ? '\n' : ' · ',
          billions: formatDecimal(debtEur / BILLION, 0, language),
          rate: formatSignedEuros(rateEurPerSecond, language),
        })}
      </AppText>
      <CounterStatusBadge
        clock={clock}
        refQuarter={params.refQuarter}
        tone="header"
      />
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  summary: { marginBottom: SPACING.md },
});
