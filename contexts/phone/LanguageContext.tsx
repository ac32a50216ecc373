import { isEqual } from 'es-toolkit';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';

import {
  createPhoneFormatter,
  readLanguagePreference,
  writeLanguagePreference,
  type LanguagePreference,
} from '@/lib/phone/language';
import { showErrorToast } from '@/lib/toasts';

import { FormatterContext } from '../FormatterContext';
import { usePhoneServices } from '../ServicesContext';
import { useRequiredContext } from '../useRequiredContext';

interface LanguageSetting {
  preference: LanguagePreference;
  setPreference: (preference: LanguagePreference) => void;
}

const LanguageContext = createContext<LanguageSetting | undefined>(undefined);

/** Android changes its language without restarting the app. */
function useSystemLocales(): string[] {
  const { getSystemLocales, lifecycle } = usePhoneServices();
  const [locales, setLocales] = useState(getSystemLocales);

  useEffect(() => {
    return lifecycle.onForeground(() => {
      const latest = getSystemLocales();
      setLocales((previous) => (isEqual(previous, latest) ? previous : latest));
    });
  }, [getSystemLocales, lifecycle]);
  return locales;
}

/** Provides the phone's formatter. Draws nothing until the stored preference is known. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const services = usePhoneServices();
  const systemLocales = useSystemLocales();
  const [preference, setStoredPreference] = useState<LanguagePreference>();
  const formatter = useMemo(
    () => preference && createPhoneFormatter(preference, systemLocales),
    [preference, systemLocales],
  );

  useEffect(() => void readLanguagePreference(services).then(setStoredPreference), [services]);

  function setPreference(value: LanguagePreference): void {
    writeLanguagePreference(services, value).catch(showErrorToast);
    setStoredPreference(value);
  }

  if (preference === undefined || formatter === undefined) {
    return null;
  }
  return (
    <LanguageContext value={{ preference, setPreference }}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </LanguageContext>
  );
}

export function useLanguageSetting(): LanguageSetting {
  return useRequiredContext(LanguageContext, 'LanguageContext');
}
