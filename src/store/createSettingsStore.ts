import type { KeyValueStorage, Unsubscribe } from '@src/services/device';
import { DEFAULT_SETTINGS, validateSettings, type Settings } from './settings';
import { readRecord, writeRecord } from './storedRecord';

export const SETTINGS_KEY = 'settings';

export interface SettingsStore {
  getSettings(): Settings;
  /** Throws when the storage write fails. The change then holds until the app closes. */
  updateSettings(changes: Partial<Settings>): void;
  subscribe(listener: () => void): Unsubscribe;
}

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  const listeners = new Set<() => void>();
  let settings =
    readRecord(storage, SETTINGS_KEY, validateSettings) ?? DEFAULT_SETTINGS;

  return {
    getSettings: () => settings,
    updateSettings(changes) {
      settings = { ...settings, ...changes };
      listeners.forEach(listener => listener());
      writeRecord(storage, SETTINGS_KEY, settings);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
