import type { ReportDetails } from '@crewdocket/domain/schemas/reportDetails';

import { Button } from '@/components/ui/Button';
import { useClient } from '@/hooks/console/clients';
import { useInvoicing } from '@/hooks/console/useInvoicing';

import { MailButton } from './MailButton';
import { MailReportDialog } from './MailReportDialog';

export function ReportActions({ report }: { report: ReportDetails }) {
  const client = useClient(report.clientId);
  const invoicing = useInvoicing();
  const isInvoiced = report.invoicedAt !== null;

  return (
    <>
      <Button
        small
        label={isInvoiced ? 'Mark as not invoiced' : 'Mark as invoiced'}
        variant="secondary"
        loading={invoicing.isPending}
        onPress={() => invoicing.markReports([report.id], !isInvoiced)}
      />
      <MailButton
        label="Mail to client"
        isLoading={client.isLoading}
        renderDialog={(onClose) => (
          <MailReportDialog
            report={report}
            clientEmail={client.data?.email ?? ''}
            onClose={onClose}
          />
        )}
      />
    </>
  );
}
