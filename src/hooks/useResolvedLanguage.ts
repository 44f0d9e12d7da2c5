import { useSyncExternalStore } from 'react';
import type { Language } from '@src/domain/language';
import { useAppStore } from './useAppStore';
import { useIsForeground } from './useIsForeground';

/** The language that the setting and the device call for. Screens use `useLanguage`. */
export function useResolvedLanguage(): Language {
  const { settingsStore, getLanguage } = useAppStore();
  // Renders on each foreground: Android can change its language without restarting the app.
  useIsForeground();
  return useSyncExternalStore(settingsStore.subscribe, getLanguage);
}
