import { optionalNameSchema } from '@crewdocket/domain/schemas/primitives';
import { z } from 'zod';

import { FormDialog } from '@/components/shared/form/FormDialog';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { useEngine } from '@/contexts/phone/PhoneEngineContext';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { buildSubject, queueTimerStart } from '@/lib/phone/hours/queueTime';

const formSchema = z.object({ note: optionalNameSchema });

export function OtherWorkDialog({ onClose }: { onClose: () => void }) {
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
      title="Other work"
      description="For work with no job. Starting it stops any clock that is running."
      submitLabel="Start the clock"
      form={form}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="note"
        label="What are you doing?"
        placeholder="Workshop"
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}
