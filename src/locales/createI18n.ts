// The i18next instance, with keys typed from the English text.

// Hermes lacks Intl.PluralRules, without which Czech plurals would be wrong.
import 'intl-pluralrules';
import { createInstance, type i18n, type PostProcessorModule } from 'i18next';
import type { Language } from '../domain/settings';
import { cs } from './cs';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const TRANSLATIONS: Record<Language, typeof en> = { en, cs };

/** Czech typography never ends a line with a one-letter preposition or conjunction. */
const czechLineBreaks: PostProcessorModule = {
  type: 'postProcessor',
  name: 'czechLineBreaks',
  process: (text, _key, _options, translator) =>
    translator.language === 'cs' ? text.replace(/(^|\s)([aikosuvz]) /gi, '$1$2\u00a0') : text,
};

export function createI18n(language: Language): i18n {
  const instance = createInstance().use(czechLineBreaks);
  void instance.init({
    lng: language,
    resources: { en: { translation: TRANSLATIONS.en }, cs: { translation: TRANSLATIONS.cs } },
    initAsync: false,
    postProcess: czechLineBreaks.name,
    // Text is never rendered as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
