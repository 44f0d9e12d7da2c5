import { parseBundYields } from './parsers';

const BODY = [
  '\uFEFF"",BBSSY.D.REN.EUR.A630.000000WT1010.A,BBSSY.D.REN.EUR.A630.000000WT1010.A_FLAGS',
  '"","Federal bond, 10 years",',
  'unit,PROZENT,',
  'unit multiplier,One,',
  'last update,2020-03-09 12:00:00,',
  '2020-03-06,-0.70,',
  '2020-03-07,.,No value available',
  '2020-03-09,0.00,',
  '',
].join('\n');

const EXPECTED_POINTS = [
  { series: 'DE10Y', frequency: 'daily', date: '2020-03-06', valuePct: -0.7 },
  { series: 'DE10Y', frequency: 'daily', date: '2020-03-09', valuePct: 0 },
];

describe('parseBundYields', () => {
  it('reads the days that have a value', () => {
    expect(parseBundYields(BODY)).toEqual(EXPECTED_POINTS);
  });

  it('ignores an extra metadata row', () => {
    expect(
      parseBundYields(BODY.replace('unit,', 'Comment,New bond\nunit,')),
    ).toEqual(EXPECTED_POINTS);
  });

  it('ignores the line endings', () => {
    expect(parseBundYields(BODY.replaceAll('\n', '\r\n'))).toEqual(
      EXPECTED_POINTS,
    );
  });

  it.each([
    ['another series', 'WT1010', 'WT0505', 'no column BBSSY'],
    ['an unexpected unit', 'PROZENT', 'EUR', 'unit "EUR"'],
    ['an unexpected unit multiplier', 'One', 'Thousands', 'unit "Thousands"'],
    ['a body that ends inside a value', '0.00,\n', '0.0', 'has 2 fields'],
  ])('rejects %s', (_description, text, replacement, expectedMessage) => {
    expect(() => parseBundYields(BODY.replace(text, replacement))).toThrow(
      expectedMessage,
    );
  });

  it('rejects the German format', () => {
    expect(() => parseBundYields(BODY.replaceAll(',', ';'))).toThrow('CSV');
  });
});
