import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { boolean, object, string, type InferType } from 'yup';
import { parseThreshold } from '@src/domain/alert/parseThreshold';
import { formatDecimal } from '@src/format/numbers';
import { showToast } from '@src/hooks/showToast';
import { useRequestPermission } from '@src/hooks/useAlertStatus';
import { useAppStore } from '@src/hooks/useAppStore';
import { useLanguage } from '@src/hooks/useLanguage';
import { useModals } from '@src/hooks/useModals';
import { useUpdateSettings } from '@src/hooks/useSetting';

/** The message of a threshold error is its `ThresholdError` code. */
const ALERT_SCHEMA = object({
  threshold: string()
    .defined()
    .test('threshold', (text, context) => {
      const { error } = parseThreshold(text);
      return error === null || context.createError({ message: error });
    }),
  isEnabled: boolean().defined(),
  hasDailyReminder: boolean().defined(),
});

export type AlertFormValues = InferType<typeof ALERT_SCHEMA>;

export interface AlertForm {
  control: Control<AlertFormValues>;
  canSave: boolean;
  save(): void;
}

export function useAlertForm(): AlertForm {
  const { t } = useTranslation();
  const language = useLanguage();
  const { closeModal } = useModals();
  const updateSettings = useUpdateSettings();
  const requestPermission = useRequestPermission();
  const { alertThresholdPct, alertEnabled, alertDailyReminder } =
    useAppStore().settingsStore.getSettings();

  const { control, formState, handleSubmit } = useForm<AlertFormValues>({
    mode: 'onChange',
    resolver: yupResolver(ALERT_SCHEMA),
    defaultValues: {
      threshold:
        alertThresholdPct === null
          ? ''
          : formatDecimal(alertThresholdPct, 2, language),
      // Whoever sets a first threshold wants the alert on.
      isEnabled: alertEnabled || alertThresholdPct === null,
      hasDailyReminder: alertDailyReminder,
    },
  });

  async function saveAlert({
    threshold,
    isEnabled,
    hasDailyReminder,
  }: AlertFormValues): Promise<void> {
    Keyboard.dismiss();
    const isRefused = isEnabled && !(await requestPermission());
    const isSaved = updateSettings({
      alertThresholdPct: parseThreshold(threshold).thresholdPct,
      alertEnabled: isEnabled,
      alertDailyReminder: hasDailyReminder,
      lastAlertAboveThreshold: false,
    });
    if (isSaved && !isRefused) {
      await closeModal();
      showToast('success', t('alert.saved'));
    }
  }

  return {
    control,
    canSave: formState.isValid && !formState.isSubmitting,
    save: handleSubmit(saveAlert),
  };
}
