import { parseDeepLink } from './deepLink';

it.each([
  ['dettoscope://counter', 'counter'],
  ['dettoscope://rates/', 'rates'],
  ['Dettoscope://Rates', 'rates'],
  ['dettoscope://budget', null],
  ['dettoscope://rates/alert', null],
  ['https://example.org/dettoscope://rates', null],
  ['', null],
])('reads %j as %s', (url, expectedTarget) => {
  expect(parseDeepLink(url)).toBe(expectedTarget);
});
