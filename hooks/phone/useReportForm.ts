import type { FieldErrors } from '@crewdocket/domain/errors';
import { formatCount } from '@crewdocket/domain/format';
import { parseDraftValues } from '@crewdocket/domain/rules/draftValues';
import { getDecimalMark } from '@crewdocket/domain/rules/numberInput';
import type { ReportValue, ReportValues } from '@crewdocket/domain/schemas/report';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useFormatter } from '@/contexts/FormatterContext';
import { useEngine, useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { describeError } from '@/lib/errorMessages';
import type { EngineContext } from '@/lib/phone/engineContext';
import { isEditable, type LocalReport } from '@/lib/phone/reports/localReport';
import { findReport } from '@/lib/phone/reports/reportRecords';
import { dismissToast, showToast } from '@/lib/toasts';

import { useReportActions } from './reports';

/** The parts of an editable report that typing does not change. */
export type Draft = Pick<LocalReport, 'localId' | 'templateId' | 'heading' | 'problem'>;

/** The answers of the last Submit, and the errors found in them. */
export interface Validation {
  values: ReportValues;
  errors: FieldErrors;
}

function readValues(engine: EngineContext, localId: string): ReportValues {
  return findReport(engine, localId)?.values ?? {};
}

export function useDraft(localId: string): Draft | undefined {
  const engine = useEngine();
  return useEngineState(() => {
    const report = findReport(engine, localId);
    if (report === undefined || !isEditable(report)) {
      return undefined;
    }
    const { templateId, heading, problem } = report;
    return { localId, templateId, heading, problem };
  });
}

/** Renders the caller again only when the result of `select` changes by shallow comparison. */
export function useDraftValues<Selection>(
  localId: string,
  select: (values: ReportValues) => Selection,
): Selection {
  const engine = useEngine();
  return useEngineState(() => select(readValues(engine, localId)));
}

/** Does not subscribe to the answers, so a keystroke does not render the caller. */
export function useReportForm({ localId, problem }: Draft, fields: TemplateField[]) {
  const engine = useEngine();
  const { updateDraft, submitDraft } = useReportActions();
  const formatter = useFormatter();
  const [saveError, setSaveError] = useState<string>();
  const [validation, setValidation] = useState<Validation>({
    values: readValues(engine, localId),
    errors: problem?.fields ?? {},
  });

  function trackSave(save: Promise<void>, onSaved?: () => void): void {
    save.then(
      () => {
        setSaveError(undefined);
        onSaved?.();
      },
      (error: unknown) => setSaveError(describeError(error)),
    );
  }

  function setAnswer(key: string, value: ReportValue): void {
    trackSave(updateDraft(localId, { values: { [key]: value } }));
  }

  function saveDraft(): void {
    trackSave(updateDraft(localId, {}), () => showToast('Draft saved on this phone'));
  }

  function submit({ onInvalid }: { onInvalid: (firstFieldKey: string) => void }): void {
    const values = readValues(engine, localId);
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

  return { validation, saveError, setAnswer, saveDraft, submit };
}
