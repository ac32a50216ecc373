import { errorBodySchema } from '@crewdocket/domain/errors';
import { activitySchema } from '@crewdocket/domain/schemas/activity';
import { appointmentSchema } from '@crewdocket/domain/schemas/appointment';
import { clientSchema } from '@crewdocket/domain/schemas/client';
import { companySchema } from '@crewdocket/domain/schemas/company';
import { deviceSchema } from '@crewdocket/domain/schemas/device';
import { licencePaymentSchema } from '@crewdocket/domain/schemas/licence';
import { projectSchema } from '@crewdocket/domain/schemas/project';
import { reportSchema } from '@crewdocket/domain/schemas/report';
import { sessionGrantSchema } from '@crewdocket/domain/schemas/session';
import { templateSchema } from '@crewdocket/domain/schemas/template';
import { userSchema } from '@crewdocket/domain/schemas/user';
import { z } from 'zod';

const SHARED_SCHEMAS = {
  Activity: activitySchema,
  Appointment: appointmentSchema,
  Client: clientSchema,
  Company: companySchema,
  Device: deviceSchema,
  Error: errorBodySchema,
  LicencePayment: licencePaymentSchema,
  Project: projectSchema,
  Report: reportSchema,
  ReportTemplate: templateSchema,
  SessionGrant: sessionGrantSchema,
  User: userSchema,
};

/** A schema with an `id` becomes a component that the routes refer to, instead of a copy in each. */
export function nameSharedSchemas(): void {
  for (const [id, schema] of Object.entries(SHARED_SCHEMAS)) {
    z.globalRegistry.add(schema, { id });
  }
}
