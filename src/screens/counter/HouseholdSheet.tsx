import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@src/components/AppText';
import { Sheet } from '@src/components/layout/Sheet';
import { estimateDebtCents } from '@src/domain/debt/estimateDebtCents';
import {
  computeHouseholdCents,
  computePerInhabitantCents,
} from '@src/domain/debt/household';
import { formatEuroCents } from '@src/format/amounts';
import { createThemedStyles } from '@src/hooks/createThemedStyles';
import { useCounterModel } from '@src/hooks/useCounterModel';
import { useIsForeground } from '@src/hooks/useIsForeground';
import { useLanguage } from '@src/hooks/useLanguage';
import { useLayout } from '@src/hooks/useLayout';
import { useSampledTime } from '@src/hooks/useSampledTime';
import { useSetting, useUpdateSettings } from '@src/hooks/useSetting';
import { RADIUS, SPACING } from '@src/theme/metrics';
import { HouseholdStepper } from './HouseholdStepper';

/** The panel width that holds the longest amount, that of 20 people, at 100 % text size. */
const MAX_PANEL_WIDTH = 280;

export const HouseholdSheet = (): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { contentWidth } = useLayout();
  const { segments, params } = useCounterModel();
  const householdSize = useSetting('householdSize');
  const updateSettings = useUpdateSettings();
  const debtCents = estimateDebtCents(
    segments,
    useSampledTime(useIsForeground()),
  );
  const amount = formatEuroCents(
    computeHouseholdCents(debtCents, params.population, householdSize),
    language,
  );

  return (
    <Sheet title={t('counter.household.title')}>
      <View accessible style={styles.panel}>
        <AppText
          variant="largeFigure"
          color="primary"
          isCentered
          isTabular
          maxFontSizeMultiplier={Math.max(contentWidth / MAX_PANEL_WIDTH, 1)}
        >
          {amount}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('counter.household.formula', {
            size: householdSize,
            amount: formatEuroCents(
              computePerInhabitantCents(debtCents, params.population),
              language,
            ),
          })}
        </AppText>
      </View>
      <HouseholdStepper
        size={householdSize}
        amount={amount}
        onChange={size => updateSettings({ householdSize: size })}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('counter.household.note')}
      </AppText>
    </Sheet>
  );
};

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    panel: {
      gap: 2,
      paddingVertical: 20,
      paddingHorizontal: SPACING.sm,
      borderRadius: RADIUS.card,
      backgroundColor: palette.surfaceTint,
    },
  }),
);
