import { DeleteAccountButton } from '@/components/shared/account/DeleteAccountButton';
import { usePhoneSession } from '@/contexts/phone/PhoneSessionContext';
import { useUnsentCounts } from '@/hooks/phone/sync';
import { describeUnsentWork } from '@/lib/phone/outbox/unsentWork';

export function DeletePhoneAccountButton() {
  const { eraseAccount } = usePhoneSession();
  const unsentWork = describeUnsentWork(useUnsentCounts());
  const warning = `Not yet sent to the office: ${unsentWork}. This work will be lost.`;
  return (
    <DeleteAccountButton
      unsentWarning={unsentWork === '' ? undefined : warning}
      onDeleted={eraseAccount}
    />
  );
}
