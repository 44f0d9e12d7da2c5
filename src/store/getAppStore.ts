import type { Snapshot } from '@src/domain/datasets/types';
import { resolveLanguage, type Language } from '@src/domain/language';
import type { Services } from '@src/services';
import { checkAlert } from './checkAlert';
import { createCounterParamsFile } from './createCounterParamsFile';
import { createDatasetStore, type DatasetStore } from './createDatasetStore';
import { createSettingsStore, type SettingsStore } from './createSettingsStore';
import { createTaskQueue } from './createTaskQueue';

export interface AppStore {
  services: Services;
  settingsStore: SettingsStore;
  datasetStore: DatasetStore;
  getLanguage(): Language;
  /**
   * The work of a launch, a foreground and a background task: refreshes the
   * stale datasets, updates the widgets and checks the alert. Never rejects.
   */
  synchronize(): Promise<void>;
}

function createAppStore(services: Services, snapshot: Snapshot): AppStore {
  const settingsStore = createSettingsStore(services.storage);
  const datasetStore = createDatasetStore({
    sources: services,
    storage: services.storage,
    snapshot,
    onFetched(id) {
      if (id === 'debtQuarters') {
        queueWidgetUpdate();
      } else if (id === 'bondYields') {
        queueAlertCheck();
      }
    },
  });

  function getLanguage(): Language {
    return resolveLanguage(
      settingsStore.getSettings().language,
      services.deviceLocale.getLanguageCode(),
    );
  }

  let lastWrittenJson: string | null = null;
  const queueWidgetUpdate = createTaskQueue('Widget update', async () => {
    const file = createCounterParamsFile(datasetStore, getLanguage());
    const json = JSON.stringify(file);
    if (json !== lastWrittenJson) {
      await services.counterParamsWriter.writeCounterParams(file);
      lastWrittenJson = json;
    }
  });

  const queueAlertCheck = createTaskQueue('Alert check', () =>
    checkAlert({
      settingsStore,
      datasetStore,
      notifier: services.notifier,
      language: getLanguage(),
    }),
  );

  // The language is the only setting that changes the file; an equal file is not written.
  settingsStore.subscribe(queueWidgetUpdate);

  return {
    services,
    settingsStore,
    datasetStore,
    getLanguage,
    async synchronize() {
      await Promise.all([
        datasetStore.refreshStaleDatasets(),
        queueWidgetUpdate(),
      ]);
      await Promise.all([queueWidgetUpdate(), queueAlertCheck()]);
    },
  };
}

const storesByServices = new WeakMap<Services, AppStore>();

/**
 * Returns one store per `services` object. The screens and the background task
 * can run in one process, where two stores would overwrite each other's settings.
 */
export function getAppStore(services: Services, snapshot: Snapshot): AppStore {
  const store =
    storesByServices.get(services) ?? createAppStore(services, snapshot);
  storesByServices.set(services, store);
  return store;
}
