import type { Report } from '@crewdocket/domain/schemas/report';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { useClient } from '@/hooks/console/clients';
import { useDownloadPdf } from '@/hooks/console/reports';
import { useInvoicing } from '@/hooks/console/useInvoicing';

import { MailReportDialog } from './MailReportDialog';

export function ReportActions({ report }: { report: Report }) {
  const client = useClient(report.clientId);
  const downloadPdf = useDownloadPdf();
  const invoicing = useInvoicing();
  const [isMailOpen, setIsMailOpen] = useState(false);
  const isInvoiced = report.invoicedAt !== null;

  return (
    <>
      <Button
        small
        label={isInvoiced ? 'Mark as not invoiced' : 'Mark as invoiced'}
        variant="secondary"
        loading={invoicing.isPending}
        onPress={() => invoicing.markReports({ ids: [report.id] }, !isInvoiced)}
      />
      <Button
        small
        label="Mail to client"
        variant="secondary"
        icon="mail"
        loading={isMailOpen && client.isLoading}
        onPress={() => setIsMailOpen(true)}
      />
      <Button
        small
        label="Export PDF"
        icon="download"
        loading={downloadPdf.isPending}
        onPress={() => downloadPdf.mutate(report)}
      />
      {isMailOpen && !client.isLoading && (
        <MailReportDialog
          report={report}
          clientEmail={client.data?.email ?? ''}
          onClose={() => setIsMailOpen(false)}
        />
      )}
    </>
  );
}
