import { LIMITS } from '@crewdocket/domain/limits';
import { buildPdfFileName } from '@crewdocket/domain/rules/reportFileName';
import { getRuntimeLocale } from '@crewdocket/domain/schemas/locale';
import type { Report } from '@crewdocket/domain/schemas/report';
import {
  reportMailSchema,
  UNCONFIRMED_SENDER_MESSAGE,
  type ReportMail,
} from '@crewdocket/domain/schemas/reportActions';
import { useRouter } from 'expo-router';

import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { FormBody } from '@/components/form/FormBody';
import { FormTextField } from '@/components/form/FormTextField';
import { EMAIL_INPUT } from '@/components/form/inputPresets';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { Dialog } from '@/components/ui/Dialog';
import { useAccount } from '@/contexts/AccountContext';
import { useMailReport } from '@/hooks/console/reports';
import { useFormDraft } from '@/hooks/console/useFormDraft';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/lib/toasts';

interface MailReportDialogProps {
  report: Report;
  clientEmail: string;
  onClose: () => void;
}

export function MailReportDialog({ report, clientEmail, onClose }: MailReportDialogProps) {
  const router = useRouter();
  const guardLeave = useLeaveGuard();
  const mailReport = useMailReport();
  const { email, emailConfirmedAt } = useAccount().user;
  const isConfirmed = emailConfirmedAt !== null;
  const requestClose = () => guardLeave(onClose);

  const { form, control, submit, isSubmitting, formError } = useValidatedForm({
    schema: reportMailSchema,
    defaultValues: { to: clientEmail, message: '' },
    onSubmit: sendMail,
  });
  const { clearDraft } = useFormDraft(form, `reportMail.${report.id}`);

  async function sendMail(body: ReportMail): Promise<void> {
    const query = { locale: getRuntimeLocale() };
    await mailReport.mutateAsync({ params: { id: report.id }, query, body });
    clearDraft();
    showToast(`Report mailed to ${body.to}`);
    onClose();
  }

  return (
    <Dialog
      title={`Mail report ${report.number}`}
      onClose={requestClose}
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={requestClose} />
          <Button
            label="Send"
            icon="send"
            disabled={!isConfirmed}
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <FormBody error={formError} onSubmit={submit}>
        {!isConfirmed && (
          <Banner
            action={{ label: 'Open Account', onPress: () => router.navigate('/console/account') }}
          >
            {UNCONFIRMED_SENDER_MESSAGE}
          </Banner>
        )}
        {report.missingPhotos.length > 0 && (
          <Banner>Not all photos have arrived, and the PDF will say so.</Banner>
        )}
        <FormTextField
          {...EMAIL_INPUT}
          autoFocus
          autoComplete="off"
          control={control}
          name="to"
          label="To"
          hint={isConfirmed ? `Replies go to ${email}` : undefined}
        />
        <FormTextField
          multiline
          control={control}
          name="message"
          label="Message (optional)"
          maxLength={LIMITS.shortTextLength}
        />
        <DetailRow icon="paperclip" label="Attachment">
          {buildPdfFileName(report)}
        </DetailRow>
      </FormBody>
    </Dialog>
  );
}
