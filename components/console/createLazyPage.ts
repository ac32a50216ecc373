import { lazy, type ComponentType } from 'react';

import type { MANAGER_PAGES } from './managerPages';

/**
 * These pages are one script. Metro puts whatever two scripts share into the first download, so a
 * script for each page would add their forms and tables to the sign-in page and the dashboard.
 */
export function createLazyPage(name: keyof typeof MANAGER_PAGES) {
  return lazy<ComponentType>(async () => ({
    default: (await import('./managerPages')).MANAGER_PAGES[name],
  }));
}
