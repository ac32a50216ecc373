import { hasErrorCode } from '@crewdocket/domain/errors';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useStore } from 'zustand';

import { pickEditedFields } from '@/lib/console/editedFields';
import { generateId } from '@/lib/console/generateId';
import { isOwnUpdate, ownRevisionStore } from '@/lib/console/ownRevisions';
import { assertFormIsCurrent, rebaseForm, type MergeOptions } from '@/lib/console/rebaseForm';

import { useValidatedForm } from '../useValidatedForm';
import { useFormDraft } from './useFormDraft';

interface RevisedRecord {
  id: string;
  revision: number;
}

interface NewRecord<Values, Fields, Saved> {
  initialValues: Values;
  createRecord: (body: Fields & { id: string }) => Promise<Saved>;
}

interface RecordFormOptions<Values, Fields, Saved> extends MergeOptions<NoInfer<Values>> {
  /** Identifies the form's draft, together with the id of the edited record. */
  name: string;
  /** The types are inferred from one method, because the whole of a piped schema can give `any`. */
  schema: NoInfer<z.ZodType<Fields, Values>> & { decode: (values: Values) => Fields };
  /** The record to edit, or the means to create one. */
  source: NoInfer<Saved> | NewRecord<NoInfer<Values>, NoInfer<Fields>, NoInfer<Saved>>;
  toFormValues: (record: NoInfer<Saved>) => NoInfer<Values>;
  /** Runs before every save, to store what the record will refer to. */
  prepareSave?: (fields: NoInfer<Fields>, values: NoInfer<Values>) => Promise<void>;
  /** Adds to `edits` the unchanged `fields` that must be sent with them. */
  completeEdits?: NoInfer<(edits: Partial<Fields>, fields: Fields) => Partial<Fields>>;
  fetchRecord: (id: string) => Promise<Saved>;
  /** `base` is the version that was edited. Resolving with undefined leaves the form unsaved. */
  updateRecord: (
    id: string,
    body: Partial<NoInfer<Fields>> & { revision: number },
    base: NoInfer<Saved>,
  ) => Promise<NoInfer<Saved> | undefined>;
  onSaved: (record: NoInfer<Saved>) => void;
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
  const { name, schema, source, toFormValues } = options;
  const isSaved = (candidate: typeof source): candidate is Saved => 'revision' in candidate;
  // The version that the edits apply to. A refetch of `source` must not replace it unnoticed.
  const baseRef = useRef(source);
  // Reusing the id of an earlier attempt makes a retried create idempotent.
  const attemptedIdRef = useRef<string>(undefined);

  const initialValues = isSaved(source) ? toFormValues(source) : source.initialValues;
  const validatedForm = useValidatedForm({
    schema,
    defaultValues: initialValues as DefaultValues<Values>,
    onSubmit: saveRecord,
  });
  const { form } = validatedForm;
  const draft = useFormDraft(form, `${name}.${isSaved(source) ? source.id : 'new'}`);

  const ownRevisions = useStore(ownRevisionStore).revisions;

  function adoptVersion(base: Saved, latest: Saved, reason?: string): Error {
    baseRef.current = latest;
    return rebaseForm(form, {
      ...options,
      reason,
      baseValues: toFormValues(base),
      latestValues: toFormValues(latest),
    });
  }

  const adoptOwnUpdate = useEffectEvent(() => {
    const base = baseRef.current;
    if (isSaved(source) && isSaved(base) && isOwnUpdate(base, source, ownRevisions)) {
      adoptVersion(base, source);
    }
  });
  useEffect(() => adoptOwnUpdate(), [source, ownRevisions]);

  async function saveEdits(base: Saved, fields: Fields): Promise<Saved | undefined> {
    const baseValues = toFormValues(base);
    const edits = pickEditedFields(schema.safeParse(baseValues).data, fields);
    if (Object.keys(edits).length === 0) {
      return base;
    }
    try {
      const body = options.completeEdits?.(edits, fields) ?? edits;
      return await options.updateRecord(base.id, { ...body, revision: base.revision }, base);
    } catch (error) {
      if (!hasErrorCode(error, 'stale_revision')) {
        throw error;
      }
      throw adoptVersion(base, await options.fetchRecord(base.id), error.message);
    }
  }

  async function saveNewRecord(
    { createRecord }: NewRecord<Values, Fields, Saved>,
    fields: Fields,
  ): Promise<Saved | undefined> {
    const attemptedId = attemptedIdRef.current ?? draft.readAttemptedId();
    const id = attemptedId ?? generateId();
    attemptedIdRef.current = id;
    draft.storeAttemptedId(id);

    const created = await createRecord({ ...fields, id });
    baseRef.current = created;
    // If an earlier attempt arrived, `created` lacks whatever was typed after it.
    return attemptedId === undefined ? created : saveEdits(created, fields);
  }

  async function saveRecord(fields: Fields): Promise<void> {
    const base = baseRef.current;
    if (isSaved(source) && isSaved(base)) {
      assertFormIsCurrent(form, { ...options, latestValues: toFormValues(base) });
    }
    await options.prepareSave?.(fields, form.getValues());
    const saved = await (isSaved(base) ? saveEdits(base, fields) : saveNewRecord(base, fields));
    if (saved !== undefined) {
      draft.clearDraft();
      options.onSaved(saved);
    }
  }

  return validatedForm;
}
