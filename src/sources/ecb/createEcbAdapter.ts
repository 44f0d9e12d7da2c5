import { getUtcIsoDate } from '@src/domain/calendar';
import type { RatesSource } from '@src/services/sources';
import { fetchText } from '@src/sources/fetchText';
import { parseBondYields, parsePolicyRates } from './parsers';

type EcbAdapter = Pick<RatesSource, 'fetchBondYields' | 'fetchPolicyRates'>;

const FORMAT_QUERY = 'format=csvdata&detail=dataonly';

export function createEcbAdapter(baseUrl: string): EcbAdapter {
  const dataUrl = `${baseUrl}/service/data`;
  return {
    fetchBondYields: () =>
      fetchText(
        `${dataUrl}/IRS/M.FR+DE.L.L40.CI.0000.EUR.N.Z?${FORMAT_QUERY}&startPeriod=2007-01`,
      ).then(parseBondYields),
    // The UTC date turns at most two hours after the date in Frankfurt.
    fetchPolicyRates: () =>
      fetchText(
        `${dataUrl}/FM/D.U2.EUR.4F.KR.DFR+MRR_FR+MLFR.LEV?${FORMAT_QUERY}&lastNObservations=7`,
      ).then(body => parsePolicyRates(body, getUtcIsoDate(Date.now()))),
  };
}
