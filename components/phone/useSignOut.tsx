import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { usePhoneSession } from '@/contexts/phone/PhoneSessionContext';
import { useRunningEntry } from '@/hooks/phone/hours';
import { useUnsentCounts } from '@/hooks/phone/sync';
import { describeUnsentWork } from '@/lib/phone/outbox/unsentWork';
import { showErrorToast } from '@/lib/toasts';

const CLOCK_WARNING = 'Your clock is still running, and signing out does not stop it.';

function buildConfirmation(unsentWork: string) {
  if (unsentWork === '') {
    return {
      title: 'Sign out?',
      message: 'Reminders stop, and you need a connection to sign in again.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: 'Sign out with unsent work?',
    message: `Not yet sent to the office: ${unsentWork}. Your work stays on this phone, but nothing is sent until you sign in here again.`,
    confirmLabel: 'Sign out anyway',
  };
}

/** Render `signOutDialog` in the calling component. */
export function useSignOut() {
  const session = usePhoneSession();
  const unsentWork = describeUnsentWork(useUnsentCounts());
  const isClockRunning = useRunningEntry() !== undefined;
  const { confirm, confirmDialog } = useConfirmDialog();

  async function confirmAndSignOut(): Promise<void> {
    const prompt = buildConfirmation(unsentWork);
    const message = isClockRunning ? `${CLOCK_WARNING}\n\n${prompt.message}` : prompt.message;
    if (await confirm({ ...prompt, message, destructive: true })) {
      await session.signOut();
    }
  }

  return {
    signOut: () => void confirmAndSignOut().catch(showErrorToast),
    signOutDialog: confirmDialog,
  };
}
