import { Redirect, Slot } from 'expo-router';

import { useConsoleSession } from '@/contexts/ConsoleSessionContext';

export default function PublicConsoleLayout() {
  const { state } = useConsoleSession();
  return state.status === 'signedIn' ? <Redirect href="/console" /> : <Slot />;
}
