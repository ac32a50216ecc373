import { authApi } from '@crewdocket/domain/api/auth';
import type { Credentials } from '@crewdocket/domain/schemas/session';

import { EntryPage } from '@/components/shell/EntryPage';
import { useConsoleSession } from '@/contexts/ConsoleSessionContext';
import { useConsoleServices } from '@/contexts/ServicesContext';

import { SignInForm } from './SignInForm';

export function ConsoleSignInScreen() {
  const { backend } = useConsoleServices();
  const { startSession } = useConsoleSession();

  async function signIn(credentials: Credentials): Promise<void> {
    startSession(
      await backend.request(authApi.login, { body: { ...credentials, client: 'console' } }),
    );
  }

  return (
    <EntryPage title="Sign in" subtitle="Plan work and read your team's reports.">
      <SignInForm onSubmit={signIn} />
    </EntryPage>
  );
}
