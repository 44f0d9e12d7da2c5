import providerOrigins from './providerOrigins.json';

/** The only hosts that the app contacts. They are JSON so that Vite's configuration can read them. */
export const PROVIDER_ORIGINS = providerOrigins;

export type ProviderId = keyof typeof PROVIDER_ORIGINS;
