import { createApiError } from '@crewdocket/domain/errors';
import type { ReportTemplate } from '@crewdocket/domain/schemas/template';
import { maxBy } from 'es-toolkit/array/maxBy';

import { hasUnreadableRecords, type Replica } from '../replica/replica';

/** An interrupted download can leave the previous version beside the current one. */
export function findCurrentTemplate({ records }: Replica): ReportTemplate | undefined {
  return maxBy(records.templates, ({ version }) => version);
}

export function requireCurrentTemplate(replica: Replica): ReportTemplate {
  if (hasUnreadableRecords(replica, ['templates'])) {
    throw createApiError('update_required', { message: 'Update the app to fill in this report.' });
  }
  const template = findCurrentTemplate(replica);
  if (template === undefined) {
    const message = 'The report form is not on this phone yet. Connect and try again.';
    throw createApiError('unavailable', { message });
  }
  return template;
}
