import {
  evaluateAlert,
  type AlertHistory,
} from '@src/domain/alert/evaluateAlert';
import { getLocalIsoDate } from '@src/domain/calendar';
import type { Language } from '@src/domain/language';
import { getLatestPoint } from '@src/domain/rates/rateSeries';
import type { RatePoint } from '@src/domain/rates/types';
import { formatPercent } from '@src/format/numbers';
import { describeRatePeriod } from '@src/i18n/describeRatePeriod';
import { getI18n } from '@src/i18n/getI18n';
import type { LocalNotification, Notifier } from '@src/services/device';
import type { DatasetStore } from './createDatasetStore';
import type { SettingsStore } from './createSettingsStore';

export interface AlertCheckContext {
  settingsStore: SettingsStore;
  datasetStore: DatasetStore;
  notifier: Notifier;
  language: Language;
}

function createNotification(
  latestYield: RatePoint,
  thresholdPct: number,
  language: Language,
): LocalNotification {
  const { t } = getI18n(language);
  const values = {
    yield: formatPercent(latestYield.valuePct, 2, language),
    period: describeRatePeriod(latestYield, language),
    threshold: formatPercent(thresholdPct, 2, language),
  };
  return {
    title: t('alert.notification.title', values),
    body: t('alert.notification.body', values),
    channelName: t('alert.title'),
  };
}

/** Notifies when the alert's rules call for it. Rejects when the notifier or the storage does. */
export async function checkAlert({
  settingsStore,
  datasetStore,
  notifier,
  language,
}: AlertCheckContext): Promise<void> {
  if (
    !settingsStore.getSettings().alertEnabled ||
    !(await notifier.hasPermission())
  ) {
    return;
  }

  // No `await` from this read to the write below, so that two checks send one notification.
  const settings = settingsStore.getSettings();
  const { records, origin } = datasetStore.getDataset('bondYields');
  if (settings.alertThresholdPct === null || origin === 'bundled') {
    return;
  }
  const previousHistory: AlertHistory = {
    lastAlertDate: settings.lastAlertDate,
    lastAlertAboveThreshold: settings.lastAlertAboveThreshold,
    lastAlertObservationDate: settings.lastAlertObservationDate,
  };
  const latestYield = getLatestPoint(records, 'FR10Y');
  const { shouldNotify, history } = evaluateAlert({
    thresholdPct: settings.alertThresholdPct,
    hasDailyReminder: settings.alertDailyReminder,
    history: previousHistory,
    latestYield,
    today: getLocalIsoDate(Date.now()),
  });

  try {
    settingsStore.updateSettings({
      ...history,
      lastAlertCheckAt: new Date().toISOString(),
    });
    if (shouldNotify) {
      await notifier.showNotification(
        createNotification(latestYield, settings.alertThresholdPct, language),
      );
    }
  } catch (error) {
    settingsStore.updateSettings(previousHistory);
    throw error;
  }
}
