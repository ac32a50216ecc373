import { phoneAppointmentsApi } from '@crewdocket/domain/api/phoneAppointments';
import { applyNoAccess, applyReturnVisit } from '@crewdocket/domain/rules/appointmentOutcome';
import {
  assertAllowedOnPhone,
  assertNoEditConflict,
  canEditOnPhone,
  canWithdrawOnPhone,
  pickEditedFields,
  pickPhoneFields,
  predictAppointment,
} from '@crewdocket/domain/rules/phoneAppointments';
import { matchesSearch } from '@crewdocket/domain/rules/searchText';
import { updateItem } from '@crewdocket/domain/rules/workActions';

import { storeWorkTap } from './hoursRoutes';
import { createActionHandler } from './workRoutes';

function createAppointment({ state, user, body }) {
  const { id } = body;
  if (!state.appointments.some((appointment) => appointment.id === id)) {
    const origin = { id, authorId: user.id, createdAt: state.getTimestamp() };
    const appointment = predictAppointment(pickPhoneFields(body), origin);
    state.appointments.push({
      ...appointment,
      companyId: state.company.id,
      assignees: [{ ...appointment.assignees[0], displayName: user.displayName }],
      participantIds: [user.id],
    });
  }
  return { id };
}

function editAppointment(appointment, edit, { user }) {
  assertAllowedOnPhone(canEditOnPhone(appointment, user));
  assertNoEditConflict(appointment, edit);
  return { ...appointment, ...pickEditedFields(edit), revision: appointment.revision + 1 };
}

function withdrawAppointment(appointment, _action, { user }) {
  assertAllowedOnPhone(canWithdrawOnPhone(appointment, user));
  return { ...appointment, isDeleted: true };
}

function reportNoAccess(appointment, action, request) {
  if (!action.keepsClock) {
    storeWorkTap(request, 'stop');
  }
  return applyNoAccess(appointment, action);
}

function createAppointmentHandler(applyAction) {
  return createActionHandler('appointments', (appointments, action, request) =>
    updateItem(appointments, action.itemId, (item) => applyAction(item, action, request)),
  );
}

export const PHONE_APPOINTMENT_ROUTES = [
  { endpoint: phoneAppointmentsApi.create, handle: createAppointment },
  { endpoint: phoneAppointmentsApi.edit, handle: createAppointmentHandler(editAppointment) },
  {
    endpoint: phoneAppointmentsApi.withdraw,
    handle: createAppointmentHandler(withdrawAppointment),
  },
  {
    endpoint: phoneAppointmentsApi.requestReturnVisit,
    handle: createAppointmentHandler((item, { note }) => applyReturnVisit(item, note)),
  },
  {
    endpoint: phoneAppointmentsApi.reportNoAccess,
    handle: createAppointmentHandler(reportNoAccess),
  },
  {
    endpoint: phoneAppointmentsApi.searchClients,
    handle: ({ state, query }) => ({
      items: state.clients.filter(({ name }) => matchesSearch(query.search, name)),
    }),
  },
];
