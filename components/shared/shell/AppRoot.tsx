import 'expo-router/build/fast-refresh';

import { ExpoRoot } from 'expo-router';
import { renderRootComponent } from 'expo-router/build/renderRootComponent';
import Head from 'expo-router/head';
import type { ComponentProps } from 'react';

import { ServicesProvider } from '@/contexts/ServicesContext';
import type { AppServices } from '@/services/appServices';

/** Starts the app with the routes and the services that an entry point chose. */
export function startApp(
  routes: ComponentProps<typeof ExpoRoot>['context'],
  services: AppServices,
): void {
  function AppRoot() {
    return (
      <ServicesProvider services={services}>
        <Head.Provider>
          <ExpoRoot context={routes} />
        </Head.Provider>
      </ServicesProvider>
    );
  }
  renderRootComponent(AppRoot);
}
