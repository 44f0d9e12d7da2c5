import { createRatePoint } from '@test/fixtures/publishedRecords';
import { evaluateAlert } from './evaluateAlert';

const NO_HISTORY = {
  lastAlertDate: null,
  lastAlertAboveThreshold: false,
  lastAlertObservationDate: null,
};
const REPORTED_YESTERDAY = {
  lastAlertDate: '2027-01-09',
  lastAlertAboveThreshold: true,
  lastAlertObservationDate: '2026-11-30',
};

function evaluateYield({
  valuePct = 3.1,
  date = '2026-11-30',
  history = NO_HISTORY,
  hasDailyReminder = true,
}) {
  const latestYield = createRatePoint('FR10Y', date, valuePct);
  return evaluateAlert({
    thresholdPct: 3,
    hasDailyReminder,
    history,
    latestYield,
    today: '2027-01-10',
  });
}

it.each([
  [3.01, true],
  [3.004, false],
  [3, false],
  [-0.2, false],
])(
  'for %d against a threshold of 3, notifies: %s',
  (valuePct, shouldNotify) => {
    expect(evaluateYield({ valuePct }).shouldNotify).toBe(shouldNotify);
  },
);

it('records the day and the observation of a notification', () => {
  expect(evaluateYield({}).history).toEqual({
    ...REPORTED_YESTERDAY,
    lastAlertDate: '2027-01-10',
  });
});

it('does not notify for a second crossing on the same day', () => {
  expect(
    evaluateYield({ history: { ...NO_HISTORY, lastAlertDate: '2027-01-10' } })
      .shouldNotify,
  ).toBe(false);
});

it('clears lastAlertAboveThreshold when the yield falls back to the threshold', () => {
  expect(
    evaluateYield({ valuePct: 3, history: REPORTED_YESTERDAY }).history
      .lastAlertAboveThreshold,
  ).toBe(false);
});

it('repeats an unchanged figure each day with the daily reminder', () => {
  expect(evaluateYield({ history: REPORTED_YESTERDAY }).shouldNotify).toBe(
    true,
  );
});

describe('without the daily reminder', () => {
  const input = { history: REPORTED_YESTERDAY, hasDailyReminder: false };

  it('reports an unchanged figure once', () => {
    expect(evaluateYield(input).shouldNotify).toBe(false);
  });

  it('reports a newer observation', () => {
    expect(evaluateYield({ ...input, date: '2026-12-31' }).shouldNotify).toBe(
      true,
    );
  });

  it('reports a new crossing', () => {
    const history = { ...REPORTED_YESTERDAY, lastAlertAboveThreshold: false };

    expect(evaluateYield({ ...input, history }).shouldNotify).toBe(true);
  });
});
