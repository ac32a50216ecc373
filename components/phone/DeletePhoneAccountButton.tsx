import { DeleteAccountButton } from '@/components/shared/account/DeleteAccountButton';
import { useFormatter } from '@/contexts/FormatterContext';
import { usePhoneSession } from '@/contexts/phone/PhoneSessionContext';
import { useUnsentWorkText } from '@/hooks/phone/sync';

export function DeletePhoneAccountButton() {
  const { formatMessage } = useFormatter();
  const { eraseAccount } = usePhoneSession();
  const unsentWork = useUnsentWorkText();
  const warning = formatMessage('settings.deleteUnsentWarning', { work: unsentWork });
  return (
    <DeleteAccountButton
      unsentWarning={unsentWork === '' ? undefined : warning}
      onDeleted={eraseAccount}
    />
  );
}
