import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { Settings } from '@src/store/settings';
import { showToast } from './showToast';
import { useAppStore } from './useAppStore';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  const { settingsStore } = useAppStore();
  return useSyncExternalStore(
    settingsStore.subscribe,
    () => settingsStore.getSettings()[name],
  );
}

/** The returned function shows a toast and returns false when the storage write fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => boolean {
  const { t } = useTranslation();
  const { settingsStore } = useAppStore();
  return changes => {
    try {
      settingsStore.updateSettings(changes);
      return true;
    } catch {
      showToast('error', t('common.saveFailed'));
      return false;
    }
  };
}
