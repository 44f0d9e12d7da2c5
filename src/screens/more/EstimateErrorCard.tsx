import Target from 'lucide-react-native/icons/target';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@src/components/AppText';
import { ProgressBar } from '@src/components/ProgressBar';
import { ValueRow } from '@src/components/ValueRow';
import { measureEstimateError } from '@src/domain/debt/measureEstimateError';
import { formatEuroBillions } from '@src/format/amounts';
import { formatQuarter } from '@src/format/dates';
import { useDataset } from '@src/hooks/useDataset';
import { useLanguage } from '@src/hooks/useLanguage';
import { usePalette } from '@src/hooks/usePalette';
import { SPACING } from '@src/theme/metrics';
import { TextCard } from './TextCard';

export const EstimateErrorCard = (): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const { records } = useDataset('debtQuarters');
  const error = useMemo(() => measureEstimateError(records), [records]);

  if (error === null) {
    return (
      <TextCard
        icon={Target}
        title={t('method.error.title')}
        paragraphs={[t('method.error.unavailable')]}
      />
    );
  }

  const rows = [
    {
      label: t('method.error.formula'),
      errorEur: error.formulaErrorEur,
      color: palette.primary,
    },
    {
      label: t('method.error.constantRate'),
      errorEur: error.constantRateErrorEur,
      color: palette.chartOthers,
    },
  ];
  const maxErrorEur = Math.max(
    error.formulaErrorEur,
    error.constantRateErrorEur,
    1,
  );

  return (
    <TextCard
      icon={Target}
      title={t('method.error.title')}
      paragraphs={[
        t('method.error.body', {
          count: error.quarterCount,
          quarter: formatQuarter(error.firstQuarter, language),
        }),
      ]}
    >
      {rows.map(({ label, errorEur, color }) => (
        <View key={label} style={styles.row}>
          <ValueRow
            label={label}
            value={formatEuroBillions(errorEur, language)}
          />
          <ProgressBar ratio={errorEur / maxErrorEur} color={color} />
        </View>
      ))}
      <AppText>{t('method.error.conclusion')}</AppText>
    </TextCard>
  );
};

const styles = StyleSheet.create({ row: { gap: SPACING.xs } });
