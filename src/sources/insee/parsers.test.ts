import { parseDebtQuarters, parsePopulation } from './parsers';

const DEBT_BODY = `<?xml version="1.0" encoding="UTF-8"?>
<message:StructureSpecificData xmlns:message="urn:message">
  <message:DataSet>
    <Series IDBANK="010777610" UNIT_MEASURE="EUROS" UNIT_MULT="9">
      <Obs TIME_PERIOD="2025-Q2" OBS_VALUE="2700.0"/>
    </Series>
    <Series IDBANK="010777608" LAST_UPDATE="2025-09-25" UNIT_MEASURE="POURCENT" UNIT_MULT="0">
      <Obs TIME_PERIOD="2025-Q2" OBS_VALUE="115.2"/>
      <Obs TIME_PERIOD="2025-Q1" OBS_VALUE="114.0"/>
    </Series>
    <Series IDBANK="010777616" LAST_UPDATE="2025-09-25" UNIT_MEASURE="EUROS" UNIT_MULT="9">
      <Obs TIME_PERIOD="2025-Q2" OBS_REV="1" OBS_VALUE="3416.3"/>
      <Obs TIME_PERIOD="2025-Q1" OBS_VALUE="3345.1"/>
    </Series>
  </message:DataSet>
</message:StructureSpecificData>`;

const POPULATION_BODY = `<message:StructureSpecificData><message:DataSet>
  <Series IDBANK="001641586" UNIT_MEASURE="INDIVIDUS" UNIT_MULT="0">
    <Obs TIME_PERIOD="2026" OBS_VALUE="69081996"/>
  </Series>
</message:DataSet></message:StructureSpecificData>`;

describe('parseDebtQuarters', () => {
  it('joins the two series in euros and dates only the newest quarter', () => {
    expect(parseDebtQuarters(DEBT_BODY)).toEqual([
      {
        quarter: '2025-Q2',
        debtEur: 3_416_300_000_000,
        gdpSharePct: 115.2,
        publishedAt: '2025-09-25',
      },
      {
        quarter: '2025-Q1',
        debtEur: 3_345_100_000_000,
        gdpSharePct: 114,
        publishedAt: null,
      },
    ]);
  });

  it('applies the stated unit multiplier', () => {
    const body = DEBT_BODY.replaceAll('UNIT_MULT="9"', 'UNIT_MULT="6"');
    expect(parseDebtQuarters(body)[0].debtEur).toBe(3_416_300_000);
  });

  it.each(['3345.1', '114.0'])(
    'skips a quarter with NaN in place of %s',
    value => {
      expect(parseDebtQuarters(DEBT_BODY.replace(value, 'NaN'))).toMatchObject([
        { quarter: '2025-Q2' },
      ]);
    },
  );

  it('ignores a BOM', () => {
    expect(parseDebtQuarters(`\uFEFF${DEBT_BODY}`)).toHaveLength(2);
  });

  it('rejects a body without the share of GDP', () => {
    expect(() =>
      parseDebtQuarters(DEBT_BODY.replace('010777608', '010777609')),
    ).toThrow('no series 010777608');
  });

  it('rejects an unexpected unit', () => {
    expect(() =>
      parseDebtQuarters(DEBT_BODY.replace('POURCENT', 'INDICE')),
    ).toThrow('unit "INDICE"');
  });

  it('rejects a value that is not a decimal', () => {
    expect(() =>
      parseDebtQuarters(DEBT_BODY.replace('3416.3', '3416,3')),
    ).toThrow('2025-Q2 is not a decimal');
  });

  it('rejects a repeated period', () => {
    expect(() =>
      parseDebtQuarters(DEBT_BODY.replaceAll('2025-Q1', '2025-Q2')),
    ).toThrow('2025-Q2 appears twice');
  });

  it('rejects a body that ends between two observations', () => {
    const body = DEBT_BODY.slice(0, DEBT_BODY.lastIndexOf('<Obs'));
    expect(() => parseDebtQuarters(body)).toThrow('Series');
  });
});

describe('parsePopulation', () => {
  it('reads a series with a single observation', () => {
    expect(parsePopulation(POPULATION_BODY)).toEqual([
      { year: 2026, population: 69_081_996 },
    ]);
  });
});
