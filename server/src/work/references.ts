import { createInputError } from '@crewdocket/domain/errors';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { difference } from 'es-toolkit';

import type { Transaction } from '../db/database';
import { appointments } from '../db/schema/appointments';
import { clients } from '../db/schema/clients';
import { projects } from '../db/schema/projects';
import { users } from '../db/schema/users';
import { defineStatement, type Placeholders } from '../db/statement';
import { IS_ACTIVE_USER } from '../users/queries';

interface References {
  assigneeIds?: string[];
  projectId?: string | null;
  clientId?: string | null;
  appointmentId?: string | null;
}

const selectActiveUsers = defineStatement((tx, { ids }: Placeholders<{ ids: string[] }>) =>
  tx
    .select({ id: users.id })
    .from(users)
    .where(and(sql`${users.id} = any(${ids})`, IS_ACTIVE_USER)),
);

const selectProjectId = defineStatement((tx, { id }: Placeholders<{ id: string }>) =>
  tx.select({ id: projects.id }).from(projects).where(eq(projects.id, id)),
);

async function assertAssignable(tx: Transaction, ids: string[]): Promise<void> {
  const activeUsers = ids.length > 0 ? await selectActiveUsers(tx, { ids }) : [];
  if (activeUsers.length !== ids.length) {
    throw createInputError({ assigneeIds: 'One of these people is not in the team' });
  }
}

/**
 * Throws a field error for an id in `input` that names no usable record. Ids that `current`
 * already holds are accepted, so that a deactivated assignee does not block other edits.
 */
export async function assertValidReferences(
  tx: Transaction,
  input: References,
  current: References = {},
): Promise<void> {
  const { assigneeIds = [], projectId, clientId, appointmentId } = input;
  await assertAssignable(tx, difference(assigneeIds, current.assigneeIds ?? []));

  if (projectId && (await selectProjectId(tx, { id: projectId })).length === 0) {
    throw createInputError({ projectId: 'This project does not exist' });
  }
  if (clientId) {
    const isLinkable = and(eq(clients.id, clientId), isNull(clients.deletedAt));
    if ((await tx.$count(clients, isLinkable)) === 0) {
      throw createInputError({ clientId: 'This client does not exist' });
    }
  }
  if (appointmentId && appointmentId !== current.appointmentId) {
    const isLinkable = and(eq(appointments.id, appointmentId), isNull(appointments.deletedAt));
    if ((await tx.$count(appointments, isLinkable)) === 0) {
      throw createInputError({ appointmentId: 'This appointment does not exist' });
    }
  }
}
