import { createApiError } from '@crewdocket/domain/errors';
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
    throw createApiError('update_required', { message: 'Update the app to fill in this report.' });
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
    const message = 'The report form is not on this phone yet. Connect and try again.';
    throw createApiError('unavailable', { message });
  }
  return template;
}
