import { AppState } from 'react-native';

import type { Lifecycle } from '../../phone/system';

export const appStateLifecycle: Lifecycle = {
  // iOS reports `inactive` behind a system dialog, where the app is still on screen.
  isForeground: () => AppState.currentState === 'active' || AppState.currentState === 'inactive',
  onForeground(handler) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        handler();
      }
    });
    return () => subscription.remove();
  },
};
