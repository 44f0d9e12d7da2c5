import { DATASET_IDS, DATASETS } from '@src/store/datasetDeclarations';
import { createSources } from './createSources';
import { fetchText } from './fetchText';

jest.mock('./fetchText');

const fetchTextMock = jest.mocked(fetchText);

const EUROSTAT_URL =
  'https://ec.europa.eu/eurostat/api/dissemination/statistics/1.0/data/gov_10dd_edpt1?format=JSON&lang=EN';

const EXPECTED_ARGUMENTS = {
  debtQuarters: [
    'https://bdm.insee.fr/series/sdmx/data/SERIES_BDM/010777616+010777608?startPeriod=2005-Q4',
  ],
  population: [
    'https://bdm.insee.fr/series/sdmx/data/SERIES_BDM/001641586?lastNObservations=2',
  ],
  publicFinances: [
    `${EUROSTAT_URL}&unit=MIO_EUR&sector=S13&na_item=D41PAY&na_item=B9&geo=FR&lastTimePeriod=3`,
  ],
  bondYields: [
    'https://data-api.ecb.europa.eu/service/data/IRS/M.FR+DE.L.L40.CI.0000.EUR.N.Z?format=csvdata&detail=dataonly&startPeriod=2007-01',
  ],
  bundYields: [
    'https://api.statistiken.bundesbank.de/rest/data/BBSSY/D.REN.EUR.A630.000000WT1010.A?format=csv&lang=en&startPeriod=2025-11-10',
    { 'Accept-Language': 'en' },
  ],
  policyRates: [
    'https://data-api.ecb.europa.eu/service/data/FM/D.U2.EUR.4F.KR.DFR+MRR_FR+MLFR.LEV?format=csvdata&detail=dataonly&lastNObservations=7',
  ],
  euroDebt: [
    `${EUROSTAT_URL}&unit=PC_GDP&sector=S13&na_item=GD&geo=FR&geo=DE&geo=IT&geo=ES&geo=EA21&sinceTimePeriod=2007`,
  ],
};

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 10, 12) });
  fetchTextMock.mockReset().mockReturnValue(new Promise(() => {}));
});

afterEach(() => jest.useRealTimers());

describe('createSources', () => {
  it.each(DATASET_IDS)('sends one request for %s, to its pinned URL', id => {
    DATASETS[id].fetchRecords(createSources());
    expect(fetchTextMock.mock.calls).toEqual([EXPECTED_ARGUMENTS[id]]);
  });

  it('keeps the path and the query after another base URL', () => {
    createSources(id => `/providers/${id}`).debtSource.fetchPopulation();
    expect(fetchTextMock).toHaveBeenCalledWith(
      '/providers/insee/series/sdmx/data/SERIES_BDM/001641586?lastNObservations=2',
    );
  });
});
