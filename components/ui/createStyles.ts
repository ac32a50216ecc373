import { memoize } from 'es-toolkit/function/memoize';
import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';
import { useAppTheme } from '@/contexts/AppearanceContext';

/** `StyleSheet.create` for styles that depend on the theme. Returns a hook. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useAppTheme());
  };
}
