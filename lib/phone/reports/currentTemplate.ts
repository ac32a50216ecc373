import { createApiError } from '@crewdocket/domain/errors';
import { createMessage } from '@crewdocket/domain/i18n/message';
import type { SyncedTemplate } from '@crewdocket/domain/schemas/template';
import { maxBy } from 'es-toolkit/array/maxBy';

import { hasUnreadableRecords, type Replica } from '../replica/replica';

/**
 * The current version of a named template, or of the default one for a null `namedTemplateId`.
 * Undefined when it is not downloaded yet. Throws when this app may be too old to read it.
 */
export function findCurrentTemplate(
  replica: Replica,
  namedTemplateId: string | null,
): SyncedTemplate | undefined {
  const versions = replica.records.templates.filter((template) =>
    namedTemplateId === null ? template.isDefault : template.namedTemplateId === namedTemplateId,
  );
  if (versions.length === 0 && hasUnreadableRecords(replica, ['templates'])) {
    throw createApiError('update_required', {
      message: createMessage('error.templateNeedsUpdate'),
    });
  }
  // An interrupted download can leave the previous version beside the current one.
  return maxBy(versions, ({ version }) => version);
}

export function requireCurrentTemplate(
  replica: Replica,
  namedTemplateId: string | null,
): SyncedTemplate {
  const template = findCurrentTemplate(replica, namedTemplateId);
  if (template === undefined) {
    throw createApiError('unavailable', { message: createMessage('error.templateNotDownloaded') });
  }
  return template;
}
