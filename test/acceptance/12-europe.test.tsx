import { screen } from '@testing-library/react-native';
import { openTab } from '@test/app/actions';
import { launchApp } from '@test/app/launchApp';

function listNames(pattern) {
  return screen
    .getAllByRole('img', { name: pattern })
    .map(element => element.props['aria-label']);
}

beforeEach(async () => {
  await launchApp();
  await openTab('Europe');
});

it('shows a bar for each of the five areas, highest first', () => {
  expect(listNames(/^[\w ]+: [\d.]+%$/)).toEqual([
    'Italy: 136.7%',
    'France: 115.7%',
    'Spain: 100.5%',
    'Euro area: 87.3%',
    'Germany: 62.8%',
  ]);
});

it('starts all five lines in 2007', () => {
  expect(listNames(/from [\d.]+% \(2007\) to [\d.]+% \(2025\)/)).toHaveLength(
    5,
  );
});
