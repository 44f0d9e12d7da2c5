import fc from 'fast-check';
import { createFakeStorage } from '@test/fakes/createFakeStorage';
import { createSettingsStore, SETTINGS_KEY } from './createSettingsStore';
import { DEFAULT_SETTINGS } from './settings';

const VERSION_1_SETTINGS = {
  tutorialDone: true,
  householdSize: 4,
  language: 'fr',
  appearance: 'dark',
  alertThresholdPct: 3.5,
  alertEnabled: true,
  alertDailyReminder: false,
  lastAlertCheckAt: '2027-01-10T12:00:00.000Z',
  lastAlertDate: '2027-01-10',
  lastAlertAboveThreshold: true,
  lastAlertObservationDate: '2026-11-30',
};

function readSettings(storedText) {
  const storage = createFakeStorage();
  storage.setString(SETTINGS_KEY, storedText);
  return createSettingsStore(storage).getSettings();
}

const serializeRecord = value => JSON.stringify({ version: 1, value });

it('opens a record of format version 1 whole', () => {
  expect(readSettings(serializeRecord(VERSION_1_SETTINGS))).toEqual(
    VERSION_1_SETTINGS,
  );
});

it.each([
  ['householdSize', 21],
  ['householdSize', 2.5],
  ['language', 'de'],
  ['alertThresholdPct', '3'],
  ['lastAlertDate', '2027-02-30'],
  ['lastAlertCheckAt', 'yesterday'],
])('resets only %s when it is %j', (name, value) => {
  expect(
    readSettings(serializeRecord({ ...VERSION_1_SETTINGS, [name]: value })),
  ).toEqual({
    ...VERSION_1_SETTINGS,
    [name]: DEFAULT_SETTINGS[name],
  });
});

it('takes the defaults for arbitrary stored text', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.json(), fc.jsonValue().map(serializeRecord)),
      storedText => {
        expect(readSettings(storedText)).toEqual(DEFAULT_SETTINGS);
      },
    ),
    { seed: 1 },
  );
});
