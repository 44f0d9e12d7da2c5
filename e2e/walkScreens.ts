import { MS_PER_DAY } from '@src/domain/calendar';
import { EURO_AREAS } from '@src/domain/europe/types';

// Each walk calls `visit(name)` on every screen or state that it reaches.

async function walkTutorial(app, visit) {
  for (const name of ['counter', 'freeze', 'terms', 'budget']) {
    await visit(`tutorial-${name}`);
    await app.pressButton(
      app.t(name === 'budget' ? 'tutorial.finish' : 'tutorial.next'),
    );
  }
}

async function walkCounter(app, visit) {
  const { page, t } = app;
  await visit('counter');
  await page.getByTestId('counter-pause-button').click();
  await page.getByRole('link').nth(1).click();
  await visit('term-popover');
  await app.pressButton(t('common.close'));
  await page.getByTestId('household-button').click();
  await app.pressButton(t('counter.household.increment'));
  await visit('household');
  await app.closeModal();
}

async function walkBudget(app, visit) {
  const { page, t } = app;
  await app.openTab('budget');
  await visit('budget');
  await page.getByTestId('donut-slice').first().click();
  await visit('budget-mission');

  await page.getByTestId('budget-search-button').click();
  await visit('budget-search');
  await page.getByTestId('budget-search-input').fill('zzzzqqqq');
  await page
    .getByText(t('budget.search.noResultTitle'), { exact: true })
    .waitFor();
  await visit('budget-search-no-result');
  await page.getByTestId('budget-search-input').fill('prison');
  await visit('budget-search-results');
  await app.getButton(/€/).first().click();
  await visit('budget-programme');
  await app.pressButton(t('budget.detail.seeDetail'));
  await visit('budget-actions');

  await page.getByTestId('budget-search-button').click();
  await page.getByTestId('budget-search-input').fill('ségur investissement');
  await app
    .getButton(/PNRR|recovery/i)
    .first()
    .click();
  await app.pressButton(t('budget.detail.seeDetail'));
  await visit('budget-long-label');

  await page.getByRole('radio', { name: t('budget.social') }).click();
  await visit('budget-social');
}

async function walkRates(app, visit) {
  const { page, t } = app;
  await app.openTab('rates');
  await visit('rates');
  await page.getByTestId('alert-button').click();
  await page.getByTestId('threshold-input').fill('15,01');
  await visit('alert-invalid');
  await page.getByTestId('threshold-input').fill('5,5');
  await page.getByTestId('alert-save-button').click();
  await app.waitUntilToastHidden(t('alert.saved'));
  await page.getByRole('radio', { name: t('rates.ranges.all') }).click();
  await visit('rates-alert-active');
}

async function walkEurope(app, visit) {
  const { page, t } = app;
  await app.openTab('europe');
  await visit('europe');
  await page
    .getByRole('img', { name: /\(2007\)/ })
    .nth(2)
    .click();
  await visit('europe-readout');
  await app.pressButton(t('common.chart.table'));
  await visit('europe-table');
  await app.closeModal();
  for (const area of EURO_AREAS) {
    await page
      .getByRole('checkbox', { name: t(`europe.areas.${area}`) })
      .click();
  }
  await visit('europe-empty');
}

async function walkMore(app, visit) {
  const { page, t } = app;
  await app.openTab('more');
  await visit('more');
  const titleKeysByPage = {
    sources: 'sources.title',
    method: 'method.title',
    widget: 'widget.title',
    preferences: 'more.preferences.title',
    about: 'more.about.title',
  };
  for (const [name, titleKey] of Object.entries(titleKeysByPage)) {
    await app.pressButton(t(titleKey));
    await visit(name);
    await app.closeModal();
  }

  await app.pressButton(t('glossary.title'));
  await visit('glossary');
  await page.getByRole('searchbox').fill('zzzz');
  await visit('glossary-no-result');
  await page.getByRole('searchbox').fill('spread');
  await page.getByTestId('glossary-list').getByRole('button').click();
  await visit('glossary-term');
}

/** Starts on the tutorial's first page. */
export async function walkScreens(app, visit) {
  for (const walk of [
    walkTutorial,
    walkCounter,
    walkBudget,
    walkRates,
    walkEurope,
    walkMore,
  ]) {
    await walk(app, visit);
  }
}

/** Starts on Counter, with `sources=failing&permission=denied`. */
export async function walkFailureStates(app, visit) {
  await visit('counter-bundled');
  await app.refreshAll();
  await app.waitUntilToastHidden(app.t('common.refreshFailed', { count: 7 }));
  await visit('sources-failed');
  await app.closeModal();
  await app.saveAlert('3');
  await visit('alert-permission-denied');
  await app.closeModal();
  await app.page.context().setOffline(true);
  for (const tabName of ['counter', 'budget', 'rates', 'europe', 'more']) {
    await app.openTab(tabName);
    await visit(`${tabName}-offline`);
  }

  await app.page.context().setOffline(false);
  const nowEpochMs = await app.page.evaluate(() => Date.now());
  for (const [name, yearCount] of [
    ['wrong-clock', -2],
    ['old-data', 2],
    ['stopped', 6],
  ]) {
    await app.page.clock.setSystemTime(
      nowEpochMs + yearCount * 365 * MS_PER_DAY,
    );
    await app.page.reload();
    await app.page.getByTestId('debt-counter').waitFor();
    await visit(`counter-${name}`);
  }
}
