import { createApiError } from '@crewdocket/domain/errors';
import type { TemplateCopy } from '@crewdocket/domain/schemas/recovery';
import { eq, isNotNull } from 'drizzle-orm';

import { addToNotice } from './notice';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import { namedTemplates, templates } from '../db/schema/templates';
import { getCurrentTemplate, lockTemplates } from '../templates/queries';

/** Per company. Every export reads all versions, so phones must not add them without bound. */
const MAX_RECOVERED_VERSION_COUNT = 200;

/** Does nothing when the version exists. A lost named template returns as an archived one. */
export async function restoreTemplate(context: WriteContext, copy: TemplateCopy): Promise<void> {
  const { tx, companyId, now } = context;
  const { id, version, fields } = copy;
  await lockTemplates(context);
  if ((await tx.$count(templates, eq(templates.id, id))) > 0) {
    return;
  }
  const recoveredCount = await tx.$count(templates, isNotNull(templates.recoveredAt));
  if (recoveredCount >= MAX_RECOVERED_VERSION_COUNT) {
    const message = `At most ${MAX_RECOVERED_VERSION_COUNT} template versions can be recovered.`;
    throw createApiError('conflict', { message });
  }

  const namedTemplateId =
    copy.namedTemplateId ?? (await getCurrentTemplate(tx, null)).namedTemplateId;
  const name = copy.name || 'Recovered template';
  const recoveredAt = now.toISOString();
  await tx
    .insert(namedTemplates)
    .values({ id: namedTemplateId, companyId, name, archived: true })
    .onConflictDoNothing();
  await tx.insert(templates).values({
    id,
    companyId,
    namedTemplateId,
    version,
    fields,
    recoveredAt,
    createdAt: recoveredAt,
  });
  await recordChange(context, { recordType: 'template', recordIds: [id], action: 'recovered' });
  await addToNotice(context, { templateCount: 1 });
}
