import { snapshot } from '@src/data/bundledSnapshot';
import { createDeviceLocale } from '@src/native/createDeviceLocale';
import { createStorage } from '@src/native/createStorage';
import type { Services } from '@src/services';
import type { DeepLinkSource, NetworkMonitor } from '@src/services/device';
import type { Sources } from '@src/services/sources';
import { createSources } from '@src/sources/createSources';
import { createFakeCounterParamsWriter } from '@test/fakes/createFakeCounterParamsWriter';
import { createFakeDeepLinkSource } from '@test/fakes/createFakeDeepLinkSource';
import { createFakeNetworkMonitor } from '@test/fakes/createFakeNetworkMonitor';
import { createFakeNotifier } from '@test/fakes/createFakeNotifier';
import {
  createFakeSources,
  type FakeSourceMode,
} from '@test/fakes/createFakeSources';
import { createFakeSystemActions } from '@test/fakes/createFakeSystemActions';
import { createPreviewPanel } from './createPreviewPanel';
import type { PreviewOptions, SourceMode } from './readPreviewOptions';

const LABELS: Record<SourceMode, string> = {
  fake: 'fake sources that return the bundled figures',
  live: 'live sources, through the dev server',
  slow: 'slow fake sources',
  failing: 'failing fake sources',
  malformed: 'malformed fake sources',
};

const FAKE_MODES: Record<Exclude<SourceMode, 'live'>, FakeSourceMode> = {
  fake: 'ok',
  slow: 'slow',
  failing: 'errorStatus',
  malformed: 'malformed',
};

/** Calls `listener` now, and whenever the browser goes online or offline. */
function watchConnection(listener: (isConnected: boolean) => void): void {
  const notify = () => listener(navigator.onLine);
  addEventListener('online', notify);
  addEventListener('offline', notify);
  notify();
}

function createPreviewSources(sourceMode: SourceMode): Sources {
  if (sourceMode === 'live') {
    return createSources(providerId => `/providers/${providerId}`);
  }
  const sources = createFakeSources(snapshot.records);
  watchConnection(isConnected =>
    sources.setMode(
      'all',
      isConnected ? FAKE_MODES[sourceMode] : 'errorStatus',
    ),
  );
  return sources;
}

function createPreviewNetworkMonitor(): NetworkMonitor {
  const networkMonitor = createFakeNetworkMonitor();
  watchConnection(networkMonitor.setConnected);
  return networkMonitor;
}

/** Throws on its first subscription only, so that the error screen's retry succeeds. */
function createFailingDeepLinkSource(): DeepLinkSource {
  let hasThrown = false;
  return {
    subscribe() {
      if (!hasThrown) {
        hasThrown = true;
        throw new Error('Error requested by the URL parameter "error"');
      }
      return () => {};
    },
  };
}

export function createPreviewServices({
  sourceMode,
  isPermissionDenied,
  launchUrl,
  hasLaunchError,
}: PreviewOptions): Services {
  const panel = createPreviewPanel(`Preview · ${LABELS[sourceMode]}`);
  const notifier = createFakeNotifier(({ title, body }) =>
    panel.showMessage(
      'dev-notification',
      `${title}\n${body}`,
      notifier.pressNotification,
    ),
  );
  notifier.setPermission(!isPermissionDenied);

  return {
    ...createPreviewSources(sourceMode),
    // One storage per mode, so that fake values never count as live ones.
    storage: createStorage(`preview-${sourceMode}`),
    networkMonitor: createPreviewNetworkMonitor(),
    notifier,
    counterParamsWriter: createFakeCounterParamsWriter(),
    systemActions: createFakeSystemActions(({ action, argument = '' }) =>
      panel.showMessage('dev-system-action', `${action}\n${argument}`),
    ),
    deviceLocale: createDeviceLocale(),
    deepLinkSource: hasLaunchError
      ? createFailingDeepLinkSource()
      : createFakeDeepLinkSource(launchUrl),
  };
}
