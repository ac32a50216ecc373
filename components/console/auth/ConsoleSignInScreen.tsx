import { authApi } from '@crewdocket/domain/api/auth';
import type { Credentials } from '@crewdocket/domain/schemas/session';
import { useRouter } from 'expo-router';

import { SignInForm } from '@/components/shared/auth/SignInForm';
import { EntryPage } from '@/components/shared/shell/EntryPage';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Layout';
import { useConsoleSession } from '@/contexts/console/ConsoleSessionContext';
import { useConsoleServices } from '@/contexts/ServicesContext';
import { useIsSignUpOpen } from '@/hooks/console/useIsSignUpOpen';

export function ConsoleSignInScreen() {
  const router = useRouter();
  const { backend } = useConsoleServices();
  const { startSession } = useConsoleSession();
  const isSignUpOpen = useIsSignUpOpen();

  async function signIn(credentials: Credentials): Promise<void> {
    startSession(
      await backend.request(authApi.login, { body: { ...credentials, client: 'console' } }),
    );
  }

  return (
    <EntryPage title="Sign in" subtitle="Plan work and read your team’s reports.">
      <SignInForm onSubmit={signIn} />
      <Button
        small
        label="Forgot your password?"
        variant="plain"
        onPress={() => router.push('/console/reset-password')}
      />
      {isSignUpOpen && (
        <>
          <Divider />
          <Button
            label="Create a company"
            variant="secondary"
            onPress={() => router.push('/console/sign-up')}
          />
        </>
      )}
    </EntryPage>
  );
}
