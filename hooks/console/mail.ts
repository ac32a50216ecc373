import { mailApi } from '@crewdocket/domain/api/mail';
import { reportsApi } from '@crewdocket/domain/api/reports';

import { useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';

export function useReportMails(id: string) {
  return useApiQuery(mailApi.list, { params: { id } }, { dependsOn: ['report'] });
}

export function useMailReport() {
  return useApiMutation(reportsApi.mail, { changes: ['report'] });
}

export function useCancelMail() {
  return useApiMutation(mailApi.cancel, { changes: ['report'] });
}

export function useMailingPreview(ids: string[]) {
  return useApiQuery(
    mailApi.previewMailing,
    { body: { ids } },
    { dependsOn: ['client'], gcTime: 0 },
  );
}

export function useQueueMailing() {
  return useApiMutation(mailApi.queueMailing, { changes: ['report'] });
}
