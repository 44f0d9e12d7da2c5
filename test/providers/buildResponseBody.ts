import type { DatasetId, DatasetRecords } from '@src/domain/datasets/types';
import { buildBundYieldsBody } from './bundesbankResponses';
import { buildBondYieldsBody, buildPolicyRatesBody } from './ecbResponses';
import {
  buildEuroDebtBody,
  buildPublicFinancesBody,
} from './eurostatResponses';
import { buildDebtQuartersBody, buildPopulationBody } from './inseeResponses';

const BODY_BUILDERS: {
  [Id in DatasetId]: (records: DatasetRecords[Id], unit?: string) => string;
} = {
  debtQuarters: buildDebtQuartersBody,
  population: buildPopulationBody,
  publicFinances: buildPublicFinancesBody,
  bondYields: buildBondYieldsBody,
  bundYields: buildBundYieldsBody,
  policyRates: buildPolicyRatesBody,
  euroDebt: buildEuroDebtBody,
};

/**
 * Returns `records`, given oldest first, in the format of their provider.
 *
 * @param unit Replaces the unit that the body states.
 */
export function buildResponseBody<Id extends DatasetId>(
  id: Id,
  records: DatasetRecords[Id],
  unit?: string,
): string {
  return BODY_BUILDERS[id](records, unit);
}
