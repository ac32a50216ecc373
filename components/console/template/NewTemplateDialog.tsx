import { templatesApi } from '@crewdocket/domain/api/templates';
import { LIMITS } from '@crewdocket/domain/limits';
import {
  namedTemplateDetailsSchema,
  type NamedTemplate,
  type StarterTemplate,
} from '@crewdocket/domain/schemas/namedTemplate';
import { useEffect, useState } from 'react';

import { FormDialog } from '@/components/shared/form/FormDialog';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { ToggleBase } from '@/components/ui/ToggleBase';
import { useApi } from '@/contexts/ApiContext';
import { useCreateNamedTemplate, useStarterTemplates } from '@/hooks/console/templates';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { generateId } from '@/lib/console/generateId';
import { showToast } from '@/lib/toasts';

const STARTER_DISCLAIMER =
  'The examples are not legal certificates. Check their questions and ranges against the rules of your trade.';

const nameSchema = namedTemplateDetailsSchema.pick({ name: true });

interface StarterListProps {
  starters: StarterTemplate[];
  selectedIndex: number;
  onChange: (index: number) => void;
}

function StarterList({ starters, selectedIndex, onChange }: StarterListProps) {
  const styles = useStyles();
  return (
    <Field label="Start from" hint={STARTER_DISCLAIMER}>
      <Column role="radiogroup" aria-label="Start from" gap={6}>
        {starters.map((starter, index) => (
          <ToggleBase
            key={starter.title}
            role="radio"
            checked={index === selectedIndex}
            style={[styles.starter, index === selectedIndex && styles.selected]}
            onPress={() => onChange(index)}
          >
            <AppText weight="semibold">{starter.title}</AppText>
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
  const starters = useStarterTemplates();
  const [starterIndex, setStarterIndex] = useState(0);
  const starter = isCopy ? undefined : starters.data?.items[starterIndex];
  const validatedForm = useValidatedForm({
    schema: nameSchema,
    defaultValues: { name: isCopy ? `Copy of ${openTemplate.name}` : '' },
    onSubmit: saveTemplate,
  });
  const { form, control } = validatedForm;

  const { isDirty: isNameTyped } = form.formState;

  useEffect(() => {
    if (starter !== undefined && !isNameTyped) {
      form.reset({ name: starter.name });
    }
  }, [form, starter, isNameTyped]);

  async function fetchCopy() {
    const { fields } = await api.request(templatesApi.get, {
      params: { id: openTemplate.currentVersionId },
    });
    return { fields, durationMinutes: openTemplate.durationMinutes };
  }

  async function saveTemplate({ name }: { name: string }): Promise<void> {
    const content = isCopy ? await fetchCopy() : starter;
    if (content === undefined) {
      throw new Error('The starter templates are not loaded');
    }
    const { fields, durationMinutes } = content;
    await createTemplate.mutateAsync({ body: { id, name, fields, durationMinutes } });
    showToast('Template created');
    await onCreated(id);
    onClose();
  }

  return (
    <FormDialog
      title={isCopy ? 'Duplicate template' : 'New template'}
      submitLabel="Create template"
      form={validatedForm}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label="Name" maxLength={LIMITS.nameLength} />
      {!isCopy && (
        <QueryView query={starters}>
          {({ items }) => (
            <StarterList starters={items} selectedIndex={starterIndex} onChange={setStarterIndex} />
          )}
        </QueryView>
      )}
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
