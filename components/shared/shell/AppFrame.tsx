import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { ToastHost } from '@/components/ui/ToastHost';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useAppFonts } from '@/hooks/useAppFonts';

/** The page background and toasts. Draws nothing until the fonts and the theme are known. */
export function AppFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const areFontsReady = useAppFonts();
  const { isLoaded: isAppearanceLoaded } = useAppearance();
  if (!areFontsReady || !isAppearanceLoaded) {
    return null;
  }

  return (
    <View style={styles.frame}>
      <StatusBar style="light" />
      {children}
      <ToastHost />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.page },
}));
