import type { Formatter } from '@crewdocket/domain/format';
import { getDocumentLocale } from '@crewdocket/domain/i18n/catalogs';
import { findLanguage } from '@crewdocket/domain/i18n/languages';
import { getRuntimeLocale } from '@crewdocket/domain/schemas/locale';
import { useMemo } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { createPhoneFormatter } from '@/lib/phone/language';

/** For what the client reads: the language and the formats of the company's PDFs. */
export function useDocumentFormatter(): Formatter {
  const { documentLanguage, country } = useAccount().company;
  return useMemo(() => {
    // A newer server can name a language that this app lacks.
    const language = findLanguage([documentLanguage]) ?? 'en';
    return createPhoneFormatter(language, [
      getDocumentLocale(language, country, getRuntimeLocale()),
    ]);
  }, [documentLanguage, country]);
}
