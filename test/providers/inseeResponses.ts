import type { DebtQuarter, PopulationYear } from '@src/domain/debt/types';

interface SeriesOptions {
  idbank: string;
  frequency: string;
  unit: string;
  unitExponent: number;
  lastUpdate: string | null | undefined;
  /** Oldest first. */
  observations: [period: string | number, value: number][];
}

function buildSeries(options: SeriesOptions): string {
  const { idbank, frequency, unit, unitExponent, lastUpdate } = options;
  const observations = options.observations
    .map(
      ([period, value]) =>
        `<Obs TIME_PERIOD="${period}" OBS_VALUE="${
          value / 10 ** unitExponent
        }" OBS_STATUS="A"/>`,
    )
    .reverse();
  return [
    `<Series IDBANK="${idbank}" FREQ="${frequency}"`,
    lastUpdate ? ` LAST_UPDATE="${lastUpdate}"` : '',
    ` UNIT_MEASURE="${unit}" UNIT_MULT="${unitExponent}">`,
    ...observations,
    '</Series>',
  ].join('');
}

function buildDocument(series: SeriesOptions[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<message:StructureSpecificData xmlns:message="http://www.sdmx.org/resources/sdmxml/schemas/v2_1/message">',
    '<message:DataSet>',
    ...series.map(buildSeries),
    '</message:DataSet>',
    '</message:StructureSpecificData>',
  ].join('');
}

export function buildDebtQuartersBody(
  quarters: DebtQuarter[],
  unit = 'EUROS',
): string {
  const shared = { frequency: 'T', lastUpdate: quarters.at(-1)?.publishedAt };
  return buildDocument([
    {
      ...shared,
      idbank: '010777608',
      unit: 'POURCENT',
      unitExponent: 0,
      observations: quarters.map(row => [row.quarter, row.gdpSharePct]),
    },
    {
      ...shared,
      idbank: '010777616',
      unit,
      unitExponent: 9,
      observations: quarters.map(row => [row.quarter, row.debtEur]),
    },
  ]);
}

export function buildPopulationBody(
  years: PopulationYear[],
  unit = 'INDIVIDUS',
): string {
  return buildDocument([
    {
      idbank: '001641586',
      frequency: 'A',
      unit,
      unitExponent: 0,
      lastUpdate: null,
      observations: years.map(row => [row.year, row.population]),
    },
  ]);
}
