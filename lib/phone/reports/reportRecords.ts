// `saveReport` and `removeReport` must be called from a task of `enqueueRecordTask`.
import type { EngineContext } from '../engineContext';
import type { LocalReport } from './localReport';
import { getRecordKey, writeRecord } from '../storage/recordStorage';

export function findReport({ store }: EngineContext, localId: string): LocalReport | undefined {
  return store.getState().reports.find((report) => report.localId === localId);
}

function publishReport({ store }: EngineContext, report: LocalReport): void {
  store.setState(({ reports, lastSequence }) => ({
    reports: [...reports.filter(({ localId }) => localId !== report.localId), report],
    lastSequence: Math.max(lastSequence, report.sequence),
  }));
}

function writeReport(context: EngineContext, report: LocalReport): Promise<void> {
  return writeRecord(context, getRecordKey('report', report.localId), report);
}

/** Writes first, so that the screen never shows a status that a crash would undo. */
export async function saveReport(context: EngineContext, report: LocalReport): Promise<void> {
  await writeReport(context, report);
  publishReport(context, report);
}

/** Publishes synchronously, so that typed text stays on screen even when the write fails. */
export function saveReportEdit(context: EngineContext, report: LocalReport): Promise<void> {
  publishReport(context, report);
  return context.enqueueRecordTask(async () => {
    // Writing the latest version keeps a late keystroke from overwriting a Submit.
    const latestReport = findReport(context, report.localId);
    if (latestReport !== undefined) {
      await writeReport(context, latestReport);
    }
  });
}

export async function removeReport(context: EngineContext, localId: string): Promise<void> {
  await context.storage.removeEntry(getRecordKey('report', localId));
  context.store.setState(({ reports }) => ({
    reports: reports.filter((report) => report.localId !== localId),
  }));
}

/** Applies `transform` to the latest version of a report, unless it was removed. */
export function updateReport(
  context: EngineContext,
  localId: string,
  transform: (report: LocalReport) => LocalReport,
): Promise<void> {
  return context.enqueueRecordTask(async () => {
    const report = findReport(context, localId);
    if (report !== undefined) {
      await saveReport(context, transform(report));
    }
  });
}
