import { test as baseTest, expect } from '@playwright/test';
import { createAppDriver } from './createAppDriver';

/** Chromium's notices about its software renderer, and about a provider's error status. */
const BROWSER_MESSAGE_PATTERN = /GL Driver Message|status of 500/;

/** Gives each test an `app` driver, and fails it on a console error or warning. */
export const test = baseTest.extend({
  app: async ({ page, locale }, provideFixture) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (
        ['error', 'warning'].includes(message.type()) &&
        !BROWSER_MESSAGE_PATTERN.test(message.text())
      ) {
        problems.push(message.text());
      }
    });
    await provideFixture(
      createAppDriver(page, locale.startsWith('fr') ? 'fr' : 'en'),
    );
    expect(problems).toEqual([]);
  },
});

export { expect };
