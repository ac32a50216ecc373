import { useRouter, type Href } from 'expo-router';
import { createContext, useCallback, useEffect, type ReactNode } from 'react';

import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import { discardMountedForms, hasUnsavedForm } from '@/lib/console/formDrafts';

/** Runs `leave` at once, or after the user agrees to discard the unsaved forms on screen. */
type GuardLeave = (leave: () => void) => void;

const LeaveGuardContext = createContext<GuardLeave | undefined>(undefined);

const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you typed here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

function warnBeforeUnload(event: BeforeUnloadEvent): void {
  if (hasUnsavedForm()) {
    event.preventDefault();
  }
}

export function LeaveGuardProvider({ children }: { children: ReactNode }) {
  const { confirm, confirmDialog } = useConfirmDialog();

  useEffect(() => {
    window.addEventListener('beforeunload', warnBeforeUnload);
    return () => window.removeEventListener('beforeunload', warnBeforeUnload);
  }, []);

  const guardLeave = useCallback<GuardLeave>(
    (leave) => {
      if (!hasUnsavedForm()) {
        leave();
        return;
      }
      void confirm(DISCARD_CONFIRMATION).then((isConfirmed) => {
        if (isConfirmed) {
          discardMountedForms();
          leave();
        }
      });
    },
    [confirm],
  );

  return (
    <LeaveGuardContext value={guardLeave}>
      {children}
      {confirmDialog}
    </LeaveGuardContext>
  );
}

export function useLeaveGuard(): GuardLeave {
  return useRequiredContext(LeaveGuardContext, 'LeaveGuardContext');
}

/** Navigates to another page, once any unsaved form may be discarded. */
export function useOpenPage(): (href: Href) => void {
  const router = useRouter();
  const guardLeave = useLeaveGuard();
  return (href) => guardLeave(() => router.push(href));
}
