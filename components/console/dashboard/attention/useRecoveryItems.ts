import { useDismissRecoveryNotice, useRecoveryNotice } from '@/hooks/console/recovery';
import { describeRecovery } from '@/lib/console/dashboard/recoveryText';
import { showErrorToast } from '@/lib/toasts';

import type { AttentionItem } from './AttentionRow';

const SHOW_ACTION = {
  label: 'Show reports',
  href: '/console/reports?recovered=true',
} as const;

export function useRecoveryItems(): AttentionItem[] {
  const notice = useRecoveryNotice();
  const dismissal = useDismissRecoveryNotice();
  if (notice === null) {
    return [];
  }

  const dismissAction = {
    label: 'Dismiss',
    onPress: () => dismissal.mutate({}, { onError: showErrorToast }),
  };
  return [
    {
      id: 'recovery',
      icon: 'rotate-ccw',
      tone: 'danger',
      subject: 'The server was restored from a backup.',
      detail: describeRecovery(notice),
      actions: notice.reportCount > 0 ? [SHOW_ACTION, dismissAction] : [dismissAction],
    },
  ];
}
