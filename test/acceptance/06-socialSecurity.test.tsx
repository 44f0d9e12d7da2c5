import { screen } from '@testing-library/react-native';
import { getBudget } from '@src/data/budget';
import { stripTermMarkup } from '@src/domain/glossary/termMarkup';
import { openTab, pressRadio } from '@test/app/actions';
import { launchApp } from '@test/app/launchApp';

beforeEach(async () => {
  await launchApp();
  await openTab('Budget');
  await pressRadio('Social security');
});

it('shows four branches', () => {
  const sliceNames = screen
    .getAllByTestId('donut-slice')
    .map(slice => slice.props.accessibilityLabel);

  expect(sliceNames).toEqual([
    'Pensions: €426.7\u00A0bn, 48.7%',
    'Health: €338.9\u00A0bn, 38.6%',
    'Family: €65.8\u00A0bn, 7.5%',
    'Unemployment: €45.6\u00A0bn, 5.2%',
  ]);
});

it.each(getBudget().socialBranches)('explains $id', ({ explanation }) => {
  expect(screen.getByText(stripTermMarkup(explanation.en))).toBeOnTheScreen();
});

it('gives a cost per inhabitant', () => {
  expect(screen.getByText('€6,176 per inhabitant')).toBeOnTheScreen();
});

it('names its own source, year and scope', () => {
  expect(screen.getByText('DREES, 2024')).toBeOnTheScreen();
  expect(screen.getByText(/wider than the Sécurité sociale/)).toBeOnTheScreen();
  expect(screen.queryByText(/Draft finance law/)).toBeNull();
});
