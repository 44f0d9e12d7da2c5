import { createFakeServices } from '@test/fakes/createFakeServices';
import { PUBLISHED_RECORDS } from '@test/fixtures/publishedRecords';
import { TEST_NOW, TEST_SNAPSHOT } from '@test/fixtures/testSnapshot';
import { checkAlert } from './checkAlert';
import { getAppStore } from './getAppStore';

// These tests run without React, like the background task.

let services;
let store;
let consoleWarn;

function enableAlert(alertThresholdPct = 3) {
  store.settingsStore.updateSettings({ alertEnabled: true, alertThresholdPct });
}

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW });
  consoleWarn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  services = createFakeServices(PUBLISHED_RECORDS, 'fr');
  store = getAppStore(services, TEST_SNAPSHOT);
});

afterEach(() => consoleWarn.mockRestore());

it('gives the screens and the background task one store', () => {
  expect(getAppStore(services, TEST_SNAPSHOT)).toBe(store);
});

describe('the alert', () => {
  it('refreshes, then notifies in the user’s language', async () => {
    enableAlert();
    await store.synchronize();

    expect(
      services.notifier.notifications.map(({ body }) =>
        body.replace(/\u00A0/g, ' '),
      ),
    ).toEqual([
      'Le taux français est de 4,81 % (novembre 2026, moyenne mensuelle), au-dessus de votre seuil de 3,00 %.',
    ]);
  });

  it('never notifies for a bundled value', async () => {
    enableAlert(1);
    services.setMode('bondYields', 'errorStatus');
    await store.synchronize();

    expect(services.notifier.notifications).toEqual([]);
  });

  it('never notifies while it is off', async () => {
    store.settingsStore.updateSettings({
      alertEnabled: false,
      alertThresholdPct: 3,
    });
    await store.synchronize();

    expect(services.notifier.notifications).toEqual([]);
  });

  it('sends one notification for two concurrent checks', async () => {
    await store.synchronize();
    enableAlert();
    const context = { ...store, notifier: services.notifier, language: 'fr' };
    await Promise.all([checkAlert(context), checkAlert(context)]);

    expect(services.notifier.notifications).toHaveLength(1);
  });

  it('sends none after an edit of the threshold on the same day', async () => {
    enableAlert();
    await store.synchronize();
    store.settingsStore.updateSettings({
      alertThresholdPct: 4,
      lastAlertAboveThreshold: false,
    });
    await store.synchronize();

    expect(services.notifier.notifications).toHaveLength(1);
  });

  it('starts a new day at midnight in the device’s time zone', async () => {
    enableAlert();
    await store.synchronize();
    jest.setSystemTime(new Date('2027-01-10T23:01:00Z'));
    await store.synchronize();

    expect(services.notifier.notifications).toHaveLength(2);
  });

  it('notifies on the next check after the notifier rejects', async () => {
    await store.synchronize();
    enableAlert();
    jest
      .spyOn(services.notifier, 'showNotification')
      .mockRejectedValueOnce(new Error('Notifier unavailable'));
    await store.synchronize();
    await store.synchronize();

    expect(services.notifier.notifications).toHaveLength(1);
  });
});

describe('counter-params.json', () => {
  const listWrittenQuarters = () =>
    services.counterParamsWriter.writtenFiles.map(file => file.refQuarter);

  it('is written before the requests end, and again on the rebase', async () => {
    services.setMode('all', 'slow');
    const synchronization = store.synchronize();
    await jest.advanceTimersByTimeAsync(0);
    expect(listWrittenQuarters()).toEqual(['2024-Q3']);
    await jest.runAllTimersAsync();
    await synchronization;

    expect(listWrittenQuarters()).toEqual(['2024-Q3', '2026-Q3']);
  });

  it('holds the base and the language', async () => {
    await store.synchronize();
    const file = services.counterParamsWriter.writtenFiles.at(-1);

    expect(file).toMatchObject({ schemaVersion: 1, language: 'fr' });
    expect(file.segments[0]).toMatchObject({
      startEpochSeconds: Date.UTC(2026, 9, 1) / 1000,
      startDebtEur: 3631.2e9,
    });
  });

  it('is written on a language change', async () => {
    await store.synchronize();
    store.settingsStore.updateSettings({ language: 'en' });
    await jest.advanceTimersByTimeAsync(0);

    expect(services.counterParamsWriter.writtenFiles.at(-1).language).toBe(
      'en',
    );
  });

  it('is not written again while it is unchanged', async () => {
    await store.synchronize();
    const writtenQuarters = listWrittenQuarters();
    store.settingsStore.updateSettings({ householdSize: 2 });
    await store.synchronize();

    expect(listWrittenQuarters()).toEqual(writtenQuarters);
  });

  it('does not stop the alert when the write fails', async () => {
    jest
      .spyOn(services.counterParamsWriter, 'writeCounterParams')
      .mockRejectedValue(new Error('No App Group'));
    enableAlert();
    await store.synchronize();

    expect(services.notifier.notifications).toHaveLength(1);
  });
});
