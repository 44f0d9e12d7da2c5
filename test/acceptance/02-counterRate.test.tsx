import { advanceTime } from '@test/app/actions';
import {
  readDrawnEur,
  readDrawnText,
  waitForFrame,
} from '@test/app/counterProbe';
import { createPhone, launchApp } from '@test/app/launchApp';
import {
  createSteadyQuarters,
  STEADY_BASE_TIME,
} from '@test/fixtures/steadyQuarters';

beforeEach(async () => {
  jest.setSystemTime(STEADY_BASE_TIME);
  await launchApp(
    createPhone({ records: { debtQuarters: createSteadyQuarters(3300e9) } }),
  );
  await waitForFrame();
});

it('draws the base at baseTime', () => {
  expect(readDrawnText()).toBe('€3,300,000,000,000.00');
});

it('rises by €56,500 in 10 s at €5,650 a second', async () => {
  const startEur = readDrawnEur();
  await advanceTime(10_000);

  expect(Math.abs(readDrawnEur() - startEur - 56_500)).toBeLessThanOrEqual(600);
});

it('redraws every 100 ms', async () => {
  await advanceTime(100);

  expect(readDrawnText()).toBe('€3,300,000,000,565.00');
});
