// A phone's ids can be weeks old. One that is no longer usable is dropped, so that the work arrives.
import type { PhoneFields } from '@crewdocket/domain/schemas/phoneAppointment';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import { APPOINTMENT_ASSIGNEE_IDS } from '../appointments/select';
import type { RequestContext } from '../context';
import type { Transaction } from '../db/database';
import { appointments } from '../db/schema/appointments';
import { clients } from '../db/schema/clients';
import { namedTemplates } from '../db/schema/templates';

/** Follows a merge. The lock makes a concurrent merge or deletion wait, and see the new reference. */
async function findCurrentClientId(tx: Transaction, id: string | null): Promise<string | null> {
  const [client] =
    id === null ? [] : await tx.select().from(clients).where(eq(clients.id, id)).for('share');
  if (client === undefined) {
    return null;
  }
  return client.deletedAt === null ? client.id : findCurrentClientId(tx, client.mergedIntoId);
}

async function hasAssignment({ tx, actor }: RequestContext, condition: SQL): Promise<boolean> {
  const rows = await tx
    .select({ id: appointments.id })
    .from(appointments)
    .where(and(condition, sql`${actor.userId} = any(${APPOINTMENT_ASSIGNEE_IDS})`))
    .limit(1);
  return rows.length > 0;
}

/** A link reveals the client's access notes, so an employee can link only a client of their own. */
async function resolveClientId(context: RequestContext, id: string): Promise<string | null> {
  const currentId = await findCurrentClientId(context.tx, id);
  if (currentId === null || context.actor.role === 'manager') {
    return currentId;
  }
  return (await hasAssignment(context, eq(appointments.clientId, currentId))) ? currentId : null;
}

/** A project brings its client with it, so a phone can link only one that its user works on. */
export async function resolveProjectId(
  context: RequestContext,
  id: string,
): Promise<string | null> {
  return (await hasAssignment(context, eq(appointments.projectId, id))) ? id : null;
}

async function resolveTemplateId(tx: Transaction, id: string): Promise<string | null> {
  return (await tx.$count(namedTemplates, eq(namedTemplates.id, id))) > 0 ? id : null;
}

export async function resolveReferences<Fields extends Partial<PhoneFields>>(
  context: RequestContext,
  fields: Fields,
): Promise<Fields> {
  const resolved = { ...fields };
  if (fields.clientId) {
    resolved.clientId = await resolveClientId(context, fields.clientId);
  }
  if (fields.namedTemplateId) {
    resolved.namedTemplateId = await resolveTemplateId(context.tx, fields.namedTemplateId);
  }
  return resolved;
}
