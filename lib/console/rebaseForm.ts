import { createApiError, getErrorMessage, type ApiError } from '@crewdocket/domain/errors';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { pickEditedFields, rebaseEdits } from './editedFields';

/** How a form combines its edits with someone else's. A conflict quotes what saving would replace. */
export interface MergeOptions<Values> {
  /** The labels of text fields by name. */
  textFieldLabels?: Record<string, string>;
  /** Other values as text, by label. */
  quoteValues?: (values: Values) => Record<string, string>;
  /** Replaces `rebaseEdits`, for fields whose parts merge separately. */
  mergeValues?: (base: Values, edited: Values, latest: Values) => Values;
}

interface RebaseOptions<Values> extends MergeOptions<Values> {
  baseValues: Values;
  latestValues: Values;
  /** The first sentence of the message. */
  reason?: string;
}

const REBASE_ADVICE =
  'The form now shows their version with your changes on top. Check it and save again.';

function describeConflict<Values extends FieldValues>(
  typedValues: Values,
  options: RebaseOptions<Values>,
): string {
  const { textFieldLabels = {}, quoteValues, reason = getErrorMessage('stale_revision') } = options;

  function quoteAll(values: Values): Record<string, string> {
    const texts = Object.entries(textFieldLabels).map(
      ([name, label]) => [label, String(values[name] ?? '')] as const,
    );
    return { ...Object.fromEntries(texts), ...quoteValues?.(values) };
  }

  const baseTexts = quoteAll(options.baseValues);
  const ownEdits = pickEditedFields(baseTexts, quoteAll(typedValues));
  const replacements = Object.entries(pickEditedFields(baseTexts, quoteAll(options.latestValues)))
    .filter(([label, text]) => label in ownEdits && text !== '' && ownEdits[label] !== text)
    .map(([label, text]) => `Your text would replace theirs in ${label}: “${text}”.`);
  return [reason, REBASE_ADVICE, ...replacements].join(' ');
}

/** Reapplies the edits in `form` to `latestValues`, and returns the error that explains this. */
export function rebaseForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  options: RebaseOptions<Values>,
): ApiError {
  const { baseValues, latestValues, mergeValues = rebaseEdits<Values> } = options;
  const typedValues = form.getValues();
  const message = describeConflict(typedValues, options);
  form.reset(latestValues);
  form.reset(mergeValues(baseValues, typedValues, latestValues), { keepDefaultValues: true });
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
