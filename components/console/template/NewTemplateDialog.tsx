import { templatesApi } from '@crewdocket/domain/api/templates';
import { LIMITS } from '@crewdocket/domain/limits';
import { DEFAULT_TEMPLATE_FIELDS } from '@crewdocket/domain/rules/defaultTemplate';
import {
  namedTemplateDetailsSchema,
  type NamedTemplate,
} from '@crewdocket/domain/schemas/namedTemplate';
import type { StarterTemplate } from '@crewdocket/domain/starterTemplates/fields';
import { STARTER_DISCLAIMER, STARTER_TEMPLATES } from '@crewdocket/domain/starterTemplates/library';
import { useState } from 'react';

import { FormDialog } from '@/components/shared/form/FormDialog';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { ToggleBase } from '@/components/ui/ToggleBase';
import { useApi } from '@/contexts/ApiContext';
import { useCreateNamedTemplate } from '@/hooks/console/templates';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { generateId } from '@/lib/console/generateId';
import { showToast } from '@/lib/toasts';

const SIMPLE_REPORT: StarterTemplate = {
  name: 'Simple report',
  description: 'Work done, photos and a signature, to build on',
  durationMinutes: null,
  fields: DEFAULT_TEMPLATE_FIELDS,
};

const nameSchema = namedTemplateDetailsSchema.pick({ name: true });

interface StarterListProps {
  value: StarterTemplate;
  onChange: (starter: StarterTemplate) => void;
}

function StarterList({ value, onChange }: StarterListProps) {
  const styles = useStyles();
  return (
    <Field label="Start from" hint={STARTER_DISCLAIMER}>
      <Column role="radiogroup" aria-label="Start from" gap={6}>
        {[SIMPLE_REPORT, ...STARTER_TEMPLATES].map((starter) => (
          <ToggleBase
            key={starter.name}
            role="radio"
            checked={starter === value}
            style={[styles.starter, starter === value && styles.selected]}
            onPress={() => onChange(starter)}
          >
            <AppText weight="semibold">{starter.name}</AppText>
            <AppText variant="label" color="muted">
              {starter.description}
            </AppText>
          </ToggleBase>
        ))}
      </Column>
    </Field>
  );
}

interface NewTemplateDialogProps {
  openTemplate: NamedTemplate;
  /** Copies the saved fields of `openTemplate` instead of offering the examples. */
  isCopy: boolean;
  onCreated: (id: string) => Promise<void>;
  onClose: () => void;
}

export function NewTemplateDialog({
  openTemplate,
  isCopy,
  onCreated,
  onClose,
}: NewTemplateDialogProps) {
  const api = useApi();
  const createTemplate = useCreateNamedTemplate();
  const [id] = useState(generateId);
  const [starter, setStarter] = useState(SIMPLE_REPORT);
  const validatedForm = useValidatedForm({
    schema: nameSchema,
    defaultValues: { name: isCopy ? `Copy of ${openTemplate.name}` : starter.name },
    onSubmit: saveTemplate,
  });
  const { form, control } = validatedForm;

  async function fetchCopy() {
    const { fields } = await api.request(templatesApi.get, {
      params: { id: openTemplate.currentVersionId },
    });
    return { fields, durationMinutes: openTemplate.durationMinutes };
  }

  async function saveTemplate({ name }: { name: string }): Promise<void> {
    const { fields, durationMinutes } = isCopy ? await fetchCopy() : starter;
    await createTemplate.mutateAsync({ body: { id, name, fields, durationMinutes } });
    showToast('Template created');
    await onCreated(id);
    onClose();
  }

  function chooseStarter(chosen: StarterTemplate): void {
    if (form.getValues('name') === starter.name) {
      form.setValue('name', chosen.name, { shouldValidate: true });
    }
    setStarter(chosen);
  }

  return (
    <FormDialog
      title={isCopy ? 'Duplicate template' : 'New template'}
      submitLabel="Create template"
      form={validatedForm}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label="Name" maxLength={LIMITS.nameLength} />
      {!isCopy && <StarterList value={starter} onChange={chooseStarter} />}
    </FormDialog>
  );
}

const useStyles = createStyles(({ colors, control, tones }) => ({
  starter: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: control.radius,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.link, backgroundColor: tones.info.tint },
}));
