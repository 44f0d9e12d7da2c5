export const LANGUAGES = ['fr', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;

export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

export function resolveLanguage(
  setting: LanguageSetting,
  deviceLanguageCode: string,
): Language {
  if (setting !== 'system') {
    return setting;
  }
  return deviceLanguageCode === 'fr' ? 'fr' : 'en';
}
