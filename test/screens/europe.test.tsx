import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressElement } from '@test/app/actions';
import { createPhone, launchApp } from '@test/app/launchApp';
import { PUBLISHED_RECORDS } from '@test/fixtures/publishedRecords';

async function openEurope(euroDebt = PUBLISHED_RECORDS.euroDebt) {
  await launchApp(createPhone({ records: { euroDebt } }));
  await openTab('Europe');
}

const toggleArea = name => pressElement(screen.getByRole('checkbox', { name }));

const WITHOUT_ITALY_2025 = PUBLISHED_RECORDS.euroDebt.filter(
  ({ area, year }) => area !== 'IT' || year !== 2025,
);

it('hides a line with its legend toggle', async () => {
  await openEurope();
  await toggleArea('Italy');

  expect(screen.queryByRole('img', { name: /^Italy: from/ })).toBeNull();
  expect(screen.getAllByRole('img', { name: /: from/ })).toHaveLength(4);
});

it('shows an empty state when every line is hidden', async () => {
  await openEurope();
  for (const name of ['France', 'Germany', 'Italy', 'Spain', 'Euro area']) {
    await toggleArea(name);
  }

  expect(
    screen.getByRole('heading', { name: 'Every line is hidden' }),
  ).toBeOnTheScreen();
});

it('ranks the latest year that all five areas have', async () => {
  await openEurope(WITHOUT_ITALY_2025);

  expect(screen.getByRole('img', { name: 'France: 112.6%' })).toBeOnTheScreen();
});

it('marks a missing year in the table', async () => {
  await openEurope(WITHOUT_ITALY_2025);
  await pressButton('Table');

  expect(
    screen.getByLabelText(/^2025, France: 115.7%.*Italy: not available/),
  ).toBeOnTheScreen();
});
