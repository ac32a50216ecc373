import { createApiError, getErrorMessage, type ApiError } from '@crewdocket/domain/errors';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { pickEditedFields, rebaseEdits } from './editedFields';

interface RebaseOptions<Values> {
  baseValues: Values;
  latestValues: Values;
  /** The labels of text fields by name. The message quotes the text that saving would replace. */
  textFieldLabels: Record<string, string>;
}

const REBASE_ADVICE =
  'The form now shows their version with your changes on top. Check it and save again.';

function describeConflict(
  typedValues: FieldValues,
  { baseValues, latestValues, textFieldLabels }: RebaseOptions<FieldValues>,
): string {
  const ownEdits = pickEditedFields(baseValues, typedValues);
  const otherEdits = pickEditedFields(baseValues, latestValues);
  const replacements = Object.entries(textFieldLabels)
    .filter(([name]) => name in ownEdits && otherEdits[name] && ownEdits[name] !== otherEdits[name])
    .map(([name, label]) => `Your text would replace theirs in ${label}: “${otherEdits[name]}”.`);
  return [getErrorMessage('stale_revision'), REBASE_ADVICE, ...replacements].join(' ');
}

/** Reapplies the edits in `form` to `latestValues`, and returns the error that explains this. */
export function rebaseForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  options: RebaseOptions<Values>,
): ApiError {
  const { baseValues, latestValues } = options;
  const typedValues = form.getValues();
  const message = describeConflict(typedValues, options);
  form.reset(latestValues);
  form.reset(rebaseEdits(baseValues, typedValues, latestValues), { keepDefaultValues: true });
  return createApiError('stale_revision', { message });
}

/** Rebases `form` and throws if it started from other values, as a restored draft may have. */
export function assertFormIsCurrent<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  options: Omit<RebaseOptions<Values>, 'baseValues'>,
): void {
  const baseValues = form.formState.defaultValues as Values;
  if (!isEqual(baseValues, options.latestValues)) {
    throw rebaseForm(form, { ...options, baseValues });
  }
}
