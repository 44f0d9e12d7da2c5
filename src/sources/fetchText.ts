import axios from 'axios';

export const REQUEST_TIMEOUT_MS = 10_000;

/** In characters, which are bytes in these almost entirely ASCII bodies. */
const MAX_BODY_LENGTH = 2_000_000;

const httpClient = axios.create({
  // React Native sends cookies by default, and a cookie is an identifier.
  withCredentials: false,
  withXSRFToken: false,
  responseType: 'text',
  // The default prefers JSON, but the URL alone must select the format.
  headers: { Accept: '*/*' },
});

/** Returns the body of `url`. Rejects on a timeout, an error status or an oversized body. */
export async function fetchText(
  url: string,
  headers: Record<string, string> = {},
): Promise<string> {
  // axios's `timeout` is an idle timeout on some platforms; this one covers the whole request.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const { data: body } = await httpClient
    .get<string>(url, { headers, signal: controller.signal })
    .catch((error: Error) => {
      throw new Error(
        controller.signal.aborted
          ? `GET ${url} timed out after ${REQUEST_TIMEOUT_MS} ms`
          : `GET ${url} failed: ${error.message}`,
      );
    })
    .finally(() => clearTimeout(timer));
  if (body.length > MAX_BODY_LENGTH) {
    throw new Error(
      `GET ${url} returned more than ${MAX_BODY_LENGTH} characters`,
    );
  }
  return body;
}
