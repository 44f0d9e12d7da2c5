/** The only hosts that the app contacts. */
export const PROVIDER_ORIGINS = {
  insee: 'https://bdm.insee.fr',
  eurostat: 'https://ec.europa.eu',
  ecb: 'https://data-api.ecb.europa.eu',
  bundesbank: 'https://api.statistiken.bundesbank.de',
} as const;

export type ProviderId = keyof typeof PROVIDER_ORIGINS;
