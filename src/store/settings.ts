import type { AlertHistory } from '@src/domain/alert/evaluateAlert';
import { MAX_THRESHOLD_PCT } from '@src/domain/alert/parseThreshold';
import { isIsoDate } from '@src/domain/calendar';
import {
  MAX_HOUSEHOLD_SIZE,
  MIN_HOUSEHOLD_SIZE,
} from '@src/domain/debt/household';
import { LANGUAGE_SETTINGS, type LanguageSetting } from '@src/domain/language';
import { isIsoDateTime } from './storedRecord';

export const APPEARANCE_SETTINGS = ['system', 'light', 'dark'] as const;

export type AppearanceSetting = (typeof APPEARANCE_SETTINGS)[number];

export interface Settings extends AlertHistory {
  tutorialDone: boolean;
  householdSize: number;
  language: LanguageSetting;
  appearance: AppearanceSetting;
  alertThresholdPct: number | null;
  /** The user's intent. The alert is active only with the notification permission too. */
  alertEnabled: boolean;
  alertDailyReminder: boolean;
  /** ISO date-time. */
  lastAlertCheckAt: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  tutorialDone: false,
  householdSize: MIN_HOUSEHOLD_SIZE,
  language: 'system',
  appearance: 'system',
  alertThresholdPct: null,
  alertEnabled: false,
  alertDailyReminder: true,
  lastAlertCheckAt: null,
  lastAlertDate: null,
  lastAlertAboveThreshold: false,
  lastAlertObservationDate: null,
};

function isBoolean(value: unknown): boolean {
  return typeof value === 'boolean';
}

function isDate(value: unknown): boolean {
  return typeof value === 'string' && isIsoDate(value);
}

function isInRange(value: unknown, min: number, max: number): boolean {
  return typeof value === 'number' && value >= min && value <= max;
}

const SETTING_VALIDATORS: Record<keyof Settings, (value: unknown) => boolean> =
  {
    tutorialDone: isBoolean,
    householdSize: value =>
      Number.isInteger(value) &&
      isInRange(value, MIN_HOUSEHOLD_SIZE, MAX_HOUSEHOLD_SIZE),
    language: value => LANGUAGE_SETTINGS.some(setting => setting === value),
    appearance: value => APPEARANCE_SETTINGS.some(setting => setting === value),
    alertThresholdPct: value => isInRange(value, 0, MAX_THRESHOLD_PCT),
    alertEnabled: isBoolean,
    alertDailyReminder: isBoolean,
    lastAlertCheckAt: isIsoDateTime,
    lastAlertDate: isDate,
    lastAlertAboveThreshold: isBoolean,
    lastAlertObservationDate: isDate,
  };

/** Keeps each valid setting of `value`, and takes the default for the others. */
export function validateSettings(value: unknown): Settings {
  const storedSettings: Record<string, unknown> = Object(value);
  const validEntries = Object.entries(SETTING_VALIDATORS)
    .filter(([name, isValid]) => isValid(storedSettings[name]))
    .map(([name]) => [name, storedSettings[name]]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(validEntries) };
}
