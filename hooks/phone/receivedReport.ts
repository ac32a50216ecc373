import { reportsApi } from '@crewdocket/domain/api/reports';
import { templatesApi } from '@crewdocket/domain/api/templates';
import { buildPdfFileName } from '@crewdocket/domain/rules/reportFileName';
import { getRuntimeLocale } from '@crewdocket/domain/schemas/locale';
import type { ReportSummary } from '@crewdocket/domain/schemas/report';
import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import { useApi } from '@/contexts/ApiContext';
import { usePhoneServices } from '@/contexts/ServicesContext';
import { showErrorToast } from '@/lib/toasts';

/** Downloads a report that is not stored on this phone, with its template version. */
export function useReceivedReport(id: string) {
  const api = useApi();

  async function fetchReport(signal: AbortSignal) {
    const report = await api.request(reportsApi.get, { params: { id } }, { signal });
    const params = { id: report.templateId };
    return { report, template: await api.request(templatesApi.get, { params }, { signal }) };
  }
  return useQuery({
    queryKey: ['receivedReport', id],
    queryFn: ({ signal }) => fetchReport(signal),
  });
}

export function useSharePdf() {
  const { documentLanguage } = useAccount().company;
  const api = useApi();
  const { sharing } = usePhoneServices();

  async function sharePdf(report: Pick<ReportSummary, 'id' | 'number' | 'heading'>): Promise<void> {
    const input = { params: { id: report.id }, query: { locale: getRuntimeLocale() } };
    const pdf = await api.request(reportsApi.getPdf, input);
    await sharing.sharePdf(pdf, buildPdfFileName(report, documentLanguage));
  }
  return useMutation({ mutationFn: sharePdf, onError: showErrorToast });
}
