import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '@src/App';
import { createSettingsStore } from '@src/store/createSettingsStore';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { PUBLISHED_RECORDS } from '@test/fixtures/publishedRecords';
import { TEST_SNAPSHOT } from '@test/fixtures/testSnapshot';
import { advanceTime } from './actions';

/** The services of a phone on which the tutorial is done. `records` replaces some fetched datasets. */
export function createPhone({
  records = {},
  settings = {},
  languageCode = 'en',
} = {}) {
  const services = createFakeServices(
    { ...PUBLISHED_RECORDS, ...records },
    languageCode,
  );
  createSettingsStore(services.storage).updateSettings({
    tutorialDone: true,
    ...settings,
  });
  return services;
}

/** Renders the app and lets its requests settle, without moving the clock. */
export async function launchApp(
  services = createPhone(),
  { snapshot = TEST_SNAPSHOT, onRender = () => {} } = {},
) {
  // A copy of `services` has its own store, like a new process.
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={{ ...services }} snapshot={snapshot} />
    </Profiler>,
  );
  await advanceTime(0);
  return services;
}

export async function relaunchApp(services) {
  screen.unmount();
  await launchApp(services);
}
