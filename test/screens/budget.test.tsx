import { act, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import {
  advanceTime,
  openTab,
  pressButton,
  pressElement,
  typeText,
} from '@test/app/actions';
import { launchApp } from '@test/app/launchApp';

let services;

const getDetail = () => within(screen.getByTestId('budget-detail'));

async function searchBudget(query) {
  await pressButton('Search the budget');
  await typeText(screen.getByTestId('budget-search-input'), query);
}

async function openFirstResult(query) {
  await searchBudget(query);
  await pressElement(screen.getAllByRole('button', { name: /€/ })[0]);
  await advanceTime(300);
}

beforeEach(async () => {
  services = await launchApp();
  await openTab('Budget');
});

describe('levels', () => {
  it('draws eight missions and one slice for the others', () => {
    const slices = screen.getAllByTestId('donut-slice');

    expect(slices).toHaveLength(9);
    expect(slices[8]).toHaveAccessibleName(/^Others \(25 missions\)/);
  });

  it('opens the members of the "others" slice, with shares of the whole budget', async () => {
    await pressButton(/^Others \(25/);

    expect(
      screen.getByRole('button', { name: 'Justice: €12.5 bn, 2.8%' }),
    ).toBeOnTheScreen();
  });

  it('reaches the smallest mission through the list', async () => {
    await pressButton(/€169.0 m/);

    expect(
      getDetail().getByText('Official name: Plan de relance'),
    ).toBeOnTheScreen();
  });

  it('selects the slice under a tap on the ring', async () => {
    const tap = createGestureController('donut-tap');
    await act(async () => {
      tap.begin();
      tap.activate({ x: 170, y: 40 });
      tap.end();
    });

    expect(getDetail().getByText('€88.8 bn')).toBeOnTheScreen();
  });

  it('goes up one level on Android Back', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openFirstResult('prisons');
    await pressButton('See detail');
    await act(async () => addListener.mock.lastCall[1]());

    expect(screen.getByRole('heading', { name: 'Justice' })).toBeOnTheScreen();
  });

  it('warns that Santé is not health insurance', async () => {
    await pressButton(/€1.64 bn/);

    expect(getDetail().getByText(/health insurance/i)).toBeOnTheScreen();
  });

  it('gives the excluded tax refunds', () => {
    expect(
      screen.getByText(/leaves out €147.1 bn of tax refunds/),
    ).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('answers what prisons cost', async () => {
    await openFirstResult('prison');

    for (const text of [
      '€5.24 bn',
      '€76',
      '42.1% of Justice, 1.2% of the budget',
    ]) {
      expect(getDetail().getByText(text)).toBeOnTheScreen();
    }
  });

  it('shares a figure with its path and source', async () => {
    await openFirstResult('prison');
    await pressButton('Share');

    expect(services.systemActions.calls[0].argument).toMatch(
      /^Justice › .*€5\.24\sbn.*1\.2%.*€76.*\nSource: Direction du budget, draft finance law 2025/,
    );
  });

  it('opens the social branch for a word outside the State budget', async () => {
    await openFirstResult('hôpital');

    expect(
      screen.getByRole('radio', { name: 'Social security' }),
    ).toBeChecked();
    expect(getDetail().getByText('€338.9 bn')).toBeOnTheScreen();
  });

  it('falls back to close results after a pause in typing', async () => {
    await searchBudget('gendramerie');
    expect(screen.queryByText(/Close results/)).toBeNull();
    await advanceTime(300);

    expect(
      screen.getAllByRole('button', { name: /gendarmerie/i }),
    ).not.toHaveLength(0);
  });

  it('says what to try when nothing matches', async () => {
    await searchBudget('zzzzqqqq');
    await advanceTime(300);

    expect(
      screen.getByRole('heading', { name: 'No result' }),
    ).toBeOnTheScreen();
  });
});
