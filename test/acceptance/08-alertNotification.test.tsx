import { screen } from '@testing-library/react-native';
import { pullToRefresh, reopenAppAfter, saveAlert } from '@test/app/actions';
import { createPhone, launchApp } from '@test/app/launchApp';
import { createRatePoint } from '@test/fixtures/publishedRecords';
import { HOUR_MS } from '@test/fixtures/testSnapshot';

let services;

function createYields(frenchYieldPct) {
  return [
    createRatePoint('FR10Y', '2026-12-31', frenchYieldPct),
    createRatePoint('DE10Y', '2026-12-31', 2.6),
  ];
}

async function fetchYield(valuePct) {
  services.setRecords('bondYields', createYields(valuePct));
  await pullToRefresh();
}

beforeEach(async () => {
  services = await launchApp(
    createPhone({ records: { bondYields: createYields(2.9) } }),
  );
  await saveAlert('3.00');
});

it('sends one notification when the next fetch gives 3.10%', async () => {
  await fetchYield(3.1);

  expect(services.notifier.notifications.map(({ body }) => body)).toEqual([
    'The French yield is 3.10% (December 2026, monthly average), above your threshold of 3.00%.',
  ]);
});

it('sends no second notification for 3.20% on the same day', async () => {
  await fetchYield(3.1);
  await fetchYield(3.2);

  expect(services.getRequestCount('bondYields')).toBe(3);
  expect(screen.getByText('3.20%')).toBeOnTheScreen();
  expect(services.notifier.notifications).toHaveLength(1);
});

it('sends a reminder on the first foreground of the next day', async () => {
  await fetchYield(3.1);
  await reopenAppAfter(12 * HOUR_MS);

  expect(services.notifier.notifications).toHaveLength(2);
});

it('shows the alert as active, with its last check', async () => {
  await fetchYield(2.95);

  expect(screen.getByText('Alert active at 3.00%')).toBeOnTheScreen();
  expect(
    screen.getByText('Last checked: 10 January 2027 at 13:00'),
  ).toBeOnTheScreen();
});
