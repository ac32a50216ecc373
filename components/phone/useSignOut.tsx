import type { Translator } from '@crewdocket/domain/i18n/translator';

import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useFormatter } from '@/contexts/FormatterContext';
import { usePhoneSession } from '@/contexts/phone/PhoneSessionContext';
import { useRunningEntry } from '@/hooks/phone/hours';
import { useUnsentWorkText } from '@/hooks/phone/sync';
import { showErrorToast } from '@/lib/toasts';

function buildConfirmation(unsentWork: string, { formatMessage }: Translator) {
  if (unsentWork === '') {
    return {
      title: formatMessage('settings.signOutTitle'),
      message: formatMessage('settings.signOutHelp'),
      confirmLabel: formatMessage('account.signOut'),
    };
  }
  return {
    title: formatMessage('settings.signOutUnsentTitle'),
    message: formatMessage('settings.signOutUnsentHelp', { work: unsentWork }),
    confirmLabel: formatMessage('settings.signOutAnyway'),
  };
}

/** Render `signOutDialog` in the calling component. */
export function useSignOut() {
  const formatter = useFormatter();
  const session = usePhoneSession();
  const unsentWork = useUnsentWorkText();
  const isClockRunning = useRunningEntry() !== undefined;
  const { confirm, confirmDialog } = useConfirmDialog();

  async function confirmAndSignOut(): Promise<void> {
    const prompt = buildConfirmation(unsentWork, formatter);
    const clockWarning = formatter.formatMessage('settings.signOutClockWarning');
    const message = isClockRunning ? `${clockWarning}\n\n${prompt.message}` : prompt.message;
    if (await confirm({ ...prompt, message, destructive: true })) {
      await session.signOut();
    }
  }

  return {
    signOut: () => void confirmAndSignOut().catch(showErrorToast),
    signOutDialog: confirmDialog,
  };
}
