// What a retired phone may do: empty its outbox, and read nothing.
import { activitiesApi } from '@crewdocket/domain/api/activities';
import { alertsApi } from '@crewdocket/domain/api/alerts';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { devicesApi } from '@crewdocket/domain/api/devices';
import type { Endpoint } from '@crewdocket/domain/api/endpoint';
import { hoursApi } from '@crewdocket/domain/api/hours';
import { phoneAppointmentsApi } from '@crewdocket/domain/api/phoneAppointments';
import { recoveryApi } from '@crewdocket/domain/api/recovery';
import { reportsApi } from '@crewdocket/domain/api/reports';

import { createReceipt } from '../http/responses';

/** These respond only with the phone's own device, or with what the phone sent. */
const RECEIPT_ENDPOINTS = new Set<Endpoint>([
  activitiesApi.markSeen,
  alertsApi.markRead,
  appointmentsApi.markSeen,
  appointmentsApi.startClock,
  appointmentsApi.stopClock,
  devicesApi.getCurrent,
  hoursApi.recordTap,
  phoneAppointmentsApi.create,
  phoneAppointmentsApi.edit,
  phoneAppointmentsApi.reportNoAccess,
  phoneAppointmentsApi.requestReturnVisit,
  phoneAppointmentsApi.withdraw,
  recoveryApi.findMissing,
  recoveryApi.restoreAppointment,
  recoveryApi.restoreTemplate,
  reportsApi.markPhotosLost,
  reportsApi.submit,
  reportsApi.uploadPhoto,
]);

/** These respond with the office's current record. */
const RECORD_ENDPOINTS = new Set<Endpoint>([
  activitiesApi.changeStatus,
  appointmentsApi.changeStatus,
]);

export function isDeliveryEndpoint(endpoint: Endpoint): boolean {
  return RECEIPT_ENDPOINTS.has(endpoint) || RECORD_ENDPOINTS.has(endpoint);
}

/** Reduces a record of the office to its id. */
export function toDeliveryReceipt(endpoint: Endpoint, params: unknown, result: unknown): unknown {
  return RECORD_ENDPOINTS.has(endpoint) ? createReceipt(params) : result;
}
