import { test } from './fixtures';
import { waitUntilStill } from './waitUntilStill';
import { walkFailureStates, walkScreens } from './walkScreens';

const VIEWPORTS = [
  { width: 390, height: 866 },
  { width: 320, height: 662 },
];

/** A screen that scrolls gets a second picture, in full/, of this height at most. */
const MAX_FULL_HEIGHT = 4000;

const variants = ['fr', 'en'].flatMap(locale =>
  ['light', 'dark'].flatMap(colorScheme =>
    VIEWPORTS.flatMap(viewport =>
      [1, 2].map(fontScale => ({ locale, colorScheme, viewport, fontScale })),
    ),
  ),
);

/** The height that the topmost scroll view hides. */
function measureOverflow() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    element =>
      getComputedStyle(element).overflowY === 'auto' &&
      !element.closest('[aria-hidden="true"]'),
  );
  const scrollView = scrollViews.at(-1);
  return scrollView ? scrollView.scrollHeight - scrollView.clientHeight : 0;
}

for (const { locale, colorScheme, viewport, fontScale } of variants) {
  const variantName = `${locale}-${colorScheme}-${viewport.width}-${
    fontScale * 100
  }`;

  async function captureScreen(page, name) {
    const saveImage = async path => {
      await waitUntilStill(page);
      await page
        .locator('body')
        .screenshot({ path: `screenshots/${variantName}/${path}.png` });
    };
    await saveImage(name);
    const overflow = await page.evaluate(measureOverflow);
    if (overflow > 0) {
      await page.setViewportSize({
        ...viewport,
        height: Math.min(viewport.height + overflow, MAX_FULL_HEIGHT),
      });
      await saveImage(`full/${name}`);
      await page.setViewportSize(viewport);
    }
  }

  test.describe(variantName, () => {
    test.use({ locale, colorScheme, viewport, deviceScaleFactor: 2 });

    test('captures every screen', async ({ app, page }) => {
      await app.install(`fontScale=${fontScale}`);
      await walkScreens(app, name => captureScreen(page, name));
    });

    test('captures a refresh in progress', async ({ app, page }) => {
      await app.launch(`fontScale=${fontScale}&sources=slow`);
      await app.openSources();
      await page.getByText(app.t('sources.status.fresh')).first().waitFor();
      await app.pressButton(app.t('sources.refreshAll'));
      await captureScreen(page, 'sources-refreshing');
    });

    // Without the `app` fixture, which fails on the error that React logs.
    test('captures the error screen', async ({ page }) => {
      await page.goto(`/?fontScale=${fontScale}&error`);
      await page.getByRole('button').waitFor();
      await captureScreen(page, 'error');
    });

    test('captures the failure states', async ({ app, page }) => {
      await app.launch(
        `fontScale=${fontScale}&sources=failing&permission=denied`,
      );
      await walkFailureStates(app, name => captureScreen(page, name));
    });
  });
}
