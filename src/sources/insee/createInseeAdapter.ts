import type { DebtSource } from '@src/services/sources';
import { fetchText } from '@src/sources/fetchText';
import { IDBANKS, parseDebtQuarters, parsePopulation } from './parsers';

type InseeAdapter = Pick<DebtSource, 'fetchDebtQuarters' | 'fetchPopulation'>;

export function createInseeAdapter(baseUrl: string): InseeAdapter {
  const dataUrl = `${baseUrl}/series/sdmx/data/SERIES_BDM`;
  return {
    fetchDebtQuarters: () =>
      fetchText(
        `${dataUrl}/${IDBANKS.debt}+${IDBANKS.gdpShare}?startPeriod=2005-Q4`,
      ).then(parseDebtQuarters),
    fetchPopulation: () =>
      fetchText(`${dataUrl}/${IDBANKS.population}?lastNObservations=2`).then(
        parsePopulation,
      ),
  };
}
