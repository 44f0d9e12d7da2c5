import { createRequire } from 'node:module';
import type { ProxyOptions } from 'vite';

// A relative path, because Vite loads its configuration without the @src alias.
const PROVIDER_ORIGINS: Record<string, string> = createRequire(import.meta.url)(
  '../src/sources/providerOrigins.json',
);

/** A browser shares localhost cookies between all ports; these headers are not the app's. */
const REMOVED_REQUEST_HEADERS = [
  'cookie',
  'authorization',
  'origin',
  'referer',
];

function createProxyOptions(prefix: string, target: string): ProxyOptions {
  return {
    target,
    changeOrigin: true,
    rewrite: path => path.slice(prefix.length),
    configure: proxy => {
      proxy.on('proxyReq', request => {
        REMOVED_REQUEST_HEADERS.forEach(name => request.removeHeader(name));
      });
      proxy.on('proxyRes', response => {
        delete response.headers['set-cookie'];
      });
    },
  };
}

/**
 * Returns Vite's `server.proxy`, which forwards `/providers/<providerId>/<path>`
 * to the provider, or to `PROVIDER_PROXY_TARGET` when that variable is set.
 */
export function createProviderProxy(): Record<string, ProxyOptions> {
  return Object.fromEntries(
    Object.entries(PROVIDER_ORIGINS).map(([providerId, origin]) => {
      const prefix = `/providers/${providerId}`;
      const target = process.env.PROVIDER_PROXY_TARGET || origin;
      return [`${prefix}/`, createProxyOptions(prefix, target)];
    }),
  );
}
