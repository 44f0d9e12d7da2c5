// Hermes lacks Intl.PluralRules, without which i18next applies the English rule to French.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '@src/domain/language';
import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof fr };
  }
}

const TRANSLATIONS = { fr, en };

const instancesByLanguage = new Map<Language, i18n>();

function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // Texts are never HTML; escaping would turn an apostrophe into an entity.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** One instance per language, so that the background task needs no shared state. */
export function getI18n(language: Language): i18n {
  const instance = instancesByLanguage.get(language) ?? createI18n(language);
  instancesByLanguage.set(language, instance);
  return instance;
}
