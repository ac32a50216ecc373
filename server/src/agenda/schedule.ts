import { companyScheduleSchema } from '@crewdocket/domain/schemas/agenda';
import type { TimeRange } from '@crewdocket/domain/schemas/query';
import { and, isNull } from 'drizzle-orm';

import { ACTIVITY_JSON, selectActivities } from '../activities/select';
import { filterByOverlap } from '../appointments/filters';
import { APPOINTMENT_SUMMARY_JSON, selectAppointments } from '../appointments/select';
import { filterByRange } from '../db/filters';
import { aggregateValues, buildJsonObject } from '../db/json';
import { defineJsonStatement } from '../db/jsonText';
import { activities } from '../db/schema/activities';
import { appointments } from '../db/schema/appointments';
import type { Placeholders } from '../db/statement';

export const selectSchedule = defineJsonStatement((tx, range: Placeholders<TimeRange>) => {
  const companyAppointments = selectAppointments(tx, APPOINTMENT_SUMMARY_JSON)
    .where(and(filterByOverlap(appointments, range), isNull(appointments.deletedAt)))
    .orderBy(appointments.startsAt, appointments.id);
  const companyActivities = selectActivities(tx, ACTIVITY_JSON)
    .where(and(filterByRange(activities.dueAt, range), isNull(activities.deletedAt)))
    .orderBy(activities.dueAt, activities.id);

  return buildJsonObject(companyScheduleSchema, {
    appointments: aggregateValues([companyAppointments]),
    activities: aggregateValues([companyActivities]),
  });
});
