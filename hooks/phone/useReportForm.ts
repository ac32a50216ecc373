import type { FieldErrors } from '@crewdocket/domain/errors';
import { parseDraftValues } from '@crewdocket/domain/rules/draftValues';
import { getDecimalMark } from '@crewdocket/domain/rules/numberInput';
import type { ReportValues } from '@crewdocket/domain/schemas/report';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useFormatter } from '@/contexts/FormatterContext';
import { useEngine, useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { explainError } from '@/lib/errorMessages';
import type { EngineContext } from '@/lib/phone/engineContext';
import { isEditable, type LocalReport } from '@/lib/phone/reports/localReport';
import { findReport, retryFailedSaves } from '@/lib/phone/reports/reportRecords';
import { dismissToast, showToast } from '@/lib/toasts';

import { useReportActions } from './reports';

/** The parts of an editable report that typing does not change. */
export type Draft = Pick<
  LocalReport,
  'localId' | 'appointmentId' | 'templateId' | 'heading' | 'problem'
>;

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
    const { appointmentId, templateId, heading, problem } = report;
    return { localId, appointmentId, templateId, heading, problem };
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
  const { formatMessage, renderMessage } = formatter;
  const isUnsaved = useEngineState(({ saveErrors }) => localId in saveErrors);
  const [refusal, setRefusal] = useState<string>();
  const [validation, setValidation] = useState<Validation>({
    values: readValues(engine, localId),
    errors: problem?.fields ?? {},
  });

  useEffect(() => void retryFailedSaves(engine), [engine]);

  function trackSave(save: Promise<void>, onSaved?: () => void): void {
    save.then(
      () => {
        setRefusal(undefined);
        onSaved?.();
      },
      (error: unknown) => {
        // The engine retries a failed write, and every screen warns of it meanwhile.
        const isRetried = localId in engine.store.getState().saveErrors;
        setRefusal(isRetried ? undefined : renderMessage(explainError(error)));
      },
    );
  }

  function setAnswers(values: ReportValues): void {
    trackSave(updateDraft(localId, { values }));
  }

  function saveDraft(): void {
    trackSave(updateDraft(localId, { isSavedByUser: true }), () =>
      showToast(formatMessage('report.draftSaved')),
    );
  }

  /** Shows the errors. Returns the values to submit, and the first field that prevents it. */
  function validateAnswers(): { values: ReportValues; invalidField: TemplateField | undefined } {
    const draftValues = readValues(engine, localId);
    const { values, errors } = parseDraftValues(fields, draftValues, getDecimalMark(formatter));
    const invalidFields = fields.filter(({ key }) => key in errors);
    setValidation({ values: draftValues, errors });
    if (invalidFields.length > 0) {
      const announcement = formatMessage('report.invalidAnswers', { count: invalidFields.length });
      AccessibilityInfo.announceForAccessibility(announcement);
    }
    return { values, invalidField: invalidFields[0] };
  }

  function submitValues(values: ReportValues): void {
    trackSave(submitDraft(localId, values), dismissToast);
  }

  return { validation, isUnsaved, refusal, setAnswers, saveDraft, validateAnswers, submitValues };
}
