import { parseBondYields, parsePolicyRates } from './parsers';

const YIELDS_BODY = [
  'TIME_PERIOD,TITLE,KEY,UNIT,UNIT_MULT,OBS_VALUE',
  '2024-02,"Germany, 10 years",IRS.M.DE.L.L40.CI.0000.EUR.N.Z,PC,0,2.334',
  '2024-02,"Italy, 10 years",IRS.M.IT.L.L40.CI.0000.EUR.N.Z,PC,0,3.87',
  '2024-02,"France, 10 years",IRS.M.FR.L.L40.CI.0000.EUR.N.Z,PC,0,2.85',
  '',
].join('\r\n');

const RATES_BODY = [
  'KEY,TIME_PERIOD,OBS_VALUE',
  'FM.D.U2.EUR.4F.KR.DFR.LEV,2024-06-11,4',
  'FM.D.U2.EUR.4F.KR.DFR.LEV,2024-06-12,3.75',
  'FM.D.U2.EUR.4F.KR.MLFR.LEV,2024-06-12,4.5',
  'FM.D.U2.EUR.4F.KR.MLFR.LEV,2024-06-11,4.75',
  'FM.D.U2.EUR.4F.KR.MRR_FR.LEV,2024-06-11,4.5',
  'FM.D.U2.EUR.4F.KR.MRR_FR.LEV,2024-06-12,4.25',
].join('\r\n');

describe('parseBondYields', () => {
  const expectedPoints = [
    {
      series: 'FR10Y',
      frequency: 'monthly',
      date: '2024-02-29',
      valuePct: 2.85,
    },
    {
      series: 'DE10Y',
      frequency: 'monthly',
      date: '2024-02-29',
      valuePct: 2.334,
    },
  ];

  it('dates the French and German yields on the last day of their month', () => {
    expect(parseBondYields(YIELDS_BODY)).toEqual(expectedPoints);
  });

  it('ignores a BOM and the line endings', () => {
    expect(
      parseBondYields(`\uFEFF${YIELDS_BODY.replaceAll('\r', '')}`),
    ).toEqual(expectedPoints);
  });

  it.each(['', 'NaN'])('skips the missing value "%s"', text => {
    expect(parseBondYields(YIELDS_BODY.replace('2.334', text))).toEqual([
      expectedPoints[0],
    ]);
  });

  it.each([
    ['a missing series', 'M.DE', 'M.BE', 'no series IRS.M.DE'],
    ['a missing column', 'OBS_VALUE', 'VALUE', 'no column OBS_VALUE'],
    ['an unexpected unit', ',PC,', ',EUR,', 'unit "EUR"'],
    ['an unexpected unit multiplier', ',PC,0', ',PC,3', 'unit "3"'],
    ['a month that does not exist', '2024-02', '2024-13', 'must be a month'],
    ['a decimal comma', '2.85', '2,85', 'has 7 fields'],
    ['an unclosed quote', 'France, 10 years"', 'France', 'Invalid CSV'],
  ])('rejects %s', (_description, text, replacement, expectedMessage) => {
    expect(() =>
      parseBondYields(YIELDS_BODY.replace(text, replacement)),
    ).toThrow(expectedMessage);
  });
});

describe('parsePolicyRates', () => {
  it('returns the newest observation of each series', () => {
    expect(parsePolicyRates(RATES_BODY, '2024-06-12')).toEqual([
      {
        series: 'ECB_DFR',
        frequency: 'daily',
        date: '2024-06-12',
        valuePct: 3.75,
      },
      {
        series: 'ECB_MRO',
        frequency: 'daily',
        date: '2024-06-12',
        valuePct: 4.25,
      },
      {
        series: 'ECB_MLF',
        frequency: 'daily',
        date: '2024-06-12',
        valuePct: 4.5,
      },
    ]);
  });

  it('ignores a rate that is not yet in force', () => {
    expect(
      parsePolicyRates(RATES_BODY, '2024-06-11').map(point => point.valuePct),
    ).toEqual([4, 4.5, 4.75]);
  });

  it('rejects a series that has only future observations', () => {
    expect(() => parsePolicyRates(RATES_BODY, '2024-06-10')).toThrow(
      'no observation by 2024-06-10',
    );
  });
});
