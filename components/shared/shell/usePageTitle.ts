import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Sets the title of the browser tab. */
export function usePageTitle(title: string): void {
  useEffect(() => {
    if (Platform.OS === 'web') {
      document.title = `${title} · Crewdocket`;
    }
  }, [title]);
}
