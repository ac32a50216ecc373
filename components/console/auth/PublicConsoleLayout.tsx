import { Redirect, Slot, usePathname, type Href } from 'expo-router';

import { useConsoleSession } from '@/contexts/console/ConsoleSessionContext';
import { readReturnPath } from '@/lib/console/returnPath';

export function PublicConsoleLayout() {
  const { state } = useConsoleSession();
  // An invitation may be opened in a browser where a colleague is signed in.
  const isInvitation = usePathname() === '/console/invitation';

  if (state.status === 'signedIn' && !isInvitation) {
    return <Redirect href={readReturnPath() as Href} />;
  }
  return <Slot />;
}
