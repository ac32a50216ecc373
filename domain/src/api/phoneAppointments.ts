import { z } from 'zod';

import type { Endpoint } from './endpoint';
import { appointmentSchema } from '../schemas/appointment';
import {
  appointmentReviewSchema,
  clientSearchQuerySchema,
  foundClientSchema,
  noAccessSchema,
  phoneAppointmentInputSchema,
  phoneEditSchema,
  returnVisitSchema,
} from '../schemas/phoneAppointment';
import { idParamsSchema } from '../schemas/primitives';
import { queuedActionSchema } from '../schemas/work';

export const phoneAppointmentsApi = {
  create: {
    method: 'POST',
    path: '/me/appointments',
    access: 'phone',
    summary: 'Create an appointment that is assigned to the caller; idempotent on id',
    body: phoneAppointmentInputSchema,
    response: idParamsSchema,
  },
  edit: {
    method: 'PATCH',
    path: '/me/appointments/:id',
    access: 'phone',
    summary: "Edit the caller's appointment: as its author until it is started, or as a manager",
    params: idParamsSchema,
    body: phoneEditSchema,
    response: idParamsSchema,
  },
  withdraw: {
    method: 'POST',
    path: '/me/appointments/:id/withdrawal',
    access: 'phone',
    summary: 'Delete an appointment that the caller created and nobody has started',
    params: idParamsSchema,
    body: queuedActionSchema,
    response: idParamsSchema,
  },
  requestReturnVisit: {
    method: 'POST',
    path: '/appointments/:id/return-visit',
    access: 'phone',
    summary: 'Ask the office for another visit; open to former assignees',
    params: idParamsSchema,
    body: returnVisitSchema,
    response: idParamsSchema,
  },
  reportNoAccess: {
    method: 'POST',
    path: '/appointments/:id/no-access',
    access: 'phone',
    summary: "Stop the caller's clock, cancel the visit and ask the office for another",
    params: idParamsSchema,
    body: noAccessSchema,
    response: idParamsSchema,
  },
  searchClients: {
    method: 'GET',
    path: '/me/client-search',
    access: 'manager_phone',
    summary: 'Get the best few clients for typed text',
    query: clientSearchQuerySchema,
    response: z.object({ items: z.array(foundClientSchema) }),
  },
  review: {
    method: 'POST',
    path: '/appointments/:id/review',
    access: 'console',
    summary: 'Mark an appointment from a phone as reviewed, and link or add its client',
    params: idParamsSchema,
    body: appointmentReviewSchema,
    response: appointmentSchema,
  },
} as const satisfies Record<string, Endpoint>;
