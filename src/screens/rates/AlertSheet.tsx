import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@src/components/AppText';
import { Button } from '@src/components/Button';
import { Sheet } from '@src/components/layout/Sheet';
import { SPACING } from '@src/theme/metrics';
import { PermissionBanner } from './PermissionBanner';
import { SwitchField } from './SwitchField';
import { ThresholdField } from './ThresholdField';
import { useAlertForm } from './useAlertForm';

/** The field comes first and Save is the footer, so that the keyboard covers neither. */
export const AlertSheet = (): ReactElement => {
  const { t } = useTranslation();
  const { control, canSave, save } = useAlertForm();

  return (
    <Sheet
      title={t('alert.title')}
      footer={
        <Button
          label={t('alert.save')}
          isDisabled={!canSave}
          onPress={save}
          testID="alert-save-button"
        />
      }
    >
      <View style={styles.fields}>
        <ThresholdField control={control} />
        <PermissionBanner />
        <SwitchField
          control={control}
          name="isEnabled"
          label={t('alert.enable')}
        />
        <SwitchField
          control={control}
          name="hasDailyReminder"
          label={t('alert.dailyReminder')}
          hint={t('alert.dailyReminderHint')}
        />
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('alert.delayNote')}
      </AppText>
    </Sheet>
  );
};

const styles = StyleSheet.create({ fields: { gap: SPACING.sm } });
