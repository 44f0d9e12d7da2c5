import { screen } from '@testing-library/react-native';
import { advanceTime, openTab, setConnected } from '@test/app/actions';
import { readDrawnEur, waitForFrame } from '@test/app/counterProbe';
import { launchApp, relaunchApp } from '@test/app/launchApp';
import { HOUR_MS } from '@test/fixtures/testSnapshot';

const OFFLINE_BANNER = 'Offline – data as of 10 January 2027';

let services;

// The first launch opens only Counter; the second is two days later, in airplane mode.
beforeEach(async () => {
  services = await launchApp();
  await setConnected(services, false);
  jest.setSystemTime(Date.now() + 48 * HOUR_MS);
  await relaunchApp(services);
});

it.each([
  ['Counter', '€3,631.2 bn'],
  ['Budget', '€446.9 bn'],
  ['Rates', '4.81%'],
  ['Rates', '3.30%'],
  ['Rates', '2.75%'],
  ['Europe', '115.7%'],
  ['More', 'Glossary'],
])('shows the banner on %s, with %s', async (tabName, cachedText) => {
  await openTab(tabName);

  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(screen.getByText(cachedText)).toBeOnTheScreen();
  expect(screen.queryByText(/shipped with the app/)).toBeNull();
});

it('keeps the counter running', async () => {
  await waitForFrame();
  const startEur = readDrawnEur();
  await advanceTime(1000);

  // €147.1 bn × 0.9 over the 181 days of the half-year.
  expect(readDrawnEur() - startEur).toBeCloseTo(8465.7, 1);
});

it('refreshes and removes the banner on reconnection', async () => {
  const requestCount = services.getRequestCount();
  await setConnected(services, true);

  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  expect(services.getRequestCount()).toBe(requestCount + 7);
});
