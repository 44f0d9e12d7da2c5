import { addMonths, getUtcIsoDate } from '@src/domain/calendar';
import type { RatesSource } from '@src/services/sources';
import { fetchText } from '@src/sources/fetchText';
import { BUND_SERIES_KEY, parseBundYields } from './parsers';

type BundesbankAdapter = Pick<RatesSource, 'fetchBundYields'>;

const HISTORY_MONTH_COUNT = 14;

export function createBundesbankAdapter(baseUrl: string): BundesbankAdapter {
  return {
    fetchBundYields: () => {
      const startDate = addMonths(
        getUtcIsoDate(Date.now()),
        -HISTORY_MONTH_COUNT,
      );
      // The German CSV has other separators. Both `lang` and the header select the language.
      return fetchText(
        `${baseUrl}/rest/data/BBSSY/${BUND_SERIES_KEY}?format=csv&lang=en&startPeriod=${startDate}`,
        { 'Accept-Language': 'en' },
      ).then(parseBundYields);
    },
  };
}
