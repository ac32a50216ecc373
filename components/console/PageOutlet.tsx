import { Navigator } from 'expo-router';
import { cloneElement } from 'react';

function CurrentPage() {
  const { state, descriptors } = Navigator.useContext();
  const route = state.routes[state.index];
  const page = route && descriptors[route.key]?.render();
  return page && cloneElement(page, { key: route.name });
}

/**
 * Like the router's Slot, but keyed by route name rather than by history entry. A page then keeps
 * its scroll position and focus when it pushes new query parameters.
 */
export function PageOutlet() {
  return (
    <Navigator>
      <CurrentPage />
    </Navigator>
  );
}
