import { templatesApi } from '@crewdocket/domain/api/templates';
import type { NamedTemplate } from '@crewdocket/domain/schemas/namedTemplate';

import { usePagedList } from '../useApiList';
import { useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';

export function useNamedTemplatesQuery() {
  return useApiQuery(templatesApi.listNamed, {}, { dependsOn: ['template'] });
}

/** The default one first, archived ones included. Empty while loading. */
export function useNamedTemplates(): NamedTemplate[] {
  return useNamedTemplatesQuery().data?.items ?? [];
}

/** A null `id` means the default template. */
export function useNamedTemplate(id: string | null): NamedTemplate | undefined {
  return useNamedTemplates().find((template) =>
    id === null ? template.isDefault : template.id === id,
  );
}

export function useStarterTemplates() {
  return useApiQuery(templatesApi.listStarters, {}, { dependsOn: ['company'] });
}

export function useCreateNamedTemplate() {
  return useApiMutation(templatesApi.createNamed, { changes: ['template'] });
}

export function useUpdateNamedTemplate() {
  return useApiMutation(templatesApi.updateNamed, { changes: ['template'] });
}

export function useTemplateVersions(namedTemplateId: string) {
  return usePagedList(
    templatesApi.list,
    { namedTemplateId, limit: 10 },
    { dependsOn: ['template'] },
  );
}

export function useCreateTemplate() {
  return useApiMutation(templatesApi.create, { changes: ['template'] });
}
