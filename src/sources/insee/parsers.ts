import { XMLParser } from 'fast-xml-parser';
import type { DebtQuarter, PopulationYear } from '@src/domain/debt/types';
import {
  assertUnit,
  joinObservations,
  type Observations,
  parseObservations,
} from '@src/sources/observations';

export const IDBANKS = {
  debt: '010777616',
  gdpShare: '010777608',
  population: '001641586',
};

interface SeriesElement {
  IDBANK?: string;
  LAST_UPDATE?: string;
  UNIT_MEASURE?: string;
  UNIT_MULT?: string;
  Obs?: { TIME_PERIOD: string; OBS_VALUE?: string }[];
}

interface Series {
  lastUpdate: string | null;
  /** The power of ten that converts an observation to the series' unit. */
  multiplier: number;
  observations: Observations;
}

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  // No attribute that is read holds an entity, and expansion can be exponential.
  processEntities: false,
  isArray: name => name === 'Series' || name === 'Obs',
});

function parseSeriesElements(body: string): SeriesElement[] {
  // Without the well-formedness check, a truncated body parses as a shorter series.
  const document = xmlParser.parse(body, true);
  return document.StructureSpecificData?.DataSet?.Series ?? [];
}

function selectSeries(
  elements: SeriesElement[],
  idbank: string,
  unit: string,
): Series {
  const element = elements.find(({ IDBANK }) => IDBANK === idbank);
  if (!element?.Obs) {
    throw new Error(`INSEE response has no series ${idbank}`);
  }
  assertUnit(idbank, element.UNIT_MEASURE, unit);
  return {
    lastUpdate: element.LAST_UPDATE ?? null,
    multiplier: 10 ** Number(element.UNIT_MULT),
    observations: parseObservations(
      element.Obs.map(({ TIME_PERIOD, OBS_VALUE }) => [TIME_PERIOD, OBS_VALUE]),
    ),
  };
}

/** Parses SDMX-ML. Skips a quarter that lacks the debt or its share of GDP. */
export function parseDebtQuarters(body: string): DebtQuarter[] {
  const elements = parseSeriesElements(body);
  const debt = selectSeries(elements, IDBANKS.debt, 'EUROS');
  const gdpShare = selectSeries(elements, IDBANKS.gdpShare, 'POURCENT');
  const newestQuarter = [...debt.observations.keys()].reduce(
    (newest, quarter) => (quarter > newest ? quarter : newest),
    '',
  );
  return joinObservations(debt.observations, gdpShare.observations).map(
    ([quarter, debtValue, gdpShareValue]) => ({
      quarter,
      debtEur: Math.round(debtValue * debt.multiplier),
      gdpSharePct: gdpShareValue * gdpShare.multiplier,
      publishedAt: quarter === newestQuarter ? debt.lastUpdate : null,
    }),
  );
}

/** Parses SDMX-ML. */
export function parsePopulation(body: string): PopulationYear[] {
  const { observations, multiplier } = selectSeries(
    parseSeriesElements(body),
    IDBANKS.population,
    'INDIVIDUS',
  );
  return [...observations].map(([year, value]) => ({
    year: Number(year),
    population: Math.round(value * multiplier),
  }));
}
