import type { AppointmentInput } from '@crewdocket/domain/schemas/appointment';
import { and, eq, not } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { clients } from '../db/schema/clients';
import { namedTemplates } from '../db/schema/templates';
import { defineStatement, type Placeholders } from '../db/statement';

const selectUsualTemplate = defineStatement(
  (tx, { clientId }: Placeholders<{ clientId: string }>) =>
    tx
      .select({ id: namedTemplates.id })
      .from(clients)
      .innerJoin(namedTemplates, eq(namedTemplates.id, clients.namedTemplateId))
      .where(and(eq(clients.id, clientId), not(namedTemplates.archived))),
);

/** New work that omits `namedTemplateId` takes its client's usual one. Null asks for the default. */
export async function applyUsualTemplate<
  Input extends Pick<AppointmentInput, 'clientId' | 'namedTemplateId'>,
>(tx: Transaction, input: Input): Promise<Input> {
  if (input.namedTemplateId !== undefined || !input.clientId) {
    return input;
  }
  const [usual] = await selectUsualTemplate(tx, { clientId: input.clientId });
  return { ...input, namedTemplateId: usual?.id ?? null };
}
