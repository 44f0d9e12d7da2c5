import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@src/components/AppText';
import { Card } from '@src/components/Card';
import { CardHeader } from '@src/components/CardHeader';
import { getLatestPoint } from '@src/domain/rates/rateSeries';
import { POLICY_RATE_SERIES } from '@src/domain/rates/types';
import { formatDate } from '@src/format/dates';
import { formatPercent } from '@src/format/numbers';
import { createThemedStyles } from '@src/hooks/createThemedStyles';
import { useDataset } from '@src/hooks/useDataset';
import { useLanguage } from '@src/hooks/useLanguage';
import { useLayout } from '@src/hooks/useLayout';
import { RADIUS, SPACING } from '@src/theme/metrics';

export const PolicyRatesCard = (): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { isLargeText } = useLayout();
  const { records, refPeriod } = useDataset('policyRates');

  return (
    <Card>
      <View>
        <CardHeader title={t('rates.policy.title')} />
        <AppText variant="caption" color="textSecondary">
          {t('rates.policy.date', { date: formatDate(refPeriod, language) })}
        </AppText>
      </View>
      {POLICY_RATE_SERIES.map(series => (
        <View
          key={series}
          accessible
          style={[styles.rate, !isLargeText && styles.row]}
        >
          <View style={styles.tile}>
            <AppText variant="smallFigure" isCentered isTabular>
              {formatPercent(
                getLatestPoint(records, series).valuePct,
                2,
                language,
              )}
            </AppText>
          </View>
          <View style={!isLargeText && styles.texts}>
            <AppText variant="bodyStrong">
              {t(`rates.policy.names.${series}`)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`rates.policy.explanations.${series}`)}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
};

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    rate: { rowGap: SPACING.xs, columnGap: SPACING.md },
    row: { flexDirection: 'row', alignItems: 'center' },
    tile: {
      minWidth: 80,
      paddingVertical: 14,
      paddingHorizontal: SPACING.sm,
      borderRadius: RADIUS.button,
      backgroundColor: palette.surfaceTint,
    },
    texts: { flex: 1 },
  }),
);
