import 'expo-router/build/fast-refresh';

import { ExpoRoot } from 'expo-router';
import { renderRootComponent } from 'expo-router/build/renderRootComponent';
import { Fragment, type ComponentProps, type ComponentType, type ReactNode } from 'react';

import { ServicesProvider } from '@/contexts/ServicesContext';
import type { AppServices } from '@/services/appServices';

/** Starts the app with the routes and the services that an entry point chose. */
export function startApp(
  routes: ComponentProps<typeof ExpoRoot>['context'],
  services: AppServices,
  LanguageProvider: ComponentType<{ children: ReactNode }> = Fragment,
): void {
  function AppRoot() {
    return (
      <ServicesProvider services={services}>
        <LanguageProvider>
          <ExpoRoot context={routes} />
        </LanguageProvider>
      </ServicesProvider>
    );
  }
  renderRootComponent(AppRoot);
}
