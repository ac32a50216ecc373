import { z } from 'zod';

import { paymentRequestSchema } from './licence';
import { storedIdSchema, instantSchema, optionalNameSchema } from './primitives';

export const DEVICE_PLATFORMS = ['ios', 'android'] as const;
export const DEVICE_STATUSES = ['pending', 'active', 'suspended', 'removed'] as const;
export type DeviceStatus = (typeof DEVICE_STATUSES)[number];

export const deviceSchema = z.object({
  id: storedIdSchema,
  userId: storedIdSchema,
  companyId: storedIdSchema,
  platform: z.enum(DEVICE_PLATFORMS),
  name: z.string(),
  pushInterest: z.string(),
  status: z.enum(DEVICE_STATUSES),
  licenceExpiresAt: instantSchema.nullable(),
  lastPaidAt: instantSchema.nullable(),
  /** Until then, a replaced phone or a deactivated person's can still deliver its unsent work. */
  deliveryEndsAt: instantSchema.nullable().default(null),
  registeredAt: instantSchema,
  lastSeenAt: instantSchema,
});
export type Device = z.infer<typeof deviceSchema>;

export const currentDeviceSchema = deviceSchema.extend({
  /** While true, the server refuses the company's photos. */
  isStorageFull: z.boolean().default(false),
});

export const deviceApprovalSchema = paymentRequestSchema
  .pick({ deviceIds: true })
  .extend({ payment: paymentRequestSchema.optional() });
export type DeviceApproval = z.infer<typeof deviceApprovalSchema>;

export const deviceRegistrationSchema = z.object({
  installationId: optionalNameSchema.min(8, 'Use at least 8 characters'),
  platform: z.enum(DEVICE_PLATFORMS),
  name: optionalNameSchema.optional(),
});
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;

export const deviceUpdateSchema = z.object({
  status: z.enum(DEVICE_STATUSES).exclude(['pending']),
});
export type DeviceUpdate = z.infer<typeof deviceUpdateSchema>;
