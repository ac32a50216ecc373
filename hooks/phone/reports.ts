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
import type { LocalReport } from '@/lib/phone/reports/localReport';

export function useLocalReport(localId: string): LocalReport | undefined {
  return useEngineState(({ reports }) => reports.find((report) => report.localId === localId));
}

/** The newest page of the user's reports on the server, as of the last sync. */
export function useReceivedReports(): ReportSummary[] {
  return useEngineState(({ replica }) => replica.records.reports);
}

export function useCurrentTemplate(): ReportTemplate | undefined {
  return useEngineState(({ replica }) => findCurrentTemplate(replica));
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
      retryPhotos: (localId: string) => retryPhotos(engine, localId),
    }),
    [engine],
  );
}
