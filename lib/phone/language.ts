// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createFormatter, type Formatter } from '@crewdocket/domain/format';
import { CATALOGS } from '@crewdocket/domain/i18n/catalogs';
import { findLanguage, languageSchema } from '@crewdocket/domain/i18n/languages';
import { createTranslator } from '@crewdocket/domain/i18n/translator';
import { z } from 'zod';

import type { PhoneServices } from '@/services/phone/phoneServices';

/** Belongs to the phone and not to a user, because Welcome needs it too. */
const STORAGE_KEY = 'crewdocket.language';

const preferenceSchema = z.union([languageSchema, z.literal('system')]).catch('system');
export type LanguagePreference = z.infer<typeof preferenceSchema>;

export async function readLanguagePreference({
  storage,
}: PhoneServices): Promise<LanguagePreference> {
  return preferenceSchema.parse(await storage.getItem(STORAGE_KEY).catch(() => null));
}

export function writeLanguagePreference(
  { storage }: PhoneServices,
  preference: LanguagePreference,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, preference);
}

/** The first of `systemLocales` decides the regional formats, whatever the language. */
export function createPhoneFormatter(
  preference: LanguagePreference,
  systemLocales: string[],
): Formatter {
  const [locale] = systemLocales;
  const language = preference === 'system' ? (findLanguage(systemLocales) ?? 'en') : preference;
  const translator = createTranslator(language, CATALOGS[language], locale);
  return createFormatter({ translator, locale });
}

/** For notifications, which the background task composes without any screen. */
export async function loadFormatter(services: PhoneServices): Promise<Formatter> {
  return createPhoneFormatter(await readLanguagePreference(services), services.getSystemLocales());
}
