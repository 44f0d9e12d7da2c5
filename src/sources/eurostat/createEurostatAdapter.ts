import type { DebtSource, EuroDebtSource } from '@src/services/sources';
import { fetchText } from '@src/sources/fetchText';
import { GEO_CODES, parseEuroDebt, parsePublicFinances } from './parsers';

type EurostatAdapter = Pick<DebtSource, 'fetchPublicFinances'> & EuroDebtSource;

const GEO_QUERY = Object.values(GEO_CODES)
  .map(code => `geo=${code}`)
  .join('&');

export function createEurostatAdapter(baseUrl: string): EurostatAdapter {
  const datasetUrl = `${baseUrl}/eurostat/api/dissemination/statistics/1.0/data/gov_10dd_edpt1?format=JSON&lang=EN`;
  return {
    fetchPublicFinances: () =>
      fetchText(
        `${datasetUrl}&unit=MIO_EUR&sector=S13&na_item=D41PAY&na_item=B9&geo=FR&lastTimePeriod=3`,
      ).then(parsePublicFinances),
    fetchEuroDebt: () =>
      fetchText(
        `${datasetUrl}&unit=PC_GDP&sector=S13&na_item=GD&${GEO_QUERY}&sinceTimePeriod=2007`,
      ).then(parseEuroDebt),
  };
}
