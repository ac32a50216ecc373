// What a manager does in the console, as function calls that change the state directly.
import { randomUUID } from 'node:crypto';

import { getScheduledAt } from '@crewdocket/domain/rules/workStatus';
import { getHeading } from '@crewdocket/domain/schemas/heading';

import { generateCredentials } from '@/test/support/factories';
import { getTestInstant } from '@/test/support/testClock';

import { payLicences } from './accountRoutes';
import { getCurrentTemplate, insertRecord, insertUser, requireRecord } from './state';

const APPOINTMENT_DEFAULTS = {
  title: 'Boiler service',
  startsAt: getTestInstant({ hours: 1 }),
  endsAt: getTestInstant({ hours: 2 }),
  status: 'planned',
  clientId: null,
  clientName: 'Hotel Marina',
  client: 'Hotel Marina',
  clientPhone: '',
  address: '4 Quay Road, Ashford',
  lat: null,
  lng: null,
  notes: '',
  accessNotes: '',
  seriesId: null,
  hasReport: false,
  outcome: null,
  outcomeNote: '',
};

const ACTIVITY_DEFAULTS = {
  title: 'Collect valves',
  dueAt: getTestInstant({ hours: 8 }),
  status: 'open',
  priority: 'normal',
  description: '',
  appointmentId: null,
  appointmentHeading: null,
};

function getLinkedFields(appointment) {
  const { isDeleted, status, lat, lng } = appointment;
  return {
    appointmentHeading: isDeleted ? null : getHeading(appointment),
    appointmentState: isDeleted ? null : { isCancelled: status === 'cancelled', lat, lng },
  };
}

function refreshLinkedActivities(state, appointment) {
  for (const activity of state.activities) {
    if (activity.appointmentId === appointment.id) {
      Object.assign(activity, getLinkedFields(appointment));
    }
  }
}

function insertAlerts(state, kind, item) {
  for (const userId of item.assigneeIds) {
    insertRecord(state, 'alerts', {
      userId,
      kind,
      itemType: 'startsAt' in item ? 'appointment' : 'activity',
      itemId: item.id,
      title: item.title,
      client: item.client,
      scheduledAt: getScheduledAt(item),
      itemCount: 1,
      detail: null,
      createdAt: state.getTimestamp(),
      readAt: null,
    });
  }
}

function insertWorkItem(state, tableName, users, fields) {
  const progress = { seen: false, startedAt: null, clockStartedAt: null };
  const item = insertRecord(state, tableName, {
    projectId: null,
    projectName: '',
    assigneeIds: users.map(({ id }) => id),
    assignees: users.map(({ id, displayName }) => ({ userId: id, displayName, ...progress })),
    // Everyone who may report on the item, which outlasts their assignment.
    participantIds: users.map(({ id }) => id),
    revision: 1,
    editedAt: state.getTimestamp(),
    updatedAt: state.getTimestamp(),
    ...fields,
  });
  insertAlerts(state, 'assigned', item);
  return item;
}

/** The returned records are the stored objects, so they reflect later requests. */
export function createManagerActions(state) {
  function editItem(item, changes) {
    const editedAt = state.getTimestamp();
    Object.assign(item, changes, { revision: item.revision + 1, editedAt, updatedAt: editedAt });
  }

  return {
    createUser: (fields = {}) =>
      insertUser(state, { displayName: 'Luca Bell', ...generateCredentials(), ...fields }),

    setDeviceStatus(deviceId, status) {
      requireRecord(state.devices, deviceId).status = status;
    },

    payLicence: (deviceId) =>
      payLicences({ state, body: { paymentId: randomUUID(), deviceIds: [deviceId] } }),

    saveTemplate(fields, namedTemplateId = null) {
      return insertRecord(state, 'templates', {
        namedTemplateId,
        fields,
        isDefault: namedTemplateId === null,
        version: (getCurrentTemplate(state, namedTemplateId)?.version ?? 0) + 1,
        createdAt: state.getTimestamp(),
      });
    },

    createAppointment: (users, fields = {}) =>
      insertWorkItem(state, 'appointments', users, { ...APPOINTMENT_DEFAULTS, ...fields }),

    createActivity(users, fields = {}) {
      const activityFields = { ...ACTIVITY_DEFAULTS, ...fields };
      if (activityFields.appointmentId !== null) {
        const appointment = requireRecord(state.appointments, activityFields.appointmentId);
        appointment.participantIds.push(...users.map(({ id }) => id));
        Object.assign(activityFields, getLinkedFields(appointment));
      }
      return insertWorkItem(state, 'activities', users, activityFields);
    },

    moveAppointment(appointment, { startsAt, endsAt }) {
      editItem(appointment, { startsAt, endsAt });
      insertAlerts(state, 'moved', appointment);
    },

    cancelAppointment(appointment) {
      editItem(appointment, { status: 'cancelled' });
      refreshLinkedActivities(state, appointment);
      insertAlerts(state, 'cancelled', appointment);
    },

    deleteAppointment(appointment) {
      editItem(appointment, { isDeleted: true });
      insertAlerts(state, 'cancelled', appointment);
      refreshLinkedActivities(state, appointment);
    },
  };
}
