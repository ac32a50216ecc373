import { UNCONFIRMED_SENDER_MESSAGE } from '@crewdocket/domain/schemas/reportActions';
import type { ReportDetails } from '@crewdocket/domain/schemas/reportDetails';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useAccount } from '@/contexts/AccountContext';
import { useClient } from '@/hooks/console/clients';
import { useInvoicing } from '@/hooks/console/useInvoicing';

import { MailReportDialog } from './MailReportDialog';

const UNCONFIRMED_SENDER_PROMPT = {
  title: 'Your address is not confirmed',
  message: UNCONFIRMED_SENDER_MESSAGE,
  confirmLabel: 'Open Account',
};

export function ReportActions({ report }: { report: ReportDetails }) {
  const router = useRouter();
  const { user } = useAccount();
  const { confirm, confirmDialog } = useConfirmDialog();
  const client = useClient(report.clientId);
  const invoicing = useInvoicing();
  const [isMailOpen, setIsMailOpen] = useState(false);
  const isInvoiced = report.invoicedAt !== null;

  async function openMailDialog(): Promise<void> {
    if (user.emailConfirmedAt !== null) {
      setIsMailOpen(true);
    } else if (await confirm(UNCONFIRMED_SENDER_PROMPT)) {
      router.navigate('/console/account');
    }
  }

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
        onPress={() => void openMailDialog()}
      />
      {isMailOpen && !client.isLoading && (
        <MailReportDialog
          report={report}
          clientEmail={client.data?.email ?? ''}
          onClose={() => setIsMailOpen(false)}
        />
      )}
      {confirmDialog}
    </>
  );
}
