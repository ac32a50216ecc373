import type { Endpoint } from './endpoint';
import {
  appointmentInputSchema,
  appointmentListQuerySchema,
  appointmentSchema,
  appointmentStatusChangeSchema,
  appointmentUpdateSchema,
} from '../schemas/appointment';
import { idParamsSchema } from '../schemas/primitives';
import { createPageSchema } from '../schemas/query';
import { queuedActionSchema, seenReceiptSchema } from '../schemas/work';

export const appointmentsApi = {
  list: {
    method: 'GET',
    path: '/appointments',
    access: 'console',
    summary: 'List appointments by start time, or overdue ones by end time',
    query: appointmentListQuerySchema,
    response: createPageSchema(appointmentSchema),
  },
  create: {
    method: 'POST',
    path: '/appointments',
    access: 'console',
    summary: 'Create an appointment; idempotent on id',
    body: appointmentInputSchema,
    response: appointmentSchema,
  },
  get: {
    method: 'GET',
    path: '/appointments/:id',
    access: 'console',
    summary: 'Get an appointment',
    params: idParamsSchema,
    response: appointmentSchema,
  },
  update: {
    method: 'PATCH',
    path: '/appointments/:id',
    access: 'console',
    summary: 'Edit an appointment; a stale revision is a conflict',
    params: idParamsSchema,
    body: appointmentUpdateSchema,
    response: appointmentSchema,
  },
  delete: {
    method: 'DELETE',
    path: '/appointments/:id',
    access: 'console',
    summary: 'Delete an appointment; submitted reports are kept',
    params: idParamsSchema,
  },
  changeStatus: {
    method: 'PATCH',
    path: '/appointments/:id/status',
    access: 'member',
    summary:
      "Change the status. From a phone, in_progress starts and done stops the caller's clock",
    params: idParamsSchema,
    body: appointmentStatusChangeSchema,
    response: appointmentSchema,
  },
  startClock: {
    method: 'POST',
    path: '/appointments/:id/start',
    access: 'phone',
    summary: "Start the caller's clock without changing the status; open to former assignees",
    params: idParamsSchema,
    body: queuedActionSchema,
    response: idParamsSchema,
  },
  stopClock: {
    method: 'POST',
    path: '/appointments/:id/stop',
    access: 'phone',
    summary: "Stop the caller's clock without changing the status; open to former assignees",
    params: idParamsSchema,
    body: queuedActionSchema,
    response: idParamsSchema,
  },
  markSeen: {
    method: 'POST',
    path: '/appointments/:id/seen',
    access: 'phone',
    summary: 'Record that the caller opened the appointment',
    params: idParamsSchema,
    body: seenReceiptSchema,
    response: idParamsSchema,
  },
} as const satisfies Record<string, Endpoint>;
