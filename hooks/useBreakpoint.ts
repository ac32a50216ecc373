import { useWindowDimensions } from 'react-native';

import { BREAKPOINTS } from '@/constants/theme';

export function useBreakpoint(): 'narrow' | 'medium' | 'wide' {
  const { width } = useWindowDimensions();
  if (width >= BREAKPOINTS.wide) {
    return 'wide';
  }
  return width >= BREAKPOINTS.medium ? 'medium' : 'narrow';
}
