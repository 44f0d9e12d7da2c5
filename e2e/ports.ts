export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 5197);
export const PROVIDER_PORT = PREVIEW_PORT + 1;
