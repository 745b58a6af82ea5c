// The i18next instance, with keys typed from the English text.

// Hermes lacks Intl.PluralRules, without which Czech plurals would be wrong.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../domain/settings';
import { cs } from './cs';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const TRANSLATIONS: Record<Language, typeof en> = { en, cs };

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: TRANSLATIONS.en }, cs: { translation: TRANSLATIONS.cs } },
    initAsync: false,
    // Text is never rendered as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
