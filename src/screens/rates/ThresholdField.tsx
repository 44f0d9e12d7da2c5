import { useEffect, useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '@src/components/AppText';
import { isAboveThreshold } from '@src/domain/alert/evaluateAlert';
import {
  parseThreshold,
  type ThresholdError,
} from '@src/domain/alert/parseThreshold';
import { getLatestPoint } from '@src/domain/rates/rateSeries';
import { formatPercent } from '@src/format/numbers';
import { createThemedStyles } from '@src/hooks/createThemedStyles';
import { useDataset } from '@src/hooks/useDataset';
import { useLanguage } from '@src/hooks/useLanguage';
import { describeRatePeriod } from '@src/i18n/describeRatePeriod';
import { RADIUS, SPACING } from '@src/theme/metrics';
import { FONTS, MAX_LARGE_TEXT_SCALE } from '@src/theme/typography';
import type { AlertFormValues } from './useAlertForm';

export const ThresholdField = ({
  control,
}: {
  control: Control<AlertFormValues>;
}): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name: 'threshold' });
  const [isFocused, setIsFocused] = useState(false);
  const latestYield = getLatestPoint(useDataset('bondYields').records, 'FR10Y');

  const errorCode = fieldState.error?.message as ThresholdError | undefined;
  const errorMessage = errorCode && t(`alert.errors.${errorCode}`);
  const { thresholdPct } = parseThreshold(field.value);
  const isAlreadyAbove =
    thresholdPct !== null &&
    isAboveThreshold(latestYield.valuePct, thresholdPct);
  const hint = t(isAlreadyAbove ? 'alert.alreadyAbove' : 'alert.latestYield', {
    yield: formatPercent(latestYield.valuePct, 2, language),
    period: describeRatePeriod(latestYield, language),
  });

  useEffect(() => {
    if (errorMessage !== undefined) {
      AccessibilityInfo.announceForAccessibility(errorMessage);
    }
  }, [errorMessage]);

  return (
    <View style={styles.container}>
      <AppText variant="label" color="textSecondary">
        {t('alert.thresholdLabel')}
      </AppText>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          errorCode && styles.invalidBox,
        ]}
      >
        <TextInput
          aria-label={t('alert.thresholdLabel')}
          inputMode="decimal"
          maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}
          onBlur={() => setIsFocused(false)}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          selectTextOnFocus
          style={styles.input}
          testID="threshold-input"
          value={field.value}
        />
        <AppText aria-hidden variant="figure" color="textSecondary">
          %
        </AppText>
      </View>
      <AppText
        variant="caption"
        color={errorCode ? 'error' : 'textSecondary'}
        style={styles.message}
      >
        {errorMessage ?? hint}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    container: { gap: 6 },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: SPACING.lg,
      borderWidth: 2,
      borderColor: palette.controlBorder,
      borderRadius: RADIUS.button,
    },
    focusedBox: { borderColor: palette.primary },
    invalidBox: { borderColor: palette.error },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 52,
      padding: 0,
      color: palette.text,
      fontFamily: FONTS.bold,
      fontSize: 24,
    },
    // Two lines, so that the field does not jump while the message changes.
    message: { minHeight: 34 },
  }),
);
