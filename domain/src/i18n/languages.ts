import { z } from 'zod';

export const languageSchema = z.enum(['en', 'de', 'es', 'fr', 'it', 'pl', 'pt']);
export type Language = z.infer<typeof languageSchema>;

interface LanguageDetails {
  /** What its speakers call it. */
  name: string;
  /** The variety in which its catalog is written. */
  locale: string;
  /** Begins a PDF's file name. The console needs it too, and holds no other catalog. */
  reportFilePrefix: string;
}

export const LANGUAGES: Record<Language, LanguageDetails> = {
  en: { name: 'English', locale: 'en-GB', reportFilePrefix: 'Report' },
  de: { name: 'Deutsch', locale: 'de-DE', reportFilePrefix: 'Bericht' },
  es: { name: 'Español', locale: 'es-ES', reportFilePrefix: 'Parte' },
  fr: { name: 'Français', locale: 'fr-FR', reportFilePrefix: 'Rapport' },
  it: { name: 'Italiano', locale: 'it-IT', reportFilePrefix: 'Rapportino' },
  pl: { name: 'Polski', locale: 'pl-PL', reportFilePrefix: 'Protokół' },
  pt: { name: 'Português', locale: 'pt-PT', reportFilePrefix: 'Relatório' },
};

/** Each under its own name, so that it can be found from any other language. */
export const LANGUAGE_OPTIONS = languageSchema.options.map((value) => ({
  value,
  label: LANGUAGES[value].name,
}));

/** The language of the first of `locales` that has a catalog. */
export function findLanguage(locales: readonly string[]): Language | undefined {
  return locales
    .map((locale) => languageSchema.safeParse(locale.toLowerCase().split('-')[0]).data)
    .find((language) => language !== undefined);
}
