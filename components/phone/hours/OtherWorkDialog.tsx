import { optionalNameSchema } from '@crewdocket/domain/schemas/primitives';
import { z } from 'zod';

import { FormDialog } from '@/components/shared/form/FormDialog';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { useFormatter } from '@/contexts/FormatterContext';
import { useEngine } from '@/contexts/phone/PhoneEngineContext';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { buildSubject, queueTimerStart } from '@/lib/phone/hours/queueTime';

const formSchema = z.object({ note: optionalNameSchema });

export function OtherWorkDialog({ onClose }: { onClose: () => void }) {
  const { formatMessage } = useFormatter();
  const engine = useEngine();
  const form = useValidatedForm({
    schema: formSchema,
    defaultValues: { note: '' },
    async onSubmit({ note }) {
      await queueTimerStart(engine, buildSubject('other', undefined, note));
      onClose();
    },
  });

  return (
    <FormDialog
      title={formatMessage('status.otherTime')}
      description={formatMessage('hours.otherWorkHelp')}
      submitLabel={formatMessage('hours.startClock')}
      form={form}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="note"
        label={formatMessage('hours.otherWorkNote')}
        placeholder={formatMessage('hours.otherWorkExample')}
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}
