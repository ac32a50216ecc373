// The kinds of record that a phone keeps a copy of. docs/development.md shows how to add one.
import { z } from 'zod';

import { isWorkNeededIn } from './rules/workStatus';
import { activitySchema } from './schemas/activity';
import { syncedAlertSchema } from './schemas/alert';
import { appointmentSchema } from './schemas/appointment';
import { syncedAttachmentSchema } from './schemas/attachment';
import type { RecordType } from './schemas/change';
import { clockFactSchema } from './schemas/clockFact';
import { earlierReportSchema } from './schemas/earlierReport';
import { storedIdSchema } from './schemas/primitives';
import type { TimeRange } from './schemas/query';
import { reportSummarySchema } from './schemas/report';
import { accountSchema } from './schemas/session';
import { syncedTemplateSchema } from './schemas/template';
import { timeOffSchema } from './schemas/timeOff';
import { syncedReturnVisitSchema } from './schemas/workRequest';

export interface Collection<Item extends { id: string }> {
  schema: z.ZodType<Item>;
  /** The record types whose hub events can mean a change to this collection. */
  dependsOn: RecordType[];
  /** The number of storage entries that share the records. Each can hold 2 MB. */
  sliceCount: number;
  /** For dated records, of which a full phone keeps only what the nearest days need. */
  isNeededIn?: (item: Item, range: TimeRange) => boolean;
}

function defineCollection<Item extends { id: string }>(collection: Collection<Item>) {
  return collection;
}

const DEFINITIONS = {
  /** One record, whose id is the user's. */
  account: defineCollection({
    schema: accountSchema.extend({ id: storedIdSchema }),
    // `device` is listed because only a gated request reveals the server's verdict on the licence.
    dependsOn: ['user', 'company', 'device'],
    sliceCount: 1,
  }),
  activities: defineCollection({
    schema: activitySchema,
    dependsOn: ['activity', 'appointment', 'client', 'project', 'user'],
    sliceCount: 16,
    isNeededIn: isWorkNeededIn,
  }),
  alerts: defineCollection({
    schema: syncedAlertSchema,
    dependsOn: ['activity', 'appointment'],
    sliceCount: 4,
  }),
  appointments: defineCollection({
    schema: appointmentSchema,
    dependsOn: ['appointment', 'client', 'project', 'report', 'time_entry', 'user'],
    sliceCount: 64,
    isNeededIn: isWorkNeededIn,
  }),
  /** Without their content, which the phone's attachment cache holds. */
  attachments: defineCollection({
    schema: syncedAttachmentSchema,
    dependsOn: ['appointment', 'attachment', 'client', 'project'],
    sliceCount: 8,
    isNeededIn: () => true,
  }),
  clockFacts: defineCollection({
    schema: clockFactSchema,
    dependsOn: ['appointment', 'time_entry'],
    sliceCount: 4,
    // All or none, because a start without its stop would read as a running clock.
    isNeededIn: () => true,
  }),
  deletedAppointments: defineCollection({
    schema: z.object({ id: storedIdSchema }),
    dependsOn: ['activity', 'appointment'],
    sliceCount: 8,
  }),
  earlierReports: defineCollection({
    schema: earlierReportSchema,
    dependsOn: ['appointment', 'client', 'company', 'project', 'report'],
    sliceCount: 32,
    isNeededIn: ({ neededAt }, range) => neededAt < range.to,
  }),
  reports: defineCollection({ schema: reportSummarySchema, dependsOn: ['report'], sliceCount: 1 }),
  returnVisits: defineCollection({
    schema: syncedReturnVisitSchema,
    dependsOn: ['appointment', 'user', 'work_request'],
    sliceCount: 4,
    isNeededIn: () => true,
  }),
  templates: defineCollection({
    schema: syncedTemplateSchema,
    // Work can name an archived template, which a phone holds only then.
    dependsOn: ['template', 'appointment', 'activity'],
    sliceCount: 16,
  }),
  /** The user's own time off, and the company's closures. */
  timeOff: defineCollection({
    schema: timeOffSchema,
    dependsOn: ['time_off'],
    sliceCount: 1,
    isNeededIn: ({ firstDate, lastDate }, { from, to }) =>
      firstDate <= to.slice(0, 10) && lastDate >= from.slice(0, 10),
  }),
};

export type CollectionName = keyof typeof DEFINITIONS;
export type CollectionItems = {
  [Name in CollectionName]: z.infer<(typeof DEFINITIONS)[Name]['schema']>;
};

export const COLLECTIONS: { [Name in CollectionName]: Collection<CollectionItems[Name]> } =
  DEFINITIONS;
export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];
