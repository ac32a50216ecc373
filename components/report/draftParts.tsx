// The only parts of the draft screen that subscribe to its answers.
import { formatCount } from '@crewdocket/domain/format';
import { countRequiredAnswers } from '@crewdocket/domain/rules/draftValues';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { pickBy } from 'es-toolkit/object/pickBy';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useDraftValues, type Draft, type Validation } from '@/hooks/phone/useReportForm';

import { ANSWER_INPUTS } from './inputs/answerInputs';
import { DraftIdContext, DraftPhotoInput } from './photos/DraftPhotoInput';
import { ReportFields, type FieldCallbacks } from './ReportFields';

const PHONE_INPUTS = { ...ANSWER_INPUTS, photo: DraftPhotoInput };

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

export function DraftFields({
  draft: { localId },
  validation,
  ...fieldsProps
}: DraftProps & FieldCallbacks & { validation: Validation }) {
  const values = useDraftValues(localId, (allValues) => allValues);
  // An error is shown until its answer changes.
  const errors = pickBy(validation.errors, (_error, key) => values[key] === validation.values[key]);
  return (
    <DraftIdContext value={localId}>
      <ReportFields {...fieldsProps} values={values} errors={errors} inputs={PHONE_INPUTS} />
    </DraftIdContext>
  );
}
