import createContextHook from '@nkzw/create-context-hook';
import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { z } from 'zod';

import { THEMES, type ColorScheme, type Density, type Theme } from '@/constants/theme';
import { showErrorToast } from '@/lib/toasts';

import { useStorage } from './ServicesContext';

const STORAGE_KEY = 'crewdocket.appearance';

const preferenceSchema = z.enum(['system', 'light', 'dark']).catch('system');
export type AppearancePreference = z.infer<typeof preferenceSchema>;

/** Makes the platform's own pickers, keyboards and scrollbars follow the preference. */
function applyToPlatform(preference: AppearancePreference): void {
  if (Platform.OS === 'web') {
    document.documentElement.style.colorScheme =
      preference === 'system' ? 'light dark' : preference;
  } else {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }
}

export const [AppearanceProvider, useAppearance] = createContextHook(() => {
  const storage = useStorage();
  const systemScheme: ColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [storedPreference, setStoredPreference] = useState<AppearancePreference>();
  const preference = storedPreference ?? 'system';

  useEffect(() => {
    storage.getItem(STORAGE_KEY).then(
      (value) => setStoredPreference(preferenceSchema.parse(value)),
      () => setStoredPreference('system'),
    );
  }, [storage]);

  useEffect(() => applyToPlatform(preference), [preference]);

  const setPreference = useCallback(
    (value: AppearancePreference) => {
      setStoredPreference(value);
      storage.setItem(STORAGE_KEY, value).catch(showErrorToast);
    },
    [storage],
  );

  const scheme = preference === 'system' ? systemScheme : preference;
  const isLoaded = storedPreference !== undefined;
  return useMemo(
    () => ({ scheme, preference, isLoaded, setPreference }),
    [scheme, preference, isLoaded, setPreference],
  );
});

export const DensityContext = createContext<Density>('comfortable');

export function useAppTheme(): Theme {
  const { scheme } = useAppearance();
  return THEMES[scheme][useContext(DensityContext)];
}
