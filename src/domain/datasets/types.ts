import type {
  DebtQuarter,
  PopulationYear,
  PublicFinanceYear,
} from '@src/domain/debt/types';
import type { EuroDebtPoint } from '@src/domain/europe/types';
import type { RatePoint } from '@src/domain/rates/types';

/** The records of each dataset. Every array is non-empty and sorted oldest first. */
export interface DatasetRecords {
  debtQuarters: DebtQuarter[];
  population: PopulationYear[];
  publicFinances: PublicFinanceYear[];
  /** FR10Y and DE10Y. */
  bondYields: RatePoint[];
  /** DE10Y, daily. */
  bundYields: RatePoint[];
  /** The rate in force for each of the three ECB series. */
  policyRates: RatePoint[];
  euroDebt: EuroDebtPoint[];
}

export type DatasetId = keyof DatasetRecords;

/** The figures shipped with the app. */
export interface Snapshot {
  /** ISO date-time. */
  createdAt: string;
  records: DatasetRecords;
}
