// The only parts of the draft screen that subscribe to its answers.
import { formatCount } from '@crewdocket/domain/format';
import { countRequiredAnswers } from '@crewdocket/domain/rules/draftValues';
import type { ReportValue } from '@crewdocket/domain/schemas/report';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useDeferredValue } from 'react';
import { View } from 'react-native';

import { ANSWER_INPUTS } from '@/components/shared/report/inputs/answerInputs';
import { answerLayout, getFieldLayout } from '@/components/shared/report/inputs/answerLayout';
import { AppText } from '@/components/ui/AppText';
import { useDraftValues, type Draft, type Validation } from '@/hooks/phone/useReportForm';

import { DraftPhotoInput } from './photos/DraftPhotoInput';

const PHONE_INPUTS = { ...ANSWER_INPUTS, photo: DraftPhotoInput };
/** Enough to fill a screen. A longer form shows these first and mounts the rest afterwards. */
const FIRST_SCREEN_FIELD_COUNT = 16;

export interface DraftProps {
  draft: Draft;
  fields: TemplateField[];
}

export function DraftHeading({ draft: { localId, heading }, fields }: DraftProps) {
  const { answeredCount, requiredCount } = useDraftValues(localId, (values) =>
    countRequiredAnswers(fields, values),
  );
  const progress =
    requiredCount > 0 && `${answeredCount} of ${formatCount(requiredCount, 'required answer')}`;
  return (
    <View>
      <AppText variant="subheading" headingLevel={2}>
        {heading.title}
      </AppText>
      <AppText variant="label" color="muted">
        {[heading.client, progress].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

interface FormProps {
  validation: Validation;
  onChange: (key: string, value: ReportValue) => void;
  registerView: (key: string, view: View | null) => void;
}

/** Subscribes to its own answer, so a keystroke renders no other field. */
function DraftField(props: FormProps & { localId: string; field: TemplateField }) {
  const { localId, field, validation, onChange, registerView } = props;
  const { key, kind } = field;
  const value = useDraftValues(localId, (values) => values[key]);
  // An error is shown until its answer changes.
  const error = isEqual(value, validation.values[key]) ? validation.errors[key] : undefined;
  const Input = PHONE_INPUTS[kind];

  return (
    <View ref={(view) => registerView(key, view)} collapsable={false} style={getFieldLayout(field)}>
      <Input
        localId={localId}
        field={field}
        value={value}
        error={error}
        onChange={(newValue) => onChange(key, newValue)}
      />
    </View>
  );
}

export function DraftFields({ draft, fields, ...formProps }: DraftProps & FormProps) {
  const mountedFields = useDeferredValue(fields, fields.slice(0, FIRST_SCREEN_FIELD_COUNT));
  return (
    <View style={answerLayout.grid}>
      {mountedFields.map((field) => (
        <DraftField key={field.key} localId={draft.localId} field={field} {...formProps} />
      ))}
    </View>
  );
}
