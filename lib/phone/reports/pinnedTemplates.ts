// A report's template version is stored as a record, which outlives newer versions and a sign-out.
import { templatesApi } from '@crewdocket/domain/api/templates';
import type { ReportTemplate } from '@crewdocket/domain/schemas/template';
import { unionBy } from 'es-toolkit/array/unionBy';

import type { EngineContext } from '../engineContext';
import { getRecordKey } from '../storage/recordStorage';
import { writeRecord } from '../storage/writeRecord';

export async function pinTemplate(context: EngineContext, template: ReportTemplate): Promise<void> {
  await writeRecord(context, getRecordKey('template', template.id), template);
  context.store.setState(({ templates }) => ({
    templates: unionBy(templates, [template], ({ id }) => id),
  }));
}

export function findPinnedTemplate(
  { store }: EngineContext,
  templateId: string,
): ReportTemplate | undefined {
  return store.getState().templates.find(({ id }) => id === templateId);
}

/** Replaces each unreadable template record, without which its draft cannot be opened. */
export async function downloadMissingTemplates(context: EngineContext): Promise<void> {
  for (const { templateId: id } of context.store.getState().reports) {
    if (findPinnedTemplate(context, id) === undefined) {
      await pinTemplate(context, await context.api.request(templatesApi.get, { params: { id } }));
    }
  }
}
