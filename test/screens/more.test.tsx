import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DARK_PALETTE } from '@src/theme/palettes';
import {
  openTab,
  pressButton,
  pressClosingButton,
  pressElement,
  pressRadio,
  typeText,
} from '@test/app/actions';
import { createPhone, launchApp, relaunchApp } from '@test/app/launchApp';

async function openPage(name, services = createPhone()) {
  await launchApp(services);
  await openTab('More');
  await pressButton(name);
  return services;
}

describe('Method', () => {
  it('gives today’s inputs', async () => {
    await openPage(/^Method/);

    for (const text of [
      '€3,631.2 bn',
      '+€147.1 bn',
      '90%',
      '+€8,466',
      '+€4,665',
      '69,081,996',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('gives the measured error beside that of a constant rate', async () => {
    await openPage(/^Method/);

    for (const text of [/79 quarters from Q1 2007/, '€23.4 bn', '€27.8 bn']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('gives the year’s deficit', async () => {
    await openPage(/^Method/);

    expect(
      screen.getByText(
        'In 2025, the deficit of general government was €151.6 bn.',
      ),
    ).toBeOnTheScreen();
  });

  it('opens a definition inside the modal', async () => {
    await openPage(/^Method/);
    await pressElement(screen.getByRole('link', { name: 'deficit' }));

    expect(screen.getByText(/^The shortfall when/)).toBeOnTheScreen();
  });
});

describe('Glossary', () => {
  it('keeps the query under a term’s detail', async () => {
    await openPage(/^Glossary/);
    await typeText(screen.getByRole('searchbox'), 'spread');
    await pressButton(/^Spread/);
    expect(screen.getByText('risk premium')).toBeOnTheScreen();
    await pressClosingButton('Close');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('spread');
  });

  it('says what to try when nothing matches', async () => {
    await openPage(/^Glossary/);
    await typeText(screen.getByRole('searchbox'), 'zzzz');

    expect(
      screen.getByRole('heading', { name: 'No term found' }),
    ).toBeOnTheScreen();
  });
});

describe('Language and appearance', () => {
  it('keeps a chosen language after a relaunch', async () => {
    const services = await openPage(/^Language/);
    await pressRadio('Français');
    await relaunchApp(services);

    expect(screen.getByRole('tab', { name: 'Compteur' })).toBeOnTheScreen();
  });

  it('uses English on a device in a third language', async () => {
    await launchApp(createPhone({ languageCode: 'de' }));

    expect(screen.getByRole('tab', { name: 'Counter' })).toBeOnTheScreen();
  });

  it('applies the dark palette at once', async () => {
    await openPage(/^Language/);
    await pressRadio('Dark');

    expect(screen.getByText('Appearance')).toHaveStyle({
      color: DARK_PALETTE.text,
    });
  });
});

describe('Widget and voice', () => {
  afterEach(() => jest.restoreAllMocks());

  it('pictures the estimate rounded to the million', async () => {
    await openPage(/^Widget/);

    expect(screen.getByText('€3,645,504 m')).toBeOnTheScreen();
  });

  it.each([
    ['ios', /Ask Siri/],
    ['android', /Touch and hold the Dettoscope icon/],
  ])('gives the instructions for %s', async (platform, instruction) => {
    await launchApp();
    await openTab('More');
    jest.replaceProperty(Platform, 'OS', platform);
    await pressButton(/^Widget/);

    expect(screen.getByText(instruction)).toBeOnTheScreen();
  });
});

it('states the app’s independence and privacy in About', async () => {
  await openPage(/^About/);

  expect(
    screen.getByText(/independent of the State and of any party/),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('heading', { name: 'No data collected' }),
  ).toBeOnTheScreen();
});
