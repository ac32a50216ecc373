// Records hold the user's own work, one entry each. retention.ts says how long, once it is sent.
import { templateSchema } from '@crewdocket/domain/schemas/template';
import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';
import { z } from 'zod';

import type { UserStorage } from './userStorage';
import { outboxActionSchema, type OutboxAction } from '../commands/commands';
import { localReportSchema } from '../reports/localReport';

type RecordKind = 'report' | 'action' | 'template';

const pinnedTemplateSchema = templateSchema.extend({ name: z.string().optional() });

export function getRecordKey(kind: RecordKind, id: string): string {
  return `record.${kind}.${id}`;
}

export function isRecordKey(key: string): boolean {
  return key.startsWith('record.');
}

export function isWorkKey(key: string): boolean {
  return key.startsWith(getRecordKey('report', '')) || key.startsWith(getRecordKey('action', ''));
}

/** `actions` is the outbox, and `sentActions` what the server has acknowledged. */
export function splitActions(storedActions: OutboxAction[]) {
  const [actions, sentActions] = partition(
    // The correction of a refused creation shares its position, and follows it.
    sortBy(storedActions, ['sequence', ({ command }) => command.type !== 'createAppointment']),
    ({ acknowledgedAt }) => acknowledgedAt === undefined,
  );
  return { actions, sentActions };
}

async function readRecordsOfKind<Value>(
  storage: UserStorage,
  kind: RecordKind,
  schema: z.ZodType<Value>,
) {
  const keys = await storage.listKeys(getRecordKey(kind, ''));
  const entries = await Promise.all(keys.map((key) => storage.readEntry(key, schema)));
  const records = entries.filter((entry) => entry !== undefined);
  return { records, unreadableCount: keys.length - records.length };
}

/** An entry that cannot be read or parsed is skipped, and stays in storage. */
export async function readRecords(storage: UserStorage) {
  const [reports, actions, templates] = await Promise.all([
    readRecordsOfKind(storage, 'report', localReportSchema),
    readRecordsOfKind(storage, 'action', outboxActionSchema),
    readRecordsOfKind(storage, 'template', pinnedTemplateSchema),
  ]);
  return {
    reports: reports.records,
    ...splitActions(actions.records),
    templates: templates.records,
    unreadableReportCount: reports.unreadableCount,
  };
}
export type StoredRecords = Awaited<ReturnType<typeof readRecords>>;
