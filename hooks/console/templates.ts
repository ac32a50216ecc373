import { templatesApi } from '@crewdocket/domain/api/templates';

import { usePagedList } from '../useApiList';
import { useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';

export function useLatestTemplate() {
  return useApiQuery(templatesApi.getCurrent, {}, { dependsOn: ['template'] });
}

export function useTemplateVersions() {
  return usePagedList(templatesApi.list, { limit: 10 }, { dependsOn: ['template'] });
}

export function useCreateTemplate() {
  return useApiMutation(templatesApi.create, { changes: ['template'] });
}
