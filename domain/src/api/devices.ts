import { z } from 'zod';

import type { Endpoint } from './endpoint';
import {
  currentDeviceSchema,
  deviceApprovalSchema,
  deviceRegistrationSchema,
  deviceSchema,
  deviceUpdateSchema,
} from '../schemas/device';
import { idParamsSchema, idSchema, instantSchema } from '../schemas/primitives';
import { createPageSchema, pageQuerySchema } from '../schemas/query';

const SERVER_STATE = {
  /** A phone corrects its clock by it. */
  serverTime: instantSchema,
  /** Changes whenever the database may have been restored. A phone then sends its inventory. */
  databaseEpoch: z.string().default(''),
};

export const devicesApi = {
  register: {
    method: 'POST',
    path: '/devices',
    access: 'phone_session',
    summary: 'Find or create the device of an installation, and bind the session to it',
    body: deviceRegistrationSchema,
    response: deviceSchema.extend(SERVER_STATE),
  },
  getCurrent: {
    method: 'GET',
    path: '/me/device',
    access: 'phone_session',
    summary: 'Get the device of this session',
    response: currentDeviceSchema.extend(SERVER_STATE),
  },
  list: {
    method: 'GET',
    path: '/devices',
    access: 'console',
    summary: 'List the devices of the company, newest first',
    query: pageQuerySchema,
    response: createPageSchema(deviceSchema),
  },
  update: {
    method: 'PATCH',
    path: '/devices/:id',
    access: 'console',
    summary: 'Approve, suspend or remove a device',
    params: idParamsSchema,
    body: deviceUpdateSchema,
    response: deviceSchema,
  },
  approve: {
    method: 'POST',
    path: '/devices/approve',
    access: 'console',
    summary:
      'Approve several devices, with one payment for unlicensed ones; idempotent on paymentId',
    body: deviceApprovalSchema,
  },
  approveAsReplacement: {
    method: 'POST',
    path: '/devices/:id/replace',
    access: 'console',
    summary: 'Merge a pending device into an earlier device of its owner, keeping the licence',
    params: idParamsSchema,
    body: z.object({ replacedDeviceId: idSchema }),
    response: deviceSchema,
  },
} as const satisfies Record<string, Endpoint>;
