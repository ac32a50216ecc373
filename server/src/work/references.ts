import { createInputError, type FieldErrors } from '@crewdocket/domain/errors';
import { createMessage } from '@crewdocket/domain/i18n/message';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { difference } from 'es-toolkit';

import type { Transaction } from '../db/database';
import { requireRow } from '../db/rows';
import { appointments } from '../db/schema/appointments';
import { clients } from '../db/schema/clients';
import { companies } from '../db/schema/companies';
import { projects } from '../db/schema/projects';
import { namedTemplates } from '../db/schema/templates';
import { users } from '../db/schema/users';
import { defineStatement, type Placeholders } from '../db/statement';
import { IS_ACTIVE_USER } from '../users/queries';

interface References {
  assigneeIds?: string[];
  projectId?: string | null;
  clientId?: string | null;
  appointmentId?: string | null;
  namedTemplateId?: string | null;
}

const countUsableRecords = defineStatement((tx, ids: Placeholders<References>) =>
  tx
    .select({
      users: tx.$count(users, and(sql`${users.id} = any(${ids.assigneeIds})`, IS_ACTIVE_USER)),
      projects: tx.$count(projects, eq(projects.id, ids.projectId)),
      // The lock makes a concurrent merge or deletion wait, and then see the new reference.
      clients: sql<number>`(select count(*)::integer from (
        select from ${clients} where id = ${ids.clientId} and deleted_at is null for share
      ) as client)`,
      namedTemplates: tx.$count(namedTemplates, eq(namedTemplates.id, ids.namedTemplateId)),
      appointments: tx.$count(
        appointments,
        and(eq(appointments.id, ids.appointmentId), isNull(appointments.deletedAt)),
      ),
    })
    .from(companies),
);

/**
 * Returns the error of the first id in `input` that names no usable record. Ids that `current`
 * already holds are accepted, so that a deactivated assignee does not block other edits.
 */
export async function findReferenceError(
  tx: Transaction,
  input: References,
  current: References = {},
): Promise<FieldErrors | undefined> {
  const { projectId = null, appointmentId = null, namedTemplateId = null } = input;
  const clientId = input.clientId === current.clientId ? null : (input.clientId ?? null);
  const assigneeIds = difference(input.assigneeIds ?? [], current.assigneeIds ?? []);
  const counts = requireRow(
    await countUsableRecords(tx, {
      assigneeIds,
      projectId,
      clientId,
      appointmentId,
      namedTemplateId,
    }),
  );

  if (counts.users !== assigneeIds.length) {
    return { assigneeIds: 'One of these people is not in the team' };
  }
  if (projectId && counts.projects === 0) {
    return { projectId: 'This project does not exist' };
  }
  if (clientId && counts.clients === 0) {
    return { clientId: createMessage('validation.unknownClient') };
  }
  if (namedTemplateId && counts.namedTemplates === 0) {
    return { namedTemplateId: createMessage('validation.unknownTemplate') };
  }
  if (appointmentId && appointmentId !== current.appointmentId && counts.appointments === 0) {
    return { appointmentId: createMessage('validation.unknownAppointment') };
  }
  return undefined;
}

export async function assertValidReferences(
  tx: Transaction,
  input: References,
  current?: References,
): Promise<void> {
  const error = await findReferenceError(tx, input, current);
  if (error !== undefined) {
    throw createInputError(error);
  }
}
