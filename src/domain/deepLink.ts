export type DeepLinkTarget = 'counter' | 'rates';

const DEEP_LINK_PATTERN = /^dettoscope:\/\/(counter|rates)\/?$/i;

/** Returns null for any URL other than `dettoscope://counter` and `dettoscope://rates`. */
export function parseDeepLink(url: string): DeepLinkTarget | null {
  const match = DEEP_LINK_PATTERN.exec(url);
  return match && (match[1].toLowerCase() as DeepLinkTarget);
}
