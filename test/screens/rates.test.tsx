import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import {
  openAlertSheet,
  openTab,
  pressButton,
  pressClosingButton,
  pressElement,
  pressRadio,
  saveAlert,
  typeText,
} from '@test/app/actions';
import { createPhone, launchApp } from '@test/app/launchApp';
import { createRatePoint } from '@test/fixtures/publishedRecords';

async function openRates(options = {}) {
  const services = await launchApp(createPhone(options));
  await openTab('Rates');
  return services;
}

const getField = () => screen.getByTestId('threshold-input');
const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

describe('figures', () => {
  it.each([
    [
      'the yield',
      ['4.81%', 'November 2026, monthly average', '−8 bp in a month'],
    ],
    ['the spread', ['152 bp', 'November 2026']],
    ['the Bund', ['3.30%', '30 December 2026']],
    [
      'the policy rates',
      ['2.75%', '2.90%', '3.15%', 'In force on 23 December 2026'],
    ],
  ])('shows %s', async (_name, texts) => {
    await openRates();

    texts.forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());
  });

  it('shows a negative yield and spread from a single point', async () => {
    const bondYields = [
      createRatePoint('FR10Y', '2026-11-30', -0.34),
      createRatePoint('DE10Y', '2026-11-30', -0.2),
    ];
    await openRates({ records: { bondYields } });

    expect(screen.getByText('−14 bp')).toBeOnTheScreen();
    expect(
      screen.getByRole('img', { name: 'France: −0.34% (November 2026).' }),
    ).toBeOnTheScreen();
  });

  it('says when the yields have no common date', async () => {
    const bondYields = [
      createRatePoint('FR10Y', '2026-11-30', 4),
      createRatePoint('DE10Y', '2026-10-31', 3),
    ];
    await openRates({ records: { bondYields } });

    expect(screen.getByText('No common date')).toBeOnTheScreen();
  });

  it('names the day of a daily French yield', async () => {
    const bondYields = [
      createRatePoint('FR10Y', '2027-01-07', 4, 'daily'),
      createRatePoint('FR10Y', '2027-01-08', 4.05, 'daily'),
      createRatePoint('DE10Y', '2027-01-07', 3, 'daily'),
    ];
    await openRates({ records: { bondYields } });

    expect(screen.getByText('8 January 2027')).toBeOnTheScreen();
    expect(screen.getByText('+5 bp since 7 January 2027')).toBeOnTheScreen();
  });

  it('labels a bundled value beside fetched ones', async () => {
    const services = createPhone();
    services.setMode('bundYields', 'errorStatus');
    await launchApp(services);
    await openTab('Rates');

    expect(screen.getByText('4.81%')).toBeOnTheScreen();
    expect(screen.getByText(/shipped with the app/)).toBeOnTheScreen();
  });
});

describe('chart', () => {
  it('draws Germany daily over one year', async () => {
    await openRates();

    expect(
      screen.getByRole('img', { name: /^Germany: .*\(30 December 2026\)/ }),
    ).toBeOnTheScreen();
  });

  it('draws Germany monthly over five years', async () => {
    await openRates();
    await pressRadio('5 years');

    expect(
      screen.getByRole('img', { name: /^Germany: .*\(November 2026\)/ }),
    ).toBeOnTheScreen();
  });

  it('reads the value under the finger', async () => {
    await openRates();
    const pan = createGestureController('chart-pan');
    await act(async () => {
      pan.begin();
      pan.activate();
      pan.update({ x: 60 });
    });

    expect(
      screen.getByTestId('chart-readout', { includeHiddenElements: true }),
    ).toHaveTextContent('October 2026France4.89%');
  });

  it('has a table view', async () => {
    await openRates();
    await pressButton('Table');

    expect(
      screen.getByLabelText('November 2026, France: 4.81%, Germany: 3.29%'),
    ).toBeOnTheScreen();
  });
});

describe('alert sheet', () => {
  it('disables Save while the field is empty', async () => {
    await launchApp();
    await openAlertSheet();

    expect(getSaveButton()).toBeDisabled();
  });

  it.each([
    ['15,01', 'The threshold cannot be above 15%.'],
    ['-1', 'The threshold cannot be negative.'],
    ['3,456', 'Enter two decimals at most.'],
    ['three', 'Enter a number, such as 3.50.'],
  ])('rejects %s with its cause', async (text, message) => {
    await launchApp();
    await openAlertSheet();
    await typeText(getField(), text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });

  it('saves a threshold typed with a comma and a percent sign', async () => {
    await launchApp();
    await saveAlert(' 5,5 %');

    expect(screen.getByText('Alert active at 5.50%')).toBeOnTheScreen();
  });

  it('says when the yield is already above the threshold', async () => {
    await launchApp();
    await openAlertSheet();
    await typeText(getField(), '4');

    expect(
      screen.getByText(/already above this threshold: 4.81%/),
    ).toBeOnTheScreen();
  });

  it('sends nothing on saving', async () => {
    const services = await launchApp();
    await saveAlert('4');

    expect(services.notifier.notifications).toEqual([]);
  });

  it('turns the alert off without asking for the permission', async () => {
    const services = await openRates({
      settings: { alertEnabled: true, alertThresholdPct: 5 },
    });
    const requestPermission = jest.spyOn(
      services.notifier,
      'requestPermission',
    );
    await pressButton('Set alert');
    await pressElement(
      screen.getByRole('switch', { name: 'Turn the alert on' }),
    );
    await pressClosingButton('Save');

    expect(screen.getByText('Alert off')).toBeOnTheScreen();
    expect(requestPermission).not.toHaveBeenCalled();
  });
});
