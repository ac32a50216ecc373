import { mergeTemplateFields } from '@crewdocket/domain/rules/templateMerge';
import type {
  ReportTemplate,
  TemplateField,
  TemplateInput,
} from '@crewdocket/domain/schemas/template';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import {
  buildFormValues,
  hasChanges,
  normalizeField,
  templateFormSchema,
  toEditableField,
  type EditableField,
  type TemplateFormValues,
} from '@/lib/console/templateForm';
import { dismissToast, showToast } from '@/lib/toasts';

import { useValidatedForm } from '../useValidatedForm';
import { useCreateTemplate } from './templates';
import { useFormDraft } from './useFormDraft';

export type TemplateControl = Control<TemplateFormValues, unknown, TemplateInput>;

export function useTemplateEditor(namedTemplateId: string, latest: ReportTemplate) {
  const createTemplate = useCreateTemplate();
  const { form, control, submit, isSubmitting, formError } = useValidatedForm<
    TemplateFormValues,
    TemplateInput
  >({
    schema: templateFormSchema,
    defaultValues: buildFormValues(latest),
    onSubmit: saveVersion,
  });
  const { clearDraft } = useFormDraft(form, `template.${namedTemplateId}`);
  const { reset, getValues } = form;
  const baseVersion = useWatch({ control, name: 'base.version' });
  const isEdited = useWatch({ control, compute: hasChanges });
  const isOutdated = latest.version > baseVersion;

  useEffect(() => {
    if (isOutdated && !hasChanges(getValues())) {
      reset(buildFormValues(latest));
    }
  }, [isOutdated, latest, getValues, reset]);

  function startEdit(base: ReportTemplate, fields: EditableField[]): void {
    reset(buildFormValues(base));
    reset({ ...buildFormValues(base), fields }, { keepDefaultValues: true });
  }

  async function saveVersion(body: TemplateInput): Promise<void> {
    const sentFields = structuredClone(getValues('fields'));
    const template = await createTemplate.mutateAsync({ body: { ...body, namedTemplateId } });
    // What was typed during the request stays, as an edit of the saved version.
    if (isEqual(getValues('fields'), sentFields)) {
      reset(buildFormValues(template));
      clearDraft();
    } else {
      startEdit(template, getValues('fields'));
    }
    showToast(`Version ${template.version} saved. New reports use it from now on.`);
  }

  /** Makes `fields` an unsaved edit of the latest version. */
  function replaceFields(fields: TemplateField[]): void {
    // A pending Undo of a removal would insert its field a second time.
    dismissToast();
    startEdit(latest, fields.map(toEditableField));
  }

  function mergeWithLatest(): void {
    const { base, fields } = getValues();
    const local = fields.map(normalizeField);
    replaceFields(mergeTemplateFields({ base: base.fields, local, remote: latest.fields }));
    showToast('Changes combined. Check the fields, then save.');
  }

  /** Names the first faulty field too, because it may be scrolled out of view. */
  function describeListError(): string | undefined {
    const listError = form.formState.errors.fields;
    const faultyField = listError && getValues('fields').find((_field, index) => listError[index]);
    const fieldMessage = faultyField?.label
      ? `Check “${faultyField.label}”, then save again.`
      : undefined;
    return listError?.root?.message ?? listError?.message ?? fieldMessage;
  }

  return {
    control,
    baseVersion,
    isEdited,
    isSubmitting,
    // During a save, the newer version may be the one being saved.
    hasConflict: isOutdated && !isSubmitting,
    error: formError ?? describeListError(),
    submit,
    replaceFields,
    mergeWithLatest,
  };
}
