import { LIMITS } from '@crewdocket/domain/limits';
import { HEADING_KEYS, HEADING_LABELS, isCorrectable } from '@crewdocket/domain/rules/corrections';
import type { Heading } from '@crewdocket/domain/schemas/heading';
import type { ReportDetails } from '@crewdocket/domain/schemas/reportDetails';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { useState } from 'react';

import { AnswerForm } from '@/components/console/AnswerForm';
import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { FormDialog } from '@/components/shared/form/FormDialog';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { Banner } from '@/components/ui/Banner';
import { Divider, Row } from '@/components/ui/Layout';
import { useCorrectionForm } from '@/hooks/console/useCorrectionForm';

import { CorrectionList } from './CorrectionList';

const HEADING_FIELD_STYLE = { flexGrow: 1, flexBasis: 180 };

interface CorrectionDialogProps {
  report: ReportDetails;
  fields: TemplateField[];
  initialHeading: Heading;
  onClose: () => void;
}

export function CorrectionDialog({
  report,
  fields,
  initialHeading,
  onClose,
}: CorrectionDialogProps) {
  const guardLeave = useLeaveGuard();
  const [initialRevision] = useState(report.revision);
  const correctableFields = fields.filter(isCorrectable);
  const form = useCorrectionForm({
    report,
    fields: correctableFields,
    initialHeading,
    onSaved: onClose,
  });
  const { control } = form;

  return (
    <FormDialog
      title={`Correct report ${report.number}`}
      description="The original is kept. The report and its PDF will say what changed, when, by whom and why."
      submitLabel="Save correction"
      form={form}
      onClose={() => guardLeave(onClose)}
    >
      {report.invoicedAt !== null && <Banner>This report is already marked as invoiced.</Banner>}
      {report.revision !== initialRevision && !form.isSubmitting && (
        <>
          <Banner title="This report was corrected meanwhile.">
            Saving adds only what you changed here.
          </Banner>
          <CorrectionList report={report} fields={fields} />
        </>
      )}
      <FormTextField
        autoFocus
        required
        control={control}
        name="reason"
        label="Reason"
        maxLength={LIMITS.shortTextLength}
      />
      <Divider />
      <Row wrap gap={12} align="flex-start">
        {HEADING_KEYS.map((key) => (
          <FormTextField
            key={key}
            control={control}
            name={`heading.${key}`}
            label={HEADING_LABELS[key]}
            containerStyle={HEADING_FIELD_STYLE}
          />
        ))}
      </Row>
      <AnswerForm
        fields={correctableFields}
        values={form.answers}
        errors={form.answerErrors}
        onChange={form.setAnswer}
      />
    </FormDialog>
  );
}
