import { LIMITS } from '@crewdocket/domain/limits';
import { buildPdfFileName } from '@crewdocket/domain/rules/reportFileName';
import { getRuntimeLocale } from '@crewdocket/domain/schemas/locale';
import { reportMailSchema, type ReportMail } from '@crewdocket/domain/schemas/mail';
import type { ReportDetails } from '@crewdocket/domain/schemas/reportDetails';

import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { FormDialog } from '@/components/shared/form/FormDialog';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { EMAIL_INPUT } from '@/components/shared/form/inputPresets';
import { Banner } from '@/components/ui/Banner';
import { FactRow } from '@/components/ui/FactRow';
import { useAccount } from '@/contexts/AccountContext';
import { useMailReport } from '@/hooks/console/mail';
import { useContentId } from '@/hooks/console/useContentId';
import { useFormDraft } from '@/hooks/console/useFormDraft';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/lib/toasts';

import { MailBanners } from './MailBanners';
import { HeadingBanner } from './reportBanners';

interface MailReportDialogProps {
  report: ReportDetails;
  clientEmail: string;
  onClose: () => void;
}

export function MailReportDialog({ report, clientEmail, onClose }: MailReportDialogProps) {
  const guardLeave = useLeaveGuard();
  const mailReport = useMailReport();
  const { user, company } = useAccount();
  const { email } = user;
  const getMailId = useContentId();

  const validatedForm = useValidatedForm({
    schema: reportMailSchema,
    defaultValues: { to: clientEmail, message: '' },
    onSubmit: sendMail,
  });
  const { form, control } = validatedForm;
  const { clearDraft } = useFormDraft(form, `reportMail.${report.id}`);

  async function sendMail(mail: ReportMail): Promise<void> {
    const body = { ...mail, id: getMailId(mail) };
    const query = { locale: getRuntimeLocale() };
    await mailReport.mutateAsync({ params: { id: report.id }, query, body });
    clearDraft();
    showToast(`Mail to ${body.to} queued`);
    onClose();
  }

  return (
    <FormDialog
      title={`Mail report ${report.number}`}
      submitLabel="Send"
      form={validatedForm}
      onClose={() => guardLeave(onClose)}
    >
      <MailBanners report={report} />
      <HeadingBanner report={report} />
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
        hint={`Replies go to ${email}`}
      />
      <FormTextField
        multiline
        control={control}
        name="message"
        label="Message (optional)"
        maxLength={LIMITS.shortTextLength}
      />
      <FactRow icon="paperclip" label="Attachment">
        {buildPdfFileName(report, company.documentLanguage)}
      </FactRow>
    </FormDialog>
  );
}
