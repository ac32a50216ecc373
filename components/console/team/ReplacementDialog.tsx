import { devicesApi } from '@crewdocket/domain/api/devices';
import { DELIVERY_PERIOD_DAYS } from '@crewdocket/domain/rules/deviceAccess';
import type { Device } from '@crewdocket/domain/schemas/device';
import { useController } from 'react-hook-form';

import { FormDialog } from '@/components/shared/form/FormDialog';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { useFormatter } from '@/contexts/FormatterContext';
import { useApproveAsReplacement } from '@/hooks/console/team';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { describeDevice, type TeamDevice } from '@/lib/console/team/team';
import { showToast } from '@/lib/toasts';

const SEND_ONLY_TEXT = `For ${DELIVERY_PERIOD_DAYS} days the old phone can still send its submitted reports and hours, and read nothing. If it was stolen, remove it afterwards.`;
const LOCKED_OUT_TEXT =
  'The old phone is locked out and stays so. Reports and hours that it has not sent will not reach the office.';

interface ReplacementDialogProps {
  device: TeamDevice;
  candidates: Device[];
  onClose: () => void;
}

export function ReplacementDialog({ device, candidates, onClose }: ReplacementDialogProps) {
  const { formatInstant } = useFormatter();
  const approveAsReplacement = useApproveAsReplacement();
  const form = useValidatedForm({
    schema: devicesApi.approveAsReplacement.body,
    defaultValues: { replacedDeviceId: candidates[0]?.id },
    async onSubmit(body) {
      await approveAsReplacement.mutateAsync({ params: { id: device.id }, body });
      showToast('Device approved as a replacement');
      onClose();
    },
  });
  const { field } = useController({ control: form.control, name: 'replacedDeviceId' });
  const isLockedOut = candidates.some(
    ({ id, status }) => id === field.value && status !== 'active',
  );
  const options = candidates.map(({ id, name, lastSeenAt }) => ({
    value: id,
    label: `${name}, last seen ${formatInstant(lastSeenAt, 'dateTime')}`,
  }));

  return (
    <FormDialog
      title="Approve as replacement"
      description={`${describeDevice(device)} takes over the licence of the phone below, so there is nothing to pay. ${isLockedOut ? LOCKED_OUT_TEXT : SEND_ONLY_TEXT}`}
      submitLabel="Replace phone"
      form={form}
      onClose={onClose}
    >
      <RadioGroup
        label="Phone to replace"
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FormDialog>
  );
}
