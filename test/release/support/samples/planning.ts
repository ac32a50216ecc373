import { randomUUID } from 'node:crypto';

import { getTestInstant } from '@/test/support/testClock';

import { PAST_INSTANT } from '../fixtures';
import { buildRuleUpdates } from './availability';
import { buildCreateInputs, buildPageInput, buildRecordInput } from './helpers';

const RANGE = { from: getTestInstant(), to: getTestInstant({ days: 60 }) };

function buildWorkQuery({ employee, project }) {
  const filters = { assigneeId: employee.user.id, projectId: project.id, search: 'marker' };
  return { ...buildPageInput().query, ...RANGE, ...filters, overdue: false, order: 'desc' };
}

function buildActivityFields({ employee, project, appointment }) {
  return {
    title: 'Order parts',
    description: 'Two valves',
    priority: 'high',
    dueAt: getTestInstant({ days: 2 }),
    assigneeIds: [employee.user.id],
    projectId: project.id,
    appointmentId: appointment.id,
  };
}

function buildAppointmentFields({ employee, project, client, report }) {
  return {
    title: 'Inspection',
    startsAt: getTestInstant({ days: 2 }),
    endsAt: getTestInstant({ days: 2, hours: 1 }),
    assigneeIds: [employee.user.id],
    projectId: project.id,
    clientId: client.id,
    namedTemplateId: report.namedTemplateId,
    clientName: 'Hotel Marina',
    clientPhone: '01632 960001',
    address: '4 Quay Road',
    lat: 51.1,
    lng: 0.9,
    notes: 'Use the side door',
  };
}

function buildAppointmentUpdate(fixture) {
  return buildRecordInput(fixture.seriesAppointment, {
    ...buildAppointmentFields(fixture),
    revision: 1,
    expectedStatus: 'planned',
  });
}

function buildSeriesUpdates(fixture) {
  const { params, body } = buildAppointmentUpdate(fixture);
  const update = { params, body: { ...body, expectedRuleHash: fixture.series.ruleHash } };
  return [update, ...buildRuleUpdates(fixture.seriesAppointment)];
}

function buildAppointmentInput({ appointment }) {
  return buildRecordInput(appointment);
}

/** A new action, and one that repeats `processedChangeId`. */
function buildQueuedActions(record, processedChangeId, fields = {}) {
  return [randomUUID(), processedChangeId].map((changeId) =>
    buildRecordInput(record, { ...fields, changeId, at: PAST_INSTANT, isTimeDoubtful: false }),
  );
}

export const PLANNING_SAMPLES = {
  'activities.list': (fixture) => [
    { query: { ...buildWorkQuery(fixture), status: 'open' } },
    { query: { appointmentId: fixture.appointment.id } },
  ],
  'activities.create': (fixture) =>
    buildCreateInputs(fixture.activity, buildActivityFields(fixture)),
  'activities.get': ({ activity }) => buildRecordInput(activity),
  'activities.update': (fixture) =>
    buildRecordInput(fixture.activity, {
      ...buildActivityFields(fixture),
      revision: 1,
      expectedStatus: 'open',
    }),
  'activities.delete': ({ activity }) => buildRecordInput(activity),
  'activities.changeStatus': ({ activity, changeId }) =>
    buildQueuedActions(activity, changeId, { status: 'done' }),
  'activities.markSeen': ({ activity }) =>
    buildRecordInput(activity, { editedAt: activity.editedAt }),

  'agenda.get': () => ({ query: { ...RANGE, includeOverdue: true } }),
  'agenda.getSchedule': () => ({ query: RANGE }),
  'alerts.list': buildPageInput,
  'alerts.markRead': ({ alert }) => ({ body: { ids: [alert.id] } }),

  'sync.compareDigests': () => ({ body: { ...RANGE, digests: { appointments: [0, 0] } } }),
  'sync.compareVersions': ({ appointment }) => ({
    params: { collection: 'appointments' },
    body: { ...RANGE, bucketCount: 1, buckets: [0], versions: { [appointment.id]: 1 } },
  }),
  'sync.getRecords': ({ caller, activity, alert, appointment, attachment, report }) =>
    Object.entries({
      account: caller.user,
      activities: activity,
      alerts: alert,
      appointments: appointment,
      attachments: attachment,
      reports: report,
    }).map(([collection, { id }]) => ({ params: { collection }, body: { ...RANGE, ids: [id] } })),

  'appointments.list': (fixture) => ({
    query: {
      ...buildWorkQuery(fixture),
      clientId: fixture.client.id,
      status: 'planned',
      endsBy: RANGE.to,
    },
  }),
  'appointments.create': (fixture) =>
    buildCreateInputs(fixture.appointment, buildAppointmentFields(fixture)),
  'appointments.get': buildAppointmentInput,
  'appointments.update': buildAppointmentUpdate,
  'appointments.delete': buildAppointmentInput,
  'appointments.changeStatus': ({ appointment, changeId }) =>
    buildQueuedActions(appointment, changeId, {
      status: 'done',
      keepsClock: false,
      allowReassigned: true,
    }),
  'appointments.startClock': ({ appointment, changeId }) =>
    buildQueuedActions(appointment, changeId),
  'appointments.stopClock': ({ appointment, changeId }) =>
    buildQueuedActions(appointment, changeId),
  'appointments.markSeen': ({ appointment }) =>
    buildRecordInput(appointment, { editedAt: appointment.editedAt }),

  'series.create': (fixture) =>
    [{ count: 3 }, { until: '2027-06-30' }].flatMap((end) =>
      buildCreateInputs(fixture.appointment, {
        ...buildAppointmentFields(fixture),
        repeat: { unit: 'month', interval: 1, ...end },
      }),
    ),
  'series.getSummary': buildAppointmentInput,
  'series.updateFollowing': buildSeriesUpdates,
  'series.previewFollowing': buildSeriesUpdates,
  'series.cancelFollowing': buildAppointmentInput,
  'series.deleteFollowing': buildAppointmentInput,
};
