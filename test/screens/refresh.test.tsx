import { screen, within } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  pullToRefresh,
  reopenAppAfter,
} from '@test/app/actions';
import { readDrawnText, waitForFrame } from '@test/app/counterProbe';
import { createPhone, launchApp, relaunchApp } from '@test/app/launchApp';
import { createQuarters } from '@test/fixtures/publishedRecords';
import { HOUR_MS } from '@test/fixtures/testSnapshot';

const NEWER_QUARTERS = createQuarters(
  '2026-Q4',
  [3460.1e9, 3535.9e9, 3593.8e9, 3631.2e9, 3620e9],
);

function getSourceCard(id) {
  return within(screen.getByTestId(`source-${id}`));
}

describe('schedule', () => {
  it('fetches all seven datasets on the first launch', async () => {
    const services = await launchApp();

    expect(services.getRequestCount()).toBe(7);
  });

  it('sends no request on a launch while the cache is under 6 h old', async () => {
    const services = await launchApp();
    jest.setSystemTime(Date.now() + 6 * HOUR_MS - 1000);
    await relaunchApp(services);

    expect(services.getRequestCount()).toBe(7);
  });

  it('draws the cached counter before any request ends', async () => {
    const services = await launchApp();
    services.setMode('all', 'slow');
    jest.setSystemTime(Date.now() + 7 * HOUR_MS);
    await relaunchApp(services);

    expect(services.getRequestCount()).toBe(14);
    expect(readDrawnText()).toMatch(/^€3,645,716,9/);
  });

  it.each([
    [5, 7],
    [7, 14],
    [-24, 14],
  ])(
    'after a foreground %i h later has sent %i requests',
    async (hourCount, requestCount) => {
      const services = await launchApp();
      await reopenAppAfter(hourCount * HOUR_MS);

      expect(services.getRequestCount()).toBe(requestCount);
    },
  );

  it('rebases the counter on a pull, whatever the age of the cache', async () => {
    const services = await launchApp();
    services.setRecords('debtQuarters', NEWER_QUARTERS);
    await pullToRefresh();
    await waitForFrame();

    expect(screen.getByText('Estimate · based on Q4 2026')).toBeOnTheScreen();
    expect(readDrawnText()).toMatch(/^€3,627,/);
  });
});

describe('Sources', () => {
  it('cites a dataset', async () => {
    await launchApp();
    await pressButton('Sources: INSEE, Eurostat');

    for (const text of [
      'INSEE',
      'Quarterly general government debt',
      /010777616/,
      'Q3 2026',
      '10 January 2027 at 13:00',
      'Open Licence 2.0',
    ]) {
      expect(getSourceCard('debtQuarters').getByText(text)).toBeOnTheScreen();
    }
  });

  it('opens the publisher’s page', async () => {
    const services = await launchApp();
    await pressButton(/^Sources:/);
    await pressButton(/^View the source: Population/);

    expect(services.systemActions.calls).toEqual([
      {
        action: 'openUrl',
        argument: 'https://www.insee.fr/fr/statistiques/serie/001641586',
      },
    ]);
  });

  it.each(['stateBudget', 'socialProtection'])(
    'marks %s as shipped with the app',
    async id => {
      await launchApp();
      await pressButton(/^Sources:/);

      expect(
        getSourceCard(id).getByText('Shipped with the app'),
      ).toBeOnTheScreen();
    },
  );

  it.each(['errorStatus', 'timeout', 'malformed'])(
    'marks only the row of a source in mode %s',
    async mode => {
      const services = createPhone();
      services.setMode('bundYields', mode);
      await launchApp(services);
      await pressButton(/^Sources:/);
      await advanceTime(10_001);

      expect(
        getSourceCard('bundYields').getByText('Update failed'),
      ).toBeOnTheScreen();
      expect(screen.getAllByText('Up to date')).toHaveLength(6);
    },
  );

  it('clears the failure after a successful retry', async () => {
    const services = createPhone();
    services.setMode('population', 'errorStatus');
    await launchApp(services);
    await pressButton(/^Sources:/);
    services.setMode('population', 'ok');
    await pressButton(/^Try again/);

    expect(screen.getAllByText('Up to date')).toHaveLength(7);
  });

  it('reports the failures of "Refresh all"', async () => {
    const services = await launchApp();
    await pressButton(/^Sources:/);
    services.setMode('all', 'errorStatus');
    await pressButton('Refresh all');

    expect(
      screen.getByText(/^7 sources could not be updated/, {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
  });
});
