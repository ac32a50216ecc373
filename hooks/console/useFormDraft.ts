import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useAccount } from '@/contexts/AccountContext';
import { pickEditedFields } from '@/lib/console/editedFields';
import {
  clearFormDraft,
  readFormDraft,
  registerMountedForm,
  writeFormDraft,
} from '@/lib/console/formDrafts';

/**
 * Restores unsaved values after Back or a reload, and makes the console confirm before discarding
 * them. `name` identifies the form and its record. Call `clearDraft` after a successful save.
 * Set `storeAllValues` when the values name the version that they are based on.
 */
export function useFormDraft<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  name: string,
  { storeAllValues = false } = {},
) {
  const key = `${useAccount().user.id}.${name}`;
  const { getValues, reset, subscribe } = form;

  useEffect(() => registerMountedForm(key), [key]);

  useEffect(() => {
    const draft = readFormDraft(key);
    if (draft !== null) {
      reset({ ...getValues(), ...(draft as Partial<Input>) }, { keepDefaultValues: true });
    }
    return subscribe({
      formState: { values: true },
      callback: ({ values, defaultValues }) => {
        // Only the edited fields, so that a restored draft cannot undo someone else's later edit.
        const edits = pickEditedFields<FieldValues>(defaultValues, values);
        if (Object.keys(edits).length === 0) {
          clearFormDraft(key);
        } else {
          writeFormDraft(key, storeAllValues ? values : edits);
        }
      },
    });
  }, [key, storeAllValues, getValues, reset, subscribe]);

  return { clearDraft: () => clearFormDraft(key) };
}
