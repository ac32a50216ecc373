// `saveReport` and `removeReport` must be called from a task of `enqueueRecordTask`.

import { noop } from 'es-toolkit/function/noop';
import { omit } from 'es-toolkit/object/omit';

import type { EngineContext, EngineState } from '../engineContext';
import { isBlankDraft, type LocalReport } from './localReport';
import { getRecordKey } from '../storage/recordStorage';
import { writeRecord } from '../storage/writeRecord';

const SAVE_RETRY_DELAY_MS = 2000;

export function findReport({ store }: EngineContext, localId: string): LocalReport | undefined {
  const { reports, blankDrafts } = store.getState();
  const hasId = (report: LocalReport) => report.localId === localId;
  return reports.find(hasId) ?? blankDrafts.find(hasId);
}

function omitReport({ reports, blankDrafts }: EngineState, localId: string) {
  const isOther = (report: LocalReport) => report.localId !== localId;
  return { reports: reports.filter(isOther), blankDrafts: blankDrafts.filter(isOther) };
}

export function publishReport({ store }: EngineContext, report: LocalReport): void {
  store.setState((state) => {
    const lists = omitReport(state, report.localId);
    lists[isBlankDraft(report) ? 'blankDrafts' : 'reports'].push(report);
    return { ...lists, lastSequence: Math.max(state.lastSequence, report.sequence) };
  });
}

function clearSaveError({ store }: EngineContext, localId: string): void {
  const { saveErrors } = store.getState();
  if (localId in saveErrors) {
    store.setState({ saveErrors: omit(saveErrors, [localId]) });
  }
}

async function writeReport(context: EngineContext, report: LocalReport): Promise<void> {
  const key = getRecordKey('report', report.localId);
  await (isBlankDraft(report)
    ? context.storage.removeEntry(key)
    : writeRecord(context, key, report));
  clearSaveError(context, report.localId);
}

/** Writes first, so that the screen never shows a status that a crash would undo. */
export async function saveReport(context: EngineContext, report: LocalReport): Promise<void> {
  await writeReport(context, report);
  publishReport(context, report);
}

/** Writing the latest version keeps a late keystroke from overwriting a Submit. */
function writeLatestVersion(context: EngineContext, localId: string): Promise<void> {
  return context.enqueueRecordTask(async () => {
    const report = findReport(context, localId);
    try {
      await (report && writeReport(context, report));
    } catch (error) {
      context.store.setState(({ saveErrors }) => ({
        saveErrors: { ...saveErrors, [localId]: error },
      }));
      throw error;
    }
  });
}

/** Publishes synchronously, so that typed text stays on screen even when the write fails. */
export function saveReportEdit(context: EngineContext, report: LocalReport): Promise<void> {
  publishReport(context, report);
  return writeLatestVersion(context, report.localId);
}

/** Never rejects: a draft that still cannot be written stays in `saveErrors`. */
export async function retryFailedSaves(context: EngineContext): Promise<void> {
  const localIds = Object.keys(context.store.getState().saveErrors);
  await Promise.allSettled(localIds.map((localId) => writeLatestVersion(context, localId)));
}

/** Retries shortly after every failed save, until the engine closes. */
export function startSaveRetries(context: EngineContext): void {
  let cancelTimer = noop;
  const unsubscribe = context.store.subscribe(({ saveErrors }, previous) => {
    if (saveErrors !== previous.saveErrors && Object.keys(saveErrors).length > 0) {
      cancelTimer();
      cancelTimer = context.services.clock.setTimer(
        () => void retryFailedSaves(context),
        SAVE_RETRY_DELAY_MS,
      );
    }
  });
  context.closeSignal.addEventListener('abort', () => {
    unsubscribe();
    cancelTimer();
    // The last attempt is queued ahead of the task that closes the storage.
    void retryFailedSaves(context);
  });
}

export async function removeReport(context: EngineContext, localId: string): Promise<void> {
  await context.storage.removeEntry(getRecordKey('report', localId));
  context.store.setState((state) => omitReport(state, localId));
  clearSaveError(context, localId);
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
