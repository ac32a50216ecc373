import { listEarlierReports } from '@crewdocket/domain/rules/earlierReports';
import { isReportRequiredForDone } from '@crewdocket/domain/rules/workStatus';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { EarlierReport } from '@crewdocket/domain/schemas/earlierReport';
import type { ReportSummary, ReportValues } from '@crewdocket/domain/schemas/report';
import type { ReportTemplate } from '@crewdocket/domain/schemas/template';
import { useMemo } from 'react';

import { useEngine, useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { retryPhotos } from '@/lib/phone/outbox/sendPhotos';
import { findCurrentTemplate } from '@/lib/phone/reports/currentTemplate';
import {
  discardReport,
  openDraft,
  submitDraft,
  updateDraft,
  type DraftChanges,
  type DraftTarget,
} from '@/lib/phone/reports/drafts';
import { abandonFailedPhotos } from '@/lib/phone/reports/failedPhotos';
import type { LocalReport } from '@/lib/phone/reports/localReport';

export function useLocalReport(localId: string): LocalReport | undefined {
  return useEngineState(({ reports }) => reports.find((report) => report.localId === localId));
}

/** The newest page of the user's reports on the server, as of the last sync. */
export function useReceivedReports(): ReportSummary[] {
  return useEngineState(({ replica }) => replica.records.reports);
}

/** Returns a function that applies the rule for Done. It throws when the app must be updated. */
export function useReportRequirement(): (appointment: Appointment) => boolean {
  const { store } = useEngine();
  return function isReportRequired(appointment) {
    if (appointment.hasReport) {
      return false;
    }
    const template = findCurrentTemplate(store.getState().replica, appointment.namedTemplateId);
    return isReportRequiredForDone(appointment, template?.fields ?? []);
  };
}

/** Newest first. Empty unless the company shares earlier reports. */
export function useEarlierReports(appointmentId: string): EarlierReport[] {
  const reports = useEngineState(({ replica }) => replica.records.earlierReports);
  return useMemo(() => listEarlierReports(reports, appointmentId), [reports, appointmentId]);
}

/** Finds the current template, or that of a report stored on this phone. */
export function useReportTemplate(templateId: string): ReportTemplate | undefined {
  return useEngineState(({ templates, replica }) =>
    [...templates, ...replica.records.templates].find(({ id }) => id === templateId),
  );
}

/** Each action resolves once it is stored on the phone, and none waits for the network. */
export function useReportActions() {
  const engine = useEngine();
  return useMemo(
    () => ({
      openDraft: (target: DraftTarget) => openDraft(engine, target),
      updateDraft: (localId: string, changes: DraftChanges) =>
        updateDraft(engine, localId, changes),
      submitDraft: (localId: string, values: ReportValues) => submitDraft(engine, localId, values),
      discardReport: (localId: string) => discardReport(engine, localId),
      abandonFailedPhotos: (localId: string) => abandonFailedPhotos(engine, localId),
      retryPhotos: (localId: string) => retryPhotos(engine, localId),
    }),
    [engine],
  );
}
