import { snapshot } from '@src/data/bundledSnapshot';
import { getMonthEndDate, getUtcIsoDate } from '@src/domain/calendar';
import { addQuarters, getQuarterEndEpochMs } from '@src/domain/debt/quarter';
import { formatQuarter } from '@src/format/dates';
import { createRatePoint } from '@test/fixtures/publishedRecords';
import { createSteadyQuarters } from '@test/fixtures/steadyQuarters';
import { startProviderServer } from '@test/providers/startProviderServer';
import { expect, test } from './fixtures';
import { PROVIDER_PORT } from './ports';
import { waitUntilStill } from './waitUntilStill';
import { walkScreens } from './walkScreens';

// These tests share the provider server's port.
test.describe.configure({ mode: 'default' });

// The served periods follow the snapshot's, so that they always replace it.
const NEXT_QUARTER = addQuarters(
  snapshot.records.debtQuarters.at(-1).quarter,
  2,
);
const BASE_EPOCH_MS = getQuarterEndEpochMs(NEXT_QUARTER);
const YIELD_DATE = getMonthEndDate(getUtcIsoDate(BASE_EPOCH_MS - 1));

let server;

function serveYield(frenchYieldPct) {
  server.setRecords('bondYields', [
    createRatePoint('DE10Y', YIELD_DATE, 2.6),
    createRatePoint('FR10Y', YIELD_DATE, frenchYieldPct),
  ]);
}

/** Leaves the clock stopped at the base time. */
async function launchLive(app) {
  await app.launch('sources=live', BASE_EPOCH_MS);
  await app.page.clock.setFixedTime(BASE_EPOCH_MS);
  await expect(
    app.page.getByText(`based on ${formatQuarter(NEXT_QUARTER, 'en')}`),
  ).toBeVisible();
}

const expectCounterLabel = (page, amount) =>
  expect(page.getByTestId('debt-counter')).toHaveAccessibleName(
    `France’s public debt: ${amount}`,
  );

/** Resolves once the counter's pixels differ from those before `advanceClock`. */
async function expectRedraw(page, advanceClock) {
  const counter = page.getByTestId('debt-counter');
  const firstImage = await counter.screenshot();
  await advanceClock();
  await expect
    .poll(async () => (await counter.screenshot()).equals(firstImage))
    .toBe(false);
}

test.beforeEach(async () => {
  server = await startProviderServer(
    {
      ...snapshot.records,
      debtQuarters: createSteadyQuarters(3300e9, NEXT_QUARTER),
    },
    PROVIDER_PORT,
  );
});

test.afterEach(() => server.close());

test('check 2: the counter rises by €56,500 in 10 s', async ({ app, page }) => {
  await launchLive(app);
  await expectRedraw(page, () =>
    page.clock.setFixedTime(BASE_EPOCH_MS + 10_000),
  );
  await page.getByTestId('counter-pause-button').click();
  const label = await page
    .getByTestId('debt-counter')
    .getAttribute('aria-label');

  expect(
    Math.abs(Number(label.replace(/[^\d.]/g, '')) - 3300e9 - 56_500),
  ).toBeLessThanOrEqual(600);
});

test('check 3: a long press freezes the counter, and a release resumes it', async ({
  app,
  page,
}) => {
  await launchLive(app);
  await app.holdElement(page.getByTestId('debt-counter'));
  await expect(page.getByText(/^Paused/)).toBeVisible();
  await page.clock.setFixedTime(BASE_EPOCH_MS + 60_000);
  await expectCounterLabel(page, '€3,300,000,000,000.00');

  await expectRedraw(page, () => page.mouse.up());
  await expect(page.getByText(/^Paused/)).toBeHidden();
});

test('check 4: three people at €48,500.00 give €145,500.00, after a reload too', async ({
  app,
  page,
}) => {
  server.setRecords(
    'debtQuarters',
    createSteadyQuarters(48_500 * 68e6, NEXT_QUARTER),
  );
  server.setRecords('population', [
    { year: new Date(BASE_EPOCH_MS).getUTCFullYear(), population: 68e6 },
  ]);
  await launchLive(app);
  await page.getByTestId('household-button').click();
  await app.pressButton('One more person');
  await app.pressButton('One more person');
  await expect(page.getByText('€145,500.00')).toBeVisible();
  await page.reload();
  await page.getByTestId('household-button').click();

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '3');
});

test('check 7: 3.40% and 2.60% give 80 bp', async ({ app, page }) => {
  serveYield(3.4);
  await launchLive(app);
  await app.openTab('rates');

  await expect(page.getByText('80 bp')).toBeVisible();
});

test('check 8: two fetches above the threshold send one notification', async ({
  app,
  page,
}) => {
  serveYield(2.9);
  await launchLive(app);
  await app.saveAlert('3,00');
  for (const valuePct of [3.1, 3.2]) {
    serveYield(valuePct);
    await app.refreshAll();
    await app.closeModal();
  }

  await expect(page.getByText('3.20%')).toBeVisible();
  await expect(page.getByTestId('dev-notification')).toHaveText([/3\.10%/]);
});

test('check 10: the counter keeps running offline', async ({
  app,
  page,
  context,
}) => {
  await launchLive(app);
  await context.setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();

  await expectRedraw(page, () =>
    page.clock.setFixedTime(BASE_EPOCH_MS + 10_000),
  );
});

test('the counter runs again after a scroll and a visit to another tab', async ({
  app,
  page,
}) => {
  await launchLive(app);
  await app.getButton('How is this worked out?').scrollIntoViewIfNeeded();
  await app.openTab('more');
  await app.openTab('counter');
  await page.getByTestId('debt-counter').scrollIntoViewIfNeeded();
  await waitUntilStill(page);

  await expectRedraw(page, () =>
    page.clock.setFixedTime(BASE_EPOCH_MS + 10_000),
  );
});

test('a newer quarter survives a reload and a failed refresh', async ({
  app,
  page,
}) => {
  await launchLive(app);
  server.setFault('debtQuarters', 'status500');
  await page.reload();
  await app.refreshAll();

  await expect(page.getByTestId('source-debtQuarters')).toContainText(
    'Update failed',
  );
  await expect(page.getByTestId('source-debtQuarters')).toContainText(
    formatQuarter(NEXT_QUARTER, 'en'),
  );
  await expect(page.getByText('Update failed')).toHaveCount(1);
});

test('a walk of every screen sends the seven requests and no other', async ({
  app,
  page,
  baseURL,
}) => {
  const foreignUrls = [];
  page.on('request', request => {
    if (
      !request.url().startsWith(baseURL) &&
      !request.url().startsWith('data:')
    ) {
      foreignUrls.push(request.url());
    }
  });
  await app.install('sources=live', BASE_EPOCH_MS);
  await walkScreens(app, async () => {});

  expect(foreignUrls).toEqual([]);
  expect(server.requests.map(request => request.datasetId).sort()).toEqual(
    Object.keys(snapshot.records).sort(),
  );
});
