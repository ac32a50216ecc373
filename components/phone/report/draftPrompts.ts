import { createMessage } from '@crewdocket/domain/i18n/message';
import type { Translator } from '@crewdocket/domain/i18n/translator';
import { isCorrectable } from '@crewdocket/domain/rules/corrections';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { sortBy } from 'es-toolkit/array/sortBy';

/** These bound the dialog's height, which keeps its buttons away from the Submit button. */
const MAX_NAMED_FIELD_COUNT = 5;
const MAX_LABEL_LENGTH = 30;

export const SIGNED_EDIT_PROMPT = {
  title: createMessage('report.signedEditTitle'),
  message: createMessage('report.signedEditHelp'),
  confirmLabel: createMessage('report.clearSignature'),
  cancelLabel: createMessage('report.keepSigned'),
  destructive: true,
};

function getShortName({ kind, label }: TemplateField, { formatMessage }: Translator): string {
  if (label.length <= MAX_LABEL_LENGTH) {
    return label;
  }
  // A signature's long label is a statement, whose beginning names nothing.
  return kind === 'signature'
    ? formatMessage('answer.signature')
    : `${[...label].slice(0, MAX_LABEL_LENGTH).join('')}…`;
}

function describeEmptyFields(emptyFields: TemplateField[], translator: Translator): string {
  const { formatMessage } = translator;
  // A missing signature or photo is named first, because the office cannot add one later.
  const names = sortBy(emptyFields, [isCorrectable])
    .slice(0, MAX_NAMED_FIELD_COUNT)
    .map((field) => getShortName(field, translator))
    .join(' · ');
  const otherCount = emptyFields.length - MAX_NAMED_FIELD_COUNT;
  return otherCount > 0
    ? formatMessage('report.stillEmptyAndMore', { labels: names, count: otherCount })
    : formatMessage('report.stillEmpty', { labels: names });
}

export function buildSubmitPrompt(emptyFields: TemplateField[], translator: Translator) {
  const { formatMessage } = translator;
  const status =
    emptyFields.length === 0
      ? formatMessage('report.allAnswered')
      : describeEmptyFields(emptyFields, translator);
  return {
    title: formatMessage('report.submitTitle'),
    message: `${status}\n\n${formatMessage('report.submitIsFinal')}`,
    confirmLabel: formatMessage('report.confirmSubmit'),
    cancelLabel: formatMessage('common.keepEditing'),
  };
}
