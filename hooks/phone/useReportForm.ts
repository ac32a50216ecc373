import { formatCount } from '@crewdocket/domain/format';
import { parseDraftValues } from '@crewdocket/domain/rules/draftValues';
import { getDecimalMark } from '@crewdocket/domain/rules/numberInput';
import type { ReportValue } from '@crewdocket/domain/schemas/report';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { pickBy } from 'es-toolkit/object/pickBy';
import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useFormatter } from '@/contexts/FormatterContext';
import { describeError } from '@/lib/errorMessages';
import type { LocalReport } from '@/lib/phone/reports/localReport';
import { dismissToast, showToast } from '@/lib/toasts';

import { useReportActions } from './reports';

export function useReportForm({ localId, values, problem }: LocalReport, fields: TemplateField[]) {
  const { updateDraft, submitDraft } = useReportActions();
  const formatter = useFormatter();
  const [saveError, setSaveError] = useState<string>();
  // The outcome of the last Submit. An error is shown until its answer changes.
  const [validation, setValidation] = useState({ values, errors: problem?.fields ?? {} });
  const errors = pickBy(
    validation.errors,
    (_message, key) => values[key] === validation.values[key],
  );

  const trackSave = useCallback((save: Promise<void>, onSaved?: () => void) => {
    save.then(
      () => {
        setSaveError(undefined);
        onSaved?.();
      },
      (error: unknown) => setSaveError(describeError(error)),
    );
  }, []);

  const setAnswer = useCallback(
    (key: string, value: ReportValue) =>
      trackSave(updateDraft(localId, { values: { [key]: value } })),
    [localId, trackSave, updateDraft],
  );

  function saveDraft(): void {
    trackSave(updateDraft(localId, {}), () => showToast('Draft saved on this phone'));
  }

  function submit({ onInvalid }: { onInvalid: (firstFieldKey: string) => void }): void {
    const result = parseDraftValues(fields, values, getDecimalMark(formatter));
    const invalidFields = fields.filter(({ key }) => key in result.errors);
    setValidation({ values, errors: result.errors });
    if (invalidFields[0] === undefined) {
      trackSave(submitDraft(localId, result.values), dismissToast);
      return;
    }
    const answerCount = formatCount(invalidFields.length, 'answer');
    AccessibilityInfo.announceForAccessibility(`Not submitted. Check ${answerCount}.`);
    onInvalid(invalidFields[0].key);
  }

  return { errors, saveError, setAnswer, saveDraft, submit };
}
