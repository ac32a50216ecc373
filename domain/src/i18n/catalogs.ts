// Every language, for the phone app and the server. The console must not import this file.
import { mapValues } from 'es-toolkit';

import { DE_CATALOG } from './de/catalog';
import { EN_CATALOG } from './en/catalog';
import { ES_CATALOG } from './es/catalog';
import { FR_CATALOG } from './fr/catalog';
import { IT_CATALOG } from './it/catalog';
import { LANGUAGES, type Language } from './languages';
import type { Catalog } from './message';
import { PL_CATALOG } from './pl/catalog';
import { PT_CATALOG } from './pt/catalog';
import { createTranslator } from './translator';

export const CATALOGS: Record<Language, Catalog> = {
  en: EN_CATALOG,
  de: DE_CATALOG,
  es: ES_CATALOG,
  fr: FR_CATALOG,
  it: IT_CATALOG,
  pl: PL_CATALOG,
  pt: PT_CATALOG,
};

export const TRANSLATORS = mapValues(CATALOGS, (catalog, language) =>
  createTranslator(language, catalog),
);

/** English is read everywhere, so it takes the reader's formats. Other languages take the company's. */
export function getDocumentLocale(
  language: Language,
  country: string,
  readerLocale: string,
): string {
  const companyLocale = country === '' ? LANGUAGES[language].locale : `${language}-${country}`;
  return language === 'en' ? readerLocale : companyLocale;
}
