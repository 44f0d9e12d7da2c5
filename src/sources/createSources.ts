import type { Sources } from '@src/services/sources';
import { createBundesbankAdapter } from './bundesbank/createBundesbankAdapter';
import { createEcbAdapter } from './ecb/createEcbAdapter';
import { createEurostatAdapter } from './eurostat/createEurostatAdapter';
import { createInseeAdapter } from './insee/createInseeAdapter';
import { PROVIDER_ORIGINS, type ProviderId } from './providers';

/** @param resolveBaseUrl Returns the prefix of a provider's paths, without a trailing slash. */
export function createSources(
  resolveBaseUrl: (providerId: ProviderId) => string = providerId =>
    PROVIDER_ORIGINS[providerId],
): Sources {
  const insee = createInseeAdapter(resolveBaseUrl('insee'));
  const eurostat = createEurostatAdapter(resolveBaseUrl('eurostat'));
  const ecb = createEcbAdapter(resolveBaseUrl('ecb'));
  const bundesbank = createBundesbankAdapter(resolveBaseUrl('bundesbank'));
  return {
    debtSource: { ...insee, fetchPublicFinances: eurostat.fetchPublicFinances },
    ratesSource: { ...ecb, ...bundesbank },
    euroDebtSource: { fetchEuroDebt: eurostat.fetchEuroDebt },
  };
}
