import {
  addMonths,
  getLocalIsoDate,
  getMonthEndDate,
  isIsoDate,
} from './calendar';

it('gives the day in the device’s time zone', () => {
  expect(getLocalIsoDate(Date.parse('2027-01-10T23:30:00Z'))).toBe(
    '2027-01-11',
  );
});

it('ends February on the 29th in a leap year', () => {
  expect(getMonthEndDate('2028-02')).toBe('2028-02-29');
});

it('clamps the day when it adds months', () => {
  expect(addMonths('2027-03-31', -1)).toBe('2027-02-28');
});

it.each(['2027-02-29', '2027-13-01', '2027-1-1', '2027-01'])(
  'rejects the date %s',
  text => {
    expect(isIsoDate(text)).toBe(false);
  },
);
