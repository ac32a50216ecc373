import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';

import { IconSet } from '@/constants/iconSet';

/** Returns true once text can be drawn. A load failure falls back to the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    ...IconSet.font,
  });
  return isLoaded || error !== null;
}
