import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from '@test/app/actions';
import { createPhone, launchApp, relaunchApp } from '@test/app/launchApp';
import {
  createSteadyQuarters,
  STEADY_BASE_TIME,
} from '@test/fixtures/steadyQuarters';

const POPULATION = 68_000_000;

async function openHouseholdSheet(settings = {}) {
  jest.setSystemTime(STEADY_BASE_TIME);
  const records = {
    debtQuarters: createSteadyQuarters(48_500 * POPULATION),
    population: [{ year: 2026, population: POPULATION }],
  };
  const services = await launchApp(createPhone({ records, settings }));
  await pressButton('My household');
  return services;
}

async function selectThreePeople() {
  await pressButton('One more person');
  await pressButton('One more person');
}

function adjustStepper(actionName) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

it('shows €145,500.00 for 3 people at €48,500.00 per inhabitant', async () => {
  await openHouseholdSheet();
  await selectThreePeople();

  expect(screen.getByText('€145,500.00')).toBeOnTheScreen();
  expect(screen.getByText('3 × €48,500.00 per inhabitant')).toBeOnTheScreen();
});

it('still shows 3 people after a relaunch', async () => {
  const services = await openHouseholdSheet();
  await selectThreePeople();
  await relaunchApp(services);
  await pressButton('My household');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 3 });
});

it('follows the counter while the sheet is open', async () => {
  await openHouseholdSheet({ householdSize: 3 });
  await advanceTime(120_000);

  expect(screen.getByText('€145,500.03')).toBeOnTheScreen();
});

it('lets a screen reader adjust the size', async () => {
  await openHouseholdSheet();
  adjustStepper('increment');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: '2 people, €97,000.00',
  });
});

it.each([
  [1, 'decrement', 'One person fewer'],
  [20, 'increment', 'One more person'],
])('stops at %i', async (householdSize, actionName, buttonName) => {
  await openHouseholdSheet({ householdSize });
  adjustStepper(actionName);

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    now: householdSize,
  });
  expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
});

it('reports a failed save', async () => {
  const services = await openHouseholdSheet();
  services.storage.setString = () => {
    throw new Error('Disk full');
  };
  await pressButton('One more person');

  expect(
    screen.getByText(/could not be saved/, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
