import type { Agenda, CompanySchedule } from '@crewdocket/domain/schemas/agenda';
import type { TimeRange } from '@crewdocket/domain/schemas/query';
import { and, isNull, not, sql } from 'drizzle-orm';

import {
  selectActivitiesWithOverdue,
  selectAppointmentsWithOverdue,
  selectDeletedAppointments,
  selectUserActivities,
  selectUserAppointments,
  type AgendaScope,
} from './queries';
import { ACTIVITY_JSON, selectActivities } from '../activities/select';
import { filterByOverlap } from '../appointments/filters';
import { APPOINTMENT_SUMMARY_JSON, selectAppointments } from '../appointments/select';
import { filterByRange } from '../db/filters';
import { defineJsonLists } from '../db/jsonLists';
import { activities } from '../db/schema/activities';
import { appointments, participants } from '../db/schema/appointments';
import { IS_POSTPONED } from '../workRequests/select';

// Each is a few megabytes with the longest notes and the most assignees.
const WORK_ITEM_BATCH_SIZE = 100;
const SUMMARY_BATCH_SIZE = 1500;
const ID_BATCH_SIZE = 20_000;

function defineAgenda({ includeOverdue }: { includeOverdue: boolean }) {
  return defineJsonLists<AgendaScope, Agenda>({
    appointments: {
      query: includeOverdue ? selectAppointmentsWithOverdue : selectUserAppointments,
      batchSize: WORK_ITEM_BATCH_SIZE,
    },
    activities: {
      query: includeOverdue ? selectActivitiesWithOverdue : selectUserActivities,
      batchSize: WORK_ITEM_BATCH_SIZE,
    },
    deletedAppointmentIds: {
      query: (tx, scope) =>
        selectDeletedAppointments(tx, scope, sql<string>`${participants.appointmentId}`),
      batchSize: ID_BATCH_SIZE,
    },
  });
}

export const readAgenda = defineAgenda({ includeOverdue: false });
export const readAgendaWithOverdue = defineAgenda({ includeOverdue: true });

export const readSchedule = defineJsonLists<TimeRange, CompanySchedule>({
  appointments: {
    query: (tx, range) =>
      selectAppointments(tx, APPOINTMENT_SUMMARY_JSON)
        .where(
          and(
            filterByOverlap(appointments, range),
            isNull(appointments.deletedAt),
            not(IS_POSTPONED),
          ),
        )
        .orderBy(appointments.startsAt, appointments.id),
    batchSize: SUMMARY_BATCH_SIZE,
  },
  activities: {
    query: (tx, range) =>
      selectActivities(tx, ACTIVITY_JSON)
        .where(and(filterByRange(activities.dueAt, range), isNull(activities.deletedAt)))
        .orderBy(activities.dueAt, activities.id),
    batchSize: WORK_ITEM_BATCH_SIZE,
  },
});
