import { DEVICE_PLATFORMS, DEVICE_STATUSES } from '@crewdocket/domain/schemas/device';
import {
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineCompanyPolicy, defineIdColumn, defineOptionalText, instant } from './columns';
import { defineCompanyIdColumn, defineReference } from './companies';
import { users } from './users';

export const devicePlatform = pgEnum('device_platform', DEVICE_PLATFORMS);
export const deviceStatus = pgEnum('device_status', DEVICE_STATUSES);

export const devices = pgTable(
  'devices',
  {
    id: defineIdColumn(),
    companyId: uuid().notNull(),
    userId: uuid().notNull(),
    installationHash: text().notNull(),
    platform: devicePlatform().notNull(),
    name: defineOptionalText(),
    pushInterest: defineIdColumn(),
    status: deviceStatus().notNull().default('pending'),
    licenceExpiresAt: instant(),
    lastPaidAt: instant(),
    deliveryEndsAt: instant(),
    registeredAt: instant().notNull(),
    lastSeenAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    defineReference('devices_user_fk', [table.companyId, table.userId], users),
    unique('devices_installation_key').on(table.companyId, table.userId, table.installationHash),
    defineCompanyPolicy(table.companyId),
  ],
);

export const licencePayments = pgTable(
  'licence_payments',
  {
    id: uuid().notNull(),
    companyId: defineCompanyIdColumn(),
    payerId: uuid().notNull(),
    deviceIds: uuid().array().notNull(),
    amountCents: integer().notNull(),
    currency: text().notNull(),
    paidAt: instant().notNull(),
    periodMonths: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    index('licence_payments_paid_at_idx').on(table.companyId, table.paidAt),
    defineCompanyPolicy(table.companyId),
  ],
);
