import { createContext } from 'react';
import type { Services } from '@src/services';
import type { AppStore } from '@src/store/getAppStore';
import { useRequiredContext } from './useRequiredContext';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  return useRequiredContext(AppStoreContext, 'AppStoreContext');
}

export function useServices(): Services {
  return useAppStore().services;
}
