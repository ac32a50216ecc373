import { isCorrectable } from '@crewdocket/domain/rules/corrections';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { sortBy } from 'es-toolkit/array/sortBy';

/** These bound the dialog's height, which keeps its buttons away from the Submit button. */
const MAX_NAMED_FIELD_COUNT = 5;
const MAX_LABEL_LENGTH = 30;

export const SIGNED_EDIT_PROMPT = {
  title: 'Change a signed answer?',
  message:
    'The signature covers this answer. It will be cleared, and the report must be signed again.',
  confirmLabel: 'Clear signature',
  cancelLabel: 'Keep as signed',
  destructive: true,
};

function getShortName({ kind, label }: TemplateField): string {
  if (label.length <= MAX_LABEL_LENGTH) {
    return label;
  }
  // A signature's long label is a statement, whose beginning names nothing.
  return kind === 'signature' ? 'Signature' : `${[...label].slice(0, MAX_LABEL_LENGTH).join('')}…`;
}

function describeEmptyFields(emptyFields: TemplateField[]): string {
  // A missing signature or photo is named first, because the office cannot add one later.
  const names = sortBy(emptyFields, [isCorrectable])
    .slice(0, MAX_NAMED_FIELD_COUNT)
    .map(getShortName)
    .join(' · ');
  const otherCount = emptyFields.length - MAX_NAMED_FIELD_COUNT;
  return otherCount > 0 ? `Still empty: ${names}, and ${otherCount} more` : `Still empty: ${names}`;
}

export function buildSubmitPrompt(emptyFields: TemplateField[]) {
  const status =
    emptyFields.length === 0 ? 'Everything is filled in.' : describeEmptyFields(emptyFields);
  return {
    title: 'Send this report?',
    message: `${status}\n\nYou cannot change it afterwards.`,
    confirmLabel: 'Send report',
    cancelLabel: 'Keep editing',
  };
}
