import { screen, within } from '@testing-library/react-native';
import { openTab, pressButton } from '@test/app/actions';
import { launchApp } from '@test/app/launchApp';

beforeEach(async () => {
  await launchApp();
  await openTab('Budget');
  await pressButton(/^Defence:/);
});

it('shows the amount, share and cost per inhabitant of a tapped slice', () => {
  const detail = within(screen.getByTestId('budget-detail'));

  // €60,003,543,448, of €446,895,607,757, for 69,081,996 inhabitants.
  expect(detail.getByText('€60.0 bn')).toBeOnTheScreen();
  expect(detail.getByText('13.4%')).toBeOnTheScreen();
  expect(detail.getByText('€869')).toBeOnTheScreen();
});

it('lists the programmes on "See detail"', async () => {
  await pressButton('See detail');

  expect(screen.getByText('4 programmes')).toBeOnTheScreen();
  expect(screen.getAllByTestId('donut-slice')).toHaveLength(4);
});

it('returns to the missions through the breadcrumb', async () => {
  await pressButton('See detail');
  await pressButton('Back to All missions');

  expect(screen.getByText('33 missions')).toBeOnTheScreen();
});
