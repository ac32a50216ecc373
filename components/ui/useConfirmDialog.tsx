import { createMessage, type MessageOrText } from '@crewdocket/domain/i18n/message';
import { useCallback, useState } from 'react';

import { useFormatter } from '@/contexts/FormatterContext';
import { useBreakpoint } from '@/hooks/useBreakpoint';

import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Confirmation {
  title: MessageOrText;
  message: MessageOrText;
  confirmLabel: MessageOrText;
  cancelLabel?: MessageOrText;
  destructive?: boolean;
}

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

/** Render `confirmDialog` in the calling component, then `await confirm(...)`. */
export function useConfirmDialog() {
  const { renderMessage } = useFormatter();
  const [pending, setPending] = useState<PendingConfirmation>();
  // On a narrow screen the buttons may wrap, and then each fills its row.
  const buttonStyle = { flexGrow: useBreakpoint() === 'narrow' ? 1 : 0 };

  const confirm = useCallback(
    (confirmation: Confirmation) =>
      new Promise<boolean>((resolve) => setPending({ ...confirmation, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(undefined);
  }

  const confirmDialog = pending && (
    <Dialog
      title={renderMessage(pending.title)}
      onClose={() => closeDialog(false)}
      footer={
        <>
          <Button
            label={renderMessage(pending.cancelLabel ?? createMessage('common.cancel'))}
            variant="secondary"
            style={buttonStyle}
            onPress={() => closeDialog(false)}
          />
          <Button
            label={renderMessage(pending.confirmLabel)}
            variant={pending.destructive ? 'danger' : 'primary'}
            style={buttonStyle}
            onPress={() => closeDialog(true)}
          />
        </>
      }
    >
      <AppText color="muted">{renderMessage(pending.message)}</AppText>
    </Dialog>
  );

  return { confirm, confirmDialog };
}
