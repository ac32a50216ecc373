// Which records of each collection a user's phone holds. A phone can read no others through sync.
import type { CollectionItems, CollectionName } from '@crewdocket/domain/collections';
import { sql } from 'drizzle-orm';

import {
  selectActivitiesWithOverdue,
  selectAppointmentsWithOverdue,
  selectDeletedAppointments,
  type AgendaScope,
} from '../agenda/queries';
import { selectSyncedAlerts } from '../alerts/queries';
import { selectSyncedAttachments } from '../attachments/queries';
import { selectSyncedAccount } from '../auth/syncedAccount';
import type { RecordQuery } from '../db/recordQuery';
import { participants } from '../db/schema/appointments';
import { selectClockFacts } from '../hours/facts';
import { selectEarlierReports } from '../reports/earlierReports';
import { selectSyncedReports } from '../reports/queries';
import { selectSyncedTemplates } from '../templates/syncedTemplates';
import { selectSyncedTimeOff } from '../timeOff/queries';
import { selectSyncedReturnVisits } from '../workRequests/queries';

const DELETION_JSON = sql<{ id: string }>`json_build_object('id', ${participants.appointmentId})`;

export const COLLECTION_QUERIES: {
  [Name in CollectionName]: RecordQuery<AgendaScope, CollectionItems[Name]>;
} = {
  account: selectSyncedAccount,
  activities: selectActivitiesWithOverdue,
  alerts: selectSyncedAlerts,
  appointments: selectAppointmentsWithOverdue,
  attachments: selectSyncedAttachments,
  clockFacts: selectClockFacts,
  deletedAppointments: (tx, scope) => selectDeletedAppointments(tx, scope, DELETION_JSON),
  earlierReports: selectEarlierReports,
  reports: selectSyncedReports,
  returnVisits: selectSyncedReturnVisits,
  templates: selectSyncedTemplates,
  timeOff: selectSyncedTimeOff,
};
