import { expect, test } from './fixtures';

test('check 1: the tutorial shows on the first launch only', async ({
  app,
  page,
}) => {
  await app.install();
  for (const name of ['Next', 'Next', 'Next', 'Get started']) {
    await app.pressButton(name);
  }
  await expect(
    page.getByRole('tab', { name: 'Counter', selected: true }),
  ).toBeVisible();
  await page.reload();

  await expect(
    page.getByRole('tab', { name: 'Counter', selected: true }),
  ).toBeVisible();
});

test('a swipe turns a page of the tutorial', async ({ app, page }) => {
  await app.install();
  await page.mouse.move(320, 150);
  await page.mouse.down();
  await page.mouse.move(100, 150, { steps: 8 });
  await page.mouse.up();

  await expect(
    page.getByRole('heading', { name: 'Freeze the counter' }),
  ).toBeVisible();
});

test('check 5: a slice explains itself, opens its programmes and leads back', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab('budget');
  await app.pressButton('Defence:');
  await expect(page.getByTestId('budget-detail')).toContainText(
    /€60\.0\sbn.*13\.4%.*€\d{3}per inhabitant/,
  );
  await app.pressButton('See detail');
  await expect(page.getByText('4 programmes')).toBeVisible();
  await app.pressButton('Back to All missions');

  await expect(page.getByText('33 missions')).toBeVisible();
});

test('a tap anywhere on a slice selects it', async ({ app, page }) => {
  await app.launch();
  await app.openTab('budget');
  await page.getByTestId('donut-chart').click({ position: { x: 125, y: 20 } });

  await expect(page.getByTestId('budget-detail')).toContainText('€88.8 bn');
});

test('the detail is in view after a selection at the bottom of the list', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab('budget');
  await app.pressButton(/€169\.0\sm/);

  await expect(
    page.getByTestId('budget-detail').getByRole('heading').first(),
  ).toBeInViewport({ ratio: 1 });
  await expect(app.getButton('See detail')).toBeInViewport();
});

test('check 6: the social security switch shows four explained branches', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab('budget');
  await page.getByRole('radio', { name: 'Social security' }).click();

  await expect(page.getByTestId('donut-slice')).toHaveCount(4);
  await expect(page.getByText(/^€[\d,]+ per inhabitant$/)).toHaveCount(4);
});

test('check 9: a refused permission leaves the alert saved and inactive', async ({
  app,
  page,
}) => {
  await app.launch('permission=denied');
  await app.saveAlert('3');
  await app.pressButton('Open settings');
  await expect(page.getByTestId('dev-system-action')).toHaveText(
    'openSettings',
  );
  await page.reload();
  await app.openTab('rates');

  await expect(page.getByText('Alert at 3.00% inactive')).toBeVisible();
});

test('check 10: every tab shows the offline banner', async ({
  app,
  page,
  context,
}) => {
  await app.launch();
  await context.setOffline(true);

  for (const tabName of ['counter', 'budget', 'rates', 'europe', 'more']) {
    await app.openTab(tabName);
    await expect(
      page.getByText(/^Offline – data as of \d/).filter({ visible: true }),
    ).toBeInViewport();
  }
});

test('check 11: a long press on a term shows its definition on screen', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.holdElement(page.getByRole('link', { name: 'GDP' }));
  await expect(page.getByText(/^Gross domestic product is/)).toBeInViewport({
    ratio: 1,
  });
  await page.mouse.up();

  await expect(page.getByText(/^Gross domestic product is/)).toBeVisible();
});

test('check 11: the glossary has 25 terms, and one for "spread"', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab('more');
  await app.pressButton('Glossary');
  const rows = page.getByTestId('glossary-list').getByRole('button');
  await expect(rows).toHaveCount(25);
  await page.getByRole('searchbox').fill('spread');

  await expect(rows).toHaveCount(1);
});

test('check 12: Europe has five bars, and five lines from 2007', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab('europe');

  await expect(
    page.getByRole('img', { name: /^[\w ]+: [\d.]+%$/ }),
  ).toHaveCount(5);
  await expect(
    page.getByRole('img', { name: /from [\d.]+% \(2007\)/ }),
  ).toHaveCount(5);
});

test('a chart’s readout follows a drag', async ({ app, page }) => {
  await app.launch();
  await app.holdElement(page.getByTestId('line-chart'));
  const chartBox = await page.getByTestId('line-chart').boundingBox();
  await page.mouse.move(chartBox.x, chartBox.y + chartBox.height / 2, {
    steps: 8,
  });

  await expect(page.getByTestId('chart-readout')).toContainText('Q1 2007');
});

test('a link opens its tab', async ({ app, page }) => {
  await app.launch('link=dettoscope://rates');

  await expect(
    page.getByRole('tab', { name: 'Rates', selected: true }),
  ).toBeVisible();
});
