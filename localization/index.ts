import type { Catalogue } from './catalogue';
import * as en from './en';
import * as es from './es';
import * as pt from './pt';

export const LANGUAGES = ['en', 'es', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];

export const CATALOGUES: Record<Language, Catalogue> = { en, es, pt };

/** Every word that users read, in the current language. Read it when the words are needed, never as a file loads. */
export const text = { ...CATALOGUES.en, language: 'en' as Language };

export const setLanguage = (language: Language) =>
  void Object.assign(text, CATALOGUES[language], { language });

/** For the server, which writes for many readers. `write` must not wait, or another's work would see its language. */
export function inLanguage<Words>(language: Language, write: () => Words) {
  const before = text.language;
  setLanguage(language);
  try {
    return write();
  } finally {
    setLanguage(before);
  }
}

/** The first of someone's languages that the app has, from tags such as "pt-BR". */
export const bestLanguage = (tags: string[]): Language =>
  tags.flatMap((tag) => LANGUAGES.filter((language) => language === tag.toLowerCase().split('-')[0]))[0] ??
  'en';
