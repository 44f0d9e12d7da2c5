import { screen } from '@testing-library/react-native';
import { openTab } from '@test/app/actions';
import { createPhone, launchApp } from '@test/app/launchApp';
import { createRatePoint } from '@test/fixtures/publishedRecords';

it('shows 80 bp for 3.40% and 2.60% on the same date', async () => {
  const bondYields = [
    createRatePoint('FR10Y', '2026-12-31', 3.4),
    createRatePoint('DE10Y', '2026-12-31', 2.6),
  ];
  await launchApp(createPhone({ records: { bondYields } }));
  await openTab('Rates');

  expect(screen.getByText('80 bp')).toBeOnTheScreen();
});
