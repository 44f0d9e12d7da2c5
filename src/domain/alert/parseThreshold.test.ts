import { parseThreshold } from './parseThreshold';

it.each([
  ['3', 3],
  ['3,5', 3.5],
  ['3.50', 3.5],
  ['3,', 3],
  [',5', 0.5],
  [' 3,50 %', 3.5],
  ['3,50\u00A0%', 3.5],
  ['0', 0],
  ['15,00', 15],
])('accepts %j as %d', (text, thresholdPct) => {
  expect(parseThreshold(text)).toEqual({ error: null, thresholdPct });
});

it.each([
  ['15,01', 'tooHigh'],
  ['-1', 'negative'],
  ['3,456', 'tooManyDecimals'],
  ['1e1', 'notANumber'],
  ['0x0A', 'notANumber'],
  ['1 2', 'notANumber'],
  ['abc', 'notANumber'],
  [',', 'notANumber'],
  ['%', 'notANumber'],
  ['3,5,1', 'notANumber'],
  ['  ', 'empty'],
])('rejects %j as %s', (text, error) => {
  expect(parseThreshold(text)).toEqual({ error, thresholdPct: null });
});
