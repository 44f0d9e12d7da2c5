import type { DatasetId, DatasetRecords } from '@src/domain/datasets/types';
import type { Sources } from '@src/services/sources';

export type PublisherId =
  | 'insee'
  | 'eurostat'
  | 'ecb'
  | 'bundesbank'
  | 'budgetDirectorate'
  | 'drees';

export type LicenceId = 'openLicence' | 'attribution';

/** How the Sources page cites a dataset. Its series name is the text `sources.series.<id>`. */
export interface Citation {
  publisher: PublisherId;
  seriesKey: string;
  url: string;
  licence: LicenceId;
}

interface DatasetDeclaration<Id extends DatasetId> extends Citation {
  fetchRecords(sources: Sources): Promise<DatasetRecords[Id]>;
}

const EUROSTAT_URL =
  'https://ec.europa.eu/eurostat/databrowser/view/gov_10dd_edpt1/default/table';

/** A dataset's query, cache entry, status and Sources row all derive from its entry here. */
export const DATASETS: { [Id in DatasetId]: DatasetDeclaration<Id> } = {
  debtQuarters: {
    publisher: 'insee',
    seriesKey: '010777616, 010777608',
    url: 'https://www.insee.fr/fr/statistiques/serie/010777616',
    licence: 'openLicence',
    fetchRecords: sources => sources.debtSource.fetchDebtQuarters(),
  },
  population: {
    publisher: 'insee',
    seriesKey: '001641586',
    url: 'https://www.insee.fr/fr/statistiques/serie/001641586',
    licence: 'openLicence',
    fetchRecords: sources => sources.debtSource.fetchPopulation(),
  },
  publicFinances: {
    publisher: 'eurostat',
    seriesKey: 'gov_10dd_edpt1 (D41PAY, B9)',
    url: EUROSTAT_URL,
    licence: 'attribution',
    fetchRecords: sources => sources.debtSource.fetchPublicFinances(),
  },
  bondYields: {
    publisher: 'ecb',
    seriesKey: 'IRS.M.FR+DE.L.L40.CI.0000.EUR.N.Z',
    url: 'https://data.ecb.europa.eu/data/datasets/IRS',
    licence: 'attribution',
    fetchRecords: sources => sources.ratesSource.fetchBondYields(),
  },
  bundYields: {
    publisher: 'bundesbank',
    seriesKey: 'BBSSY.D.REN.EUR.A630.000000WT1010.A',
    url: 'https://www.bundesbank.de/en/statistics/money-and-capital-markets/interest-rates-and-yields/interest-rates-and-yields-793418',
    licence: 'attribution',
    fetchRecords: sources => sources.ratesSource.fetchBundYields(),
  },
  policyRates: {
    publisher: 'ecb',
    seriesKey: 'FM.D.U2.EUR.4F.KR.DFR+MRR_FR+MLFR.LEV',
    url: 'https://data.ecb.europa.eu/data/datasets/FM',
    licence: 'attribution',
    fetchRecords: sources => sources.ratesSource.fetchPolicyRates(),
  },
  euroDebt: {
    publisher: 'eurostat',
    seriesKey: 'gov_10dd_edpt1 (GD, PC_GDP)',
    url: EUROSTAT_URL,
    licence: 'attribution',
    fetchRecords: sources => sources.euroDebtSource.fetchEuroDebt(),
  },
};

export const DATASET_IDS = Object.keys(DATASETS) as DatasetId[];

/** Datasets that ship with the app and are never fetched. */
export const SHIPPED_DATASETS = {
  stateBudget: {
    publisher: 'budgetDirectorate',
    seriesKey: 'plf25-depenses-2025-selon-destination',
    url: 'https://data.economie.gouv.fr/explore/dataset/plf25-depenses-2025-selon-destination/',
    licence: 'openLicence',
  },
  socialProtection: {
    publisher: 'drees',
    seriesKey: '305_les-comptes-de-la-protection-sociale',
    url: 'https://data.drees.solidarites-sante.gouv.fr/explore/dataset/305_les-comptes-de-la-protection-sociale/',
    licence: 'openLicence',
  },
} satisfies Record<string, Citation>;

export type ShippedDatasetId = keyof typeof SHIPPED_DATASETS;
