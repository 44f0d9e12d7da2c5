import { expect } from '@playwright/test';
import { snapshot } from '@src/data/bundledSnapshot';
import { MS_PER_DAY } from '@src/domain/calendar';
import { getI18n } from '@src/i18n/getI18n';

/** Follows the snapshot, so that no test depends on the day on which it runs. */
const DEFAULT_NOW = Date.parse(snapshot.createdAt) + 10 * MS_PER_DAY;

/** Drives the preview through roles and visible texts, in the browser's language. */
export function createAppDriver(page, language) {
  const { t } = getI18n(language);
  const getButton = name => page.getByRole('button', { name });

  return {
    page,
    t,
    getButton,
    pressButton: name => getButton(name).click(),
    openTab: name =>
      page.getByRole('tab', { name: t(`common.tabs.${name}`) }).click(),

    openSources: () => getButton(/^Sources?\s?:/).click(),

    /** Opens the preview on the tutorial's first page. */
    async install(query = '', nowEpochMs = DEFAULT_NOW) {
      await page.clock.setSystemTime(nowEpochMs);
      await page.goto(`/?${query}`, { timeout: 180_000 });
      await getButton(t('tutorial.skip')).waitFor({ timeout: 180_000 });
    },

    /** Opens the preview on Counter. */
    async launch(query = '', nowEpochMs = DEFAULT_NOW) {
      await this.install(query, nowEpochMs);
      await this.pressButton(t('tutorial.skip'));
    },

    /** Closes the only open page or sheet. */
    async closeModal() {
      await page.keyboard.press('Escape');
      await expect(page.locator('[aria-modal]')).toHaveCount(0);
    },

    /** Presses the mouse button on `locator`, and leaves it down. */
    async holdElement(locator) {
      await locator.hover();
      await page.mouse.down();
    },

    /** Waits until a toast has come and gone, so that nothing is inspected while it fades. */
    async waitUntilToastHidden(text) {
      await expect(page.getByText(text)).toBeInViewport();
      await expect(page.getByText(text)).not.toBeInViewport();
    },

    async saveAlert(thresholdText) {
      await this.openTab('rates');
      await page.getByTestId('alert-button').click();
      await page.getByTestId('threshold-input').fill(thresholdText);
      await page.getByTestId('alert-save-button').click();
    },

    /** The browser has no pull to refresh, so this uses the button of the Sources page. */
    async refreshAll() {
      await this.openSources();
      await this.pressButton(t('sources.refreshAll'));
      await expect(getButton(t('sources.refreshAll'))).toBeEnabled();
    },
  };
}
