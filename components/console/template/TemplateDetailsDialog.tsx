import { LIMITS } from '@crewdocket/domain/limits';
import {
  namedTemplateDetailsSchema,
  type NamedTemplate,
} from '@crewdocket/domain/schemas/namedTemplate';
import { pickBy } from 'es-toolkit/object/pickBy';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { FormDialog } from '@/components/shared/form/FormDialog';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { Banner } from '@/components/ui/Banner';
import { Field } from '@/components/ui/Field';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { useUpdateNamedTemplate } from '@/hooks/console/templates';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/lib/toasts';

const USE_OPTIONS = [
  { value: 'offered', label: 'Offered when booking' },
  { value: 'default', label: 'The default, also for booked work that names no template' },
  { value: 'archived', label: 'Archived: booked work and reports keep it' },
] as const;

const formSchema = z
  .object({
    name: namedTemplateDetailsSchema.shape.name,
    durationMinutes: z
      .string()
      .transform((text): number | null | undefined => (text.trim() === '' ? null : Number(text)))
      .pipe(namedTemplateDetailsSchema.shape.durationMinutes),
    use: z.enum(['offered', 'default', 'archived']),
  })
  .transform(({ use, ...details }) => ({
    ...details,
    archived: use === 'archived',
    ...(use === 'default' && { isDefault: true as const }),
  }));

interface TemplateDetailsDialogProps {
  template: NamedTemplate;
  onClose: () => void;
}

export function TemplateDetailsDialog({ template, onClose }: TemplateDetailsDialogProps) {
  const updateTemplate = useUpdateNamedTemplate();
  const [base] = useState(template);
  const validatedForm = useValidatedForm({
    schema: formSchema,
    defaultValues: {
      name: base.name,
      durationMinutes: String(base.durationMinutes ?? ''),
      use: base.archived ? 'archived' : 'offered',
    },
    onSubmit: saveDetails,
  });
  const { control } = validatedForm;
  const { field: use } = useController({ control, name: 'use' });

  /** Sends only what was edited, so that a colleague's change to the rest stays. */
  async function saveDetails(details: z.output<typeof formSchema>): Promise<void> {
    const edits = pickBy(details, (value, name) => value !== base[name]);
    await updateTemplate.mutateAsync({
      params: { id: template.id },
      body: { ...edits, revision: template.revision },
    });
    showToast(edits.archived ? 'Template archived' : 'Template details saved');
    onClose();
  }

  return (
    <FormDialog title="Template details" submitLabel="Save" form={validatedForm} onClose={onClose}>
      <FormTextField control={control} name="name" label="Name" maxLength={LIMITS.nameLength} />
      <FormTextField
        control={control}
        name="durationMinutes"
        label="Usual length in minutes"
        hint="Picking this template in an appointment’s title sets its length."
        inputMode="numeric"
      />
      {base.isDefault ? (
        <Banner tone="info">
          This is the default, for appointments that name no template. To archive it, make another
          one the default first.
        </Banner>
      ) : (
        <Field label="Use">
          <RadioGroup label="Use" options={USE_OPTIONS} value={use.value} onChange={use.onChange} />
        </Field>
      )}
    </FormDialog>
  );
}
