import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from '@src/components/ErrorBoundary';
import type { Snapshot } from '@src/domain/datasets/types';
import { AppStoreContext } from '@src/hooks/useAppStore';
import { useDataSynchronization } from '@src/hooks/useDataSynchronization';
import { PaletteContext } from '@src/hooks/usePalette';
import { useResolvedLanguage } from '@src/hooks/useResolvedLanguage';
import { useSetting } from '@src/hooks/useSetting';
import { getI18n } from '@src/i18n/getI18n';
import { ModalHost } from '@src/navigation/ModalHost';
import { RootNavigator } from '@src/navigation/RootNavigator';
import type { Services } from '@src/services';
import { getAppStore } from '@src/store/getAppStore';
import { DARK_PALETTE, LIGHT_PALETTE } from '@src/theme/palettes';

/** Renders nothing, so that a change in a query's status renders no screen. */
const DataSynchronization = (): null => {
  useDataSynchronization();
  return null;
};

const PreferencesProvider = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => {
  const language = useResolvedLanguage();
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <I18nextProvider i18n={getI18n(language)}>
      <PaletteContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>
        {children}
      </PaletteContext>
    </I18nextProvider>
  );
};

interface AppProps {
  services: Services;
  snapshot: Snapshot;
}

export const App = ({ services, snapshot }: AppProps): ReactElement => {
  const store = getAppStore(services, snapshot);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <AppStoreContext value={store}>
          <QueryClientProvider client={store.datasetStore.queryClient}>
            <PreferencesProvider>
              <ErrorBoundary>
                <DataSynchronization />
                <ModalHost>
                  <RootNavigator />
                </ModalHost>
              </ErrorBoundary>
            </PreferencesProvider>
          </QueryClientProvider>
        </AppStoreContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });
