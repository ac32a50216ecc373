import { isAnswered, listShownFields, splitIntoSections } from '@crewdocket/domain/rules/answers';
import { findLastSignedIndex } from '@crewdocket/domain/rules/draftValues';
import { findLastAnswer } from '@crewdocket/domain/rules/earlierReports';
import type { EarlierReport } from '@crewdocket/domain/schemas/earlierReport';
import type { ReportValue, ReportValues } from '@crewdocket/domain/schemas/report';
import type { FieldKind, TemplateField } from '@crewdocket/domain/schemas/templateField';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { Fragment, memo, useDeferredValue } from 'react';
import { View } from 'react-native';

import { FlagNote } from '@/components/shared/report/FlagNote';
import type { AnswerInputProps } from '@/components/shared/report/inputs/answerInputProps';
import { ANSWER_INPUTS } from '@/components/shared/report/inputs/answerInputs';
import { answerLayout, getFieldLayout } from '@/components/shared/report/inputs/answerLayout';
import { MAX_INLINE_OPTION_COUNT } from '@/components/shared/report/inputs/choiceInputs';
import { useFormatter } from '@/contexts/FormatterContext';
import { useEarlierReports } from '@/hooks/phone/reports';
import { useDraftValues, type Validation } from '@/hooks/phone/useReportForm';

import { DraftSectionHeading, type DraftProps } from './draftParts';
import { DraftSignatureInput } from './DraftSignatureInput';
import { LastAnswer } from './LastAnswer';
import { DraftPhotoInput } from './photos/DraftPhotoInput';
import { SignedInputGuard } from './SignedInputGuard';

/** Enough to fill a screen. A longer form shows these first and mounts the rest afterwards. */
const FIRST_SCREEN_FIELD_COUNT = 16;

const MODAL_KINDS: readonly FieldKind[] = ['date', 'time', 'table', 'photo'];

interface FormProps extends DraftProps {
  validation: Validation;
  onEdit: (edits: ReportValues) => void;
  /** Takes the place of `onEdit` for a field that a signature covers. */
  onSignedEdit: (field: TemplateField, edits: ReportValues) => void;
  registerView: (key: string, view: View | null) => void;
}

interface DraftFieldProps extends FormProps {
  field: TemplateField;
  isSigned: boolean;
  earlierReports: EarlierReport[];
}

function isEditedInModal({ kind, options }: TemplateField): boolean {
  return (
    MODAL_KINDS.includes(kind) || (kind === 'choice' && options.length > MAX_INLINE_OPTION_COUNT)
  );
}

function DraftInput({ draft, template, ...inputProps }: DraftProps & AnswerInputProps) {
  const { kind } = inputProps.field;
  if (kind === 'photo') {
    return <DraftPhotoInput {...inputProps} localId={draft.localId} />;
  }
  if (kind === 'signature') {
    return <DraftSignatureInput {...inputProps} draft={draft} template={template} />;
  }
  const Input = ANSWER_INPUTS[kind];
  return <Input {...inputProps} />;
}

/** Subscribes to its own answer, so a keystroke renders no other field. */
const DraftField = memo(function DraftField(props: DraftFieldProps) {
  const { renderMessage } = useFormatter();
  const { draft, template, field, isSigned, validation, onEdit, onSignedEdit, registerView } =
    props;
  const { key } = field;
  const value = useDraftValues(draft.localId, (values) => values[key]);
  // An error is shown until its answer changes.
  const reason = isEqual(value, validation.values[key]) ? validation.errors[key] : undefined;
  const error = reason && renderMessage(reason);
  const lastAnswer = findLastAnswer(props.earlierReports, field, template.namedTemplateId);
  // iOS cannot show the question over another modal, so such an input asks before it opens.
  const isGuarded = isSigned && isEditedInModal(field);

  function changeValue(newValue: ReportValue): void {
    if (isSigned) {
      onSignedEdit(field, { [key]: newValue });
    } else {
      onEdit({ [key]: newValue });
    }
  }

  return (
    <View ref={(view) => registerView(key, view)} collapsable={false} style={getFieldLayout(field)}>
      <SignedInputGuard
        isActive={isGuarded}
        field={field}
        value={value}
        onPress={() => onSignedEdit(field, {})}
      >
        <DraftInput {...{ draft, template, field, value, error }} onChange={changeValue} />
      </SignedInputGuard>
      {lastAnswer && (
        <LastAnswer answer={lastAnswer} isFieldEmpty={!isAnswered(value)} onCopy={changeValue} />
      )}
      <FlagNote field={field} value={value} />
    </View>
  );
});

export function DraftFields(props: FormProps) {
  const { localId, appointmentId } = props.draft;
  const { fields } = props.template;
  const earlierReports = useEarlierReports(appointmentId);
  const mountedCount = useDeferredValue(
    fields.length,
    Math.min(fields.length, FIRST_SCREEN_FIELD_COUNT),
  );
  const shownFields = useDraftValues(localId, (values) => listShownFields(fields, values));
  const lastSignedIndex = useDraftValues(localId, (values) => findLastSignedIndex(fields, values));

  return (
    <View style={answerLayout.grid}>
      {splitIntoSections(shownFields.slice(0, mountedCount)).map((section) => (
        <Fragment key={section.heading?.key ?? ''}>
          {section.heading && (
            <DraftSectionHeading
              localId={localId}
              heading={section.heading}
              fields={section.fields}
            />
          )}
          {section.fields.map((field) => (
            <DraftField
              key={field.key}
              {...props}
              field={field}
              isSigned={field.kind !== 'signature' && fields.indexOf(field) < lastSignedIndex}
              earlierReports={earlierReports}
            />
          ))}
        </Fragment>
      ))}
    </View>
  );
}
