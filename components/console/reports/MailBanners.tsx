import type { Mail, MailStatus } from '@crewdocket/domain/schemas/mail';
import type { ReportDetails } from '@crewdocket/domain/schemas/reportDetails';

import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/contexts/FormatterContext';
import { useCancelMail, useReportMails } from '@/hooks/console/mail';
import { describeMail, MAIL_STATUS_STYLES } from '@/lib/console/mailText';
import { showErrorToast } from '@/lib/toasts';

const CANCEL_LABELS: Partial<Record<MailStatus, string>> = {
  queued: 'Do not send',
  held: 'Do not send',
  failed: 'Dismiss',
};

/** One banner for each mail of the report. */
export function MailBanners({ report }: { report: ReportDetails }) {
  const formatter = useFormatter();
  const mails = useReportMails(report.id).data?.items ?? [];
  const { mutateAsync } = useCancelMail();

  function cancelMail(mailId: string): void {
    mutateAsync({ params: { id: report.id, mailId } }).catch(showErrorToast);
  }

  function renderMail(mail: Mail) {
    const { label, tone } = MAIL_STATUS_STYLES[mail.status];
    const cancelLabel = CANCEL_LABELS[mail.status];
    const isOutdated = mail.status === 'sent' && mail.reportRevision !== report.revision;
    return (
      <Banner
        key={mail.id}
        icon="mail"
        tone={isOutdated ? 'neutral' : tone}
        title={isOutdated ? 'Sent before the last correction.' : `${label}.`}
        action={
          cancelLabel === undefined
            ? undefined
            : { label: cancelLabel, onPress: () => cancelMail(mail.id) }
        }
      >
        {describeMail(mail, formatter)}
      </Banner>
    );
  }

  return mails.map(renderMail);
}
