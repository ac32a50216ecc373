import { createApiError, getErrorMessage, hasErrorCode } from '@crewdocket/domain/errors';
import { useRef, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { pickEditedFields, rebaseEdits } from '@/lib/console/editedFields';
import { generateId } from '@/lib/console/generateId';

import { useValidatedForm } from '../useValidatedForm';
import { useFormDraft } from './useFormDraft';

interface RevisedRecord {
  id: string;
  revision: number;
}

interface RecordFormOptions<Values, Fields, Saved> {
  /** Identifies the form's draft, together with the id of `record`. */
  name: string;
  schema: z.ZodType<Fields, Values>;
  /** Undefined for a new record, whose form starts from `newValues`. */
  record: Saved | undefined;
  newValues: NoInfer<Values>;
  toFormValues: (record: NoInfer<Saved>) => NoInfer<Values>;
  /** The labels of text fields by name. A conflict quotes the text that saving would replace. */
  textFieldLabels: Record<string, string>;
  fetchRecord: (id: string) => Promise<NoInfer<Saved>>;
  createRecord: (body: NoInfer<Fields> & { id: string }) => Promise<NoInfer<Saved>>;
  updateRecord: (
    id: string,
    body: Partial<NoInfer<Fields>> & { revision: number },
  ) => Promise<NoInfer<Saved>>;
  onSaved: (record: NoInfer<Saved>) => void;
}

function describeConflict(
  ownEdits: FieldValues,
  otherEdits: FieldValues,
  textFieldLabels: Record<string, string>,
): string {
  const replacements = Object.entries(textFieldLabels)
    .filter(([name]) => name in ownEdits && otherEdits[name] && ownEdits[name] !== otherEdits[name])
    .map(([name, label]) => `Your text would replace theirs in ${label}: “${otherEdits[name]}”.`);
  const advice =
    'The form now shows their version with your changes on top. Check it and save again.';
  return [getErrorMessage('stale_revision'), advice, ...replacements].join(' ');
}

/**
 * A form that creates or edits a record with a revision. It keeps a draft, sends only the edited
 * fields, and after a conflict reapplies the typed values to the newer version of the record.
 */
export function useRecordForm<
  Values extends FieldValues,
  Fields extends FieldValues,
  Saved extends RevisedRecord,
>(options: RecordFormOptions<Values, Fields, Saved>) {
  const { name, schema, record, newValues, toFormValues, textFieldLabels } = options;
  // Fixed when the form opens, which makes a retried create idempotent.
  const [newId] = useState(generateId);
  // The version that the edits apply to. A refetch of `record` must not replace it unnoticed.
  const baseRef = useRef(record);
  const hasAttemptedCreateRef = useRef(false);

  const validatedForm = useValidatedForm({
    schema,
    defaultValues: (record ? toFormValues(record) : newValues) as DefaultValues<Values>,
    onSubmit: saveRecord,
  });
  const { form } = validatedForm;
  const { clearDraft } = useFormDraft(form, `${name}.${record?.id ?? 'new'}`);

  /** Moves the form from `base` to `latest`, and returns the message that explains the result. */
  function rebaseForm(base: Saved, latest: Saved): string {
    const baseValues = toFormValues(base);
    const latestValues = toFormValues(latest);
    const typedValues = form.getValues();
    const ownEdits = pickEditedFields(baseValues, typedValues);
    baseRef.current = latest;
    form.reset(latestValues);
    form.reset(rebaseEdits(baseValues, typedValues, latestValues), { keepDefaultValues: true });
    return describeConflict(ownEdits, pickEditedFields(baseValues, latestValues), textFieldLabels);
  }

  async function saveEdits(base: Saved, fields: Fields): Promise<Saved> {
    const edits = pickEditedFields(schema.safeParse(toFormValues(base)).data, fields);
    if (Object.keys(edits).length === 0) {
      return base;
    }
    try {
      return await options.updateRecord(base.id, { ...edits, revision: base.revision });
    } catch (error) {
      if (!hasErrorCode(error, 'stale_revision')) {
        throw error;
      }
      const message = rebaseForm(base, await options.fetchRecord(base.id));
      throw createApiError('stale_revision', { message });
    }
  }

  async function saveNewRecord(fields: Fields): Promise<Saved> {
    const isRetry = hasAttemptedCreateRef.current;
    hasAttemptedCreateRef.current = true;
    const created = await options.createRecord({ ...fields, id: newId });
    baseRef.current = created;
    // If an earlier attempt arrived, `created` lacks whatever was typed after it.
    return isRetry ? saveEdits(created, fields) : created;
  }

  async function saveRecord(fields: Fields): Promise<void> {
    const base = baseRef.current;
    const saved = await (base === undefined ? saveNewRecord(fields) : saveEdits(base, fields));
    clearDraft();
    options.onSaved(saved);
  }

  return validatedForm;
}
