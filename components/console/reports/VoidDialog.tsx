import { LIMITS } from '@crewdocket/domain/limits';
import { voidInputSchema, type ReportDetails } from '@crewdocket/domain/schemas/reportDetails';

import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { FormDialog } from '@/components/shared/form/FormDialog';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { Banner } from '@/components/ui/Banner';
import { useVoidReport } from '@/hooks/console/reportReview';
import { useFormDraft } from '@/hooks/console/useFormDraft';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/lib/toasts';

export function VoidDialog({ report, onClose }: { report: ReportDetails; onClose: () => void }) {
  const guardLeave = useLeaveGuard();
  const voidReport = useVoidReport();
  const form = useValidatedForm({
    schema: voidInputSchema,
    defaultValues: { reason: '' },
    onSubmit: saveVoiding,
  });
  const { clearDraft } = useFormDraft(form.form, `voiding.${report.id}`);

  async function saveVoiding(body: { reason: string }): Promise<void> {
    await voidReport.mutateAsync({ params: { id: report.id }, body });
    clearDraft();
    showToast(`Report ${report.number} is void`);
    onClose();
  }

  return (
    <FormDialog
      destructive
      title={`Void report ${report.number}?`}
      description="It keeps its number and stays readable. It is no longer exported, mailed or invoiced, and does not count as its appointment’s report."
      submitLabel="Void report"
      form={form}
      onClose={() => guardLeave(onClose)}
    >
      {report.invoicedAt !== null && <Banner>This report is already marked as invoiced.</Banner>}
      <FormTextField
        autoFocus
        required
        control={form.control}
        name="reason"
        label="Reason"
        maxLength={LIMITS.shortTextLength}
      />
    </FormDialog>
  );
}
