import { createApiError, type FieldErrors } from '@crewdocket/domain/errors';
import {
  diffHeadings,
  diffValues,
  getCurrentValues,
  pickShownAnswers,
} from '@crewdocket/domain/rules/corrections';
import { parseDraftValues } from '@crewdocket/domain/rules/draftValues';
import { getDecimalMark } from '@crewdocket/domain/rules/numberInput';
import { headingSchema, type Heading } from '@crewdocket/domain/schemas/heading';
import { reportValuesSchema, type ReportValue } from '@crewdocket/domain/schemas/report';
import { reasonSchema, type ReportDetails } from '@crewdocket/domain/schemas/reportDetails';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { omit } from 'es-toolkit/object/omit';
import { useCallback, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useFormatter } from '@/contexts/FormatterContext';
import { showToast } from '@/lib/toasts';

import { useValidatedForm } from '../useValidatedForm';
import { useCorrectReport } from './reportReview';
import { useContentId } from './useContentId';
import { useFormDraft } from './useFormDraft';

const contentSchema = z.object({ heading: headingSchema, answers: reportValuesSchema });

// `base` is what the edit started from, so that only this manager's changes are sent.
const formSchema = contentSchema.extend({ reason: reasonSchema, base: contentSchema });

interface CorrectionFormOptions {
  report: ReportDetails;
  /** The correctable fields of the report's template version. */
  fields: TemplateField[];
  initialHeading: Heading;
  onSaved: () => void;
}

export function useCorrectionForm({
  report,
  fields,
  initialHeading,
  onSaved,
}: CorrectionFormOptions) {
  const correctReport = useCorrectReport();
  const getCorrectionId = useContentId();
  const decimalMark = getDecimalMark(useFormatter());
  const [answerErrors, setAnswerErrors] = useState<FieldErrors>({});
  const base = {
    heading: report.heading,
    answers: pickShownAnswers(fields, getCurrentValues(report)),
  };
  const validatedForm = useValidatedForm({
    schema: formSchema,
    defaultValues: { base, heading: initialHeading, answers: base.answers, reason: '' },
    onSubmit: saveCorrection,
  });
  const { form, control } = validatedForm;
  const { getValues, setValue } = form;
  const { clearDraft } = useFormDraft(form, `correction.${report.id}`);

  async function saveCorrection(edited: z.infer<typeof formSchema>): Promise<void> {
    const { values, errors } = parseDraftValues(fields, edited.answers, decimalMark);
    const invalidField = fields.find(({ key }) => key in errors);
    setAnswerErrors(errors);
    if (invalidField !== undefined) {
      throw createApiError('invalid_input', {
        message: `Check the answer to “${invalidField.label}”.`,
      });
    }
    const body = {
      id: getCorrectionId(edited),
      revision: report.revision,
      reason: edited.reason,
      heading: diffHeadings(edited.base.heading, edited.heading),
      values: diffValues(edited.base.answers, values),
    };
    await correctReport.mutateAsync({ params: { id: report.id }, body });
    clearDraft();
    showToast('Correction saved');
    onSaved();
  }

  const setAnswer = useCallback(
    (key: string, value: ReportValue) => {
      setValue('answers', { ...getValues('answers'), [key]: value });
      setAnswerErrors((errors) => omit(errors, [key]));
    },
    [getValues, setValue],
  );

  return {
    ...validatedForm,
    answers: useWatch({ control, name: 'answers' }),
    answerErrors,
    setAnswer,
  };
}
