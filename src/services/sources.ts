import type {
  DebtQuarter,
  PopulationYear,
  PublicFinanceYear,
} from '@src/domain/debt/types';
import type { EuroDebtPoint } from '@src/domain/europe/types';
import type { RatePoint } from '@src/domain/rates/types';

// Each method sends one request. It rejects on a timeout, an error status or a
// body that it cannot parse. The caller checks the result with `validateRecords`.

export interface DebtSource {
  fetchDebtQuarters(): Promise<DebtQuarter[]>;
  fetchPopulation(): Promise<PopulationYear[]>;
  fetchPublicFinances(): Promise<PublicFinanceYear[]>;
}

export interface RatesSource {
  fetchBondYields(): Promise<RatePoint[]>;
  fetchBundYields(): Promise<RatePoint[]>;
  fetchPolicyRates(): Promise<RatePoint[]>;
}

export interface EuroDebtSource {
  fetchEuroDebt(): Promise<EuroDebtPoint[]>;
}

export interface Sources {
  debtSource: DebtSource;
  ratesSource: RatesSource;
  euroDebtSource: EuroDebtSource;
}
