import { parseEuroDebt, parsePublicFinances } from './parsers';

/** `codes` lists the dimensions in order, each with its codes in order. */
function buildBody(
  codes: Record<string, string[]>,
  value: Record<number, number | null>,
): string {
  const dimensions = Object.entries({ freq: ['A'], sector: ['S13'], ...codes });
  return JSON.stringify({
    id: dimensions.map(([name]) => name),
    size: dimensions.map(([, list]) => list.length),
    dimension: Object.fromEntries(
      dimensions.map(([name, list]) => [
        name,
        {
          category: {
            index: Object.fromEntries(list.map((code, index) => [code, index])),
          },
        },
      ]),
    ),
    value,
  });
}

describe('parsePublicFinances', () => {
  const codes = {
    unit: ['MIO_EUR'],
    na_item: ['B9', 'D41PAY'],
    geo: ['FR'],
    time: ['2024', '2025'],
  };
  const value = { 0: -169118, 1: -151592.5, 2: 60131, 3: 65721 };
  const expectedYears = [
    { year: 2024, interestEur: 60_131_000_000, balanceEur: -169_118_000_000 },
    { year: 2025, interestEur: 65_721_000_000, balanceEur: -151_592_500_000 },
  ];

  it('converts millions to euros', () => {
    expect(parsePublicFinances(buildBody(codes, value))).toEqual(expectedYears);
  });

  it('follows the order of the dimensions', () => {
    const { time, ...otherCodes } = codes;
    const body = buildBody(
      { time, ...otherCodes },
      { 0: -169118, 1: 60131, 2: -151592.5, 3: 65721 },
    );
    expect(parsePublicFinances(body)).toEqual(expectedYears);
  });

  it('ignores a BOM', () => {
    expect(parsePublicFinances(`\uFEFF${buildBody(codes, value)}`)).toEqual(
      expectedYears,
    );
  });

  it('skips a year with a null balance', () => {
    expect(
      parsePublicFinances(buildBody(codes, { ...value, 1: null })),
    ).toEqual([expectedYears[0]]);
  });

  it('rejects an unexpected unit', () => {
    expect(() =>
      parsePublicFinances(buildBody({ ...codes, unit: ['MIO_NAC'] }, value)),
    ).toThrow('unit has no code MIO_EUR');
  });

  it.each(['null', '{"error":[{"status":400}]}'])(
    'rejects the body %s',
    body => {
      expect(() => parsePublicFinances(body)).toThrow(
        'JSON-stat dataset must have',
      );
    },
  );
});

describe('parseEuroDebt', () => {
  const codes = {
    unit: ['PC_GDP'],
    na_item: ['GD'],
    geo: ['EA21', 'EA20', 'DE', 'ES', 'FR', 'IT'],
    time: ['2025'],
  };

  it('reads the five areas, with EA21 as the euro area', () => {
    const body = buildBody(codes, {
      0: 87.3,
      1: 87.7,
      2: 62.8,
      3: 100.5,
      4: 115.7,
      5: 136.7,
    });
    expect(parseEuroDebt(body)).toEqual([
      { area: 'FR', year: 2025, debtPctGdp: 115.7 },
      { area: 'DE', year: 2025, debtPctGdp: 62.8 },
      { area: 'IT', year: 2025, debtPctGdp: 136.7 },
      { area: 'ES', year: 2025, debtPctGdp: 100.5 },
      { area: 'EA', year: 2025, debtPctGdp: 87.3 },
    ]);
  });

  it('skips an observation that has no key', () => {
    expect(parseEuroDebt(buildBody(codes, { 4: 115.7 }))).toEqual([
      { area: 'FR', year: 2025, debtPctGdp: 115.7 },
    ]);
  });

  it('rejects a body without a required area', () => {
    expect(() =>
      parseEuroDebt(buildBody({ ...codes, geo: codes.geo.slice(1) }, {})),
    ).toThrow('geo has no code EA21');
  });
});
