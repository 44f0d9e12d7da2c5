import { getLastItem } from '@src/domain/getLastItem';
import { deriveDebtTrend, indexDebtByQuarter } from './deriveDebtTrend';
import type {
  CounterParams,
  DebtQuarter,
  PopulationYear,
  PublicFinanceYear,
} from './types';

/** Each array is validated and sorted oldest first. */
export function deriveCounterParams(
  quarters: DebtQuarter[],
  populationYears: PopulationYear[],
  publicFinanceYears: PublicFinanceYear[],
): CounterParams {
  const refQuarter = getLastItem(quarters).quarter;
  const trend = deriveDebtTrend(indexDebtByQuarter(quarters), refQuarter);
  if (trend === null) {
    throw new Error(`quarters lacks the quarter one year before ${refQuarter}`);
  }
  return {
    ...trend,
    population: getLastItem(populationYears).population,
    annualInterestEur: getLastItem(publicFinanceYears).interestEur,
  };
}
