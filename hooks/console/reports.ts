import { reportsApi } from '@crewdocket/domain/api/reports';
import { buildPdfFileName } from '@crewdocket/domain/rules/reportFileName';
import { getRuntimeLocale } from '@crewdocket/domain/schemas/locale';
import type { ReportFilter, ReportSummary } from '@crewdocket/domain/schemas/report';
import { useMutation } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import { useApi } from '@/contexts/ApiContext';
import { saveFile } from '@/lib/console/saveFile';
import { showErrorToast } from '@/lib/toasts';

import { usePagedList } from '../useApiList';
import { useApiQuery } from '../useApiQuery';

export function useReports(filter: ReportFilter) {
  return usePagedList(reportsApi.list, filter, { dependsOn: ['report'] });
}

export function useReportCount(filter: ReportFilter) {
  return useApiQuery(reportsApi.count, { query: filter }, { dependsOn: ['report'] });
}

export function useMatchingReports(filter: ReportFilter, { enabled = true } = {}) {
  return useApiQuery(reportsApi.listIds, { query: filter }, { dependsOn: ['report'], enabled });
}

export function useReport(id: string) {
  return useApiQuery(
    reportsApi.get,
    { params: { id } },
    { dependsOn: ['report', 'appointment', 'project', 'time_entry'] },
  );
}

/** A photo is addressed by its content, so it is never refetched. */
export function useReportPhoto(reportId: string, hash: string, size: 'full' | 'thumbnail') {
  return useApiQuery(
    reportsApi.getPhoto,
    { params: { id: reportId, hash }, query: { size } },
    { dependsOn: [], staleTime: Infinity },
  );
}

export function useDownloadPdf() {
  const { documentLanguage } = useAccount().company;
  const api = useApi();
  return useMutation({
    mutationFn: ({ id }: ReportSummary) =>
      api.request(reportsApi.getPdf, { params: { id }, query: { locale: getRuntimeLocale() } }),
    onSuccess: (pdf, report) => saveFile(pdf, buildPdfFileName(report, documentLanguage)),
    onError: showErrorToast,
  });
}
