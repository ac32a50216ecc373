import { hasSignature } from '@crewdocket/domain/rules/answers';
import { getCurrentValues } from '@crewdocket/domain/rules/corrections';
import type { Heading } from '@crewdocket/domain/schemas/heading';
import type { ReportDetails } from '@crewdocket/domain/schemas/reportDetails';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { useState } from 'react';

import { DetailList } from '@/components/console/DetailList';
import { RecordHistory } from '@/components/console/RecordHistory';
import { RecordLink, renderNameLink } from '@/components/console/RecordLink';
import { ReportAnswers } from '@/components/shared/report/ReportAnswers';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { useFormatter } from '@/contexts/FormatterContext';
import { useNamedTemplate } from '@/hooks/console/templates';
import { useTemplateVersion } from '@/hooks/console/useTemplateVersion';
import { buildPlannerLink } from '@/lib/console/dashboard/links';

import { CorrectionDialog } from './CorrectionDialog';
import { CorrectionList } from './CorrectionList';
import { PhotoGallery } from './PhotoGallery';
import {
  FlagBanner,
  HeadingBanner,
  PhotoBanners,
  RecoveryBanner,
  VoidBanner,
} from './reportBanners';
import { VoidDialog } from './VoidDialog';

function ReportFacts({ report, heading }: { report: ReportDetails; heading: Heading }) {
  const { formatInstant, formatTimeSpan } = useFormatter();
  const template = useNamedTemplate(report.namedTemplateId);
  const { invoicedAt, appointmentId, appointmentHeading } = report;
  const { startedAt, endedAt } = report.timeOnSite;
  const startDate = formatInstant(startedAt, 'date');
  const appointmentLink = appointmentHeading && (
    <RecordLink href={buildPlannerLink({ appointment: appointmentId })}>{startDate}</RecordLink>
  );

  return (
    <DetailList
      details={[
        {
          icon: 'briefcase',
          label: 'Client',
          value: renderNameLink('clients', report.clientId, heading.client),
        },
        { icon: 'map-pin', label: 'Address', value: heading.address },
        {
          icon: 'folder',
          label: 'Project',
          value: renderNameLink('projects', report.projectId, heading.project),
        },
        { icon: 'calendar', label: 'Visit', value: appointmentLink ?? startDate },
        {
          icon: 'clock',
          label: 'On site',
          value: endedAt && formatTimeSpan(startedAt, endedAt, { showDay: false }),
        },
        { icon: 'user', label: 'Author', value: report.authorName },
        { icon: 'send', label: 'Submitted', value: formatInstant(report.submittedAt, 'dateTime') },
        { icon: 'inbox', label: 'Received', value: formatInstant(report.receivedAt, 'dateTime') },
        {
          icon: 'layout',
          label: 'Template',
          value: `${template?.name ?? '…'}, version ${report.templateVersion}`,
        },
        {
          icon: 'check-circle',
          label: 'Invoiced',
          value: invoicedAt && formatInstant(invoicedAt, 'date'),
        },
      ]}
    />
  );
}

function ReportContent({ report, fields }: { report: ReportDetails; fields: TemplateField[] }) {
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  const [isVoidOpen, setIsVoidOpen] = useState(false);
  // Set while the correction dialog is open, to the heading that it proposes.
  const [proposedHeading, setProposedHeading] = useState<Heading>();
  const wasSigned = hasSignature(fields, report.values);
  const correctedMessage = wasSigned ? 'Corrected after signing.' : 'Corrected after submission.';

  return (
    <Column gap={16}>
      <VoidBanner report={report} />
      <FlagBanner report={report} fields={fields} />
      <HeadingBanner report={report} onCorrect={setProposedHeading} />
      <PhotoBanners report={report} />
      <RecoveryBanner report={report} />
      {report.correctedAt !== null && (
        <Column gap={10}>
          <Banner
            tone={isOriginalShown ? 'neutral' : 'info'}
            icon="edit-2"
            action={{
              label: isOriginalShown ? 'Show corrected' : 'Show original',
              onPress: () => setIsOriginalShown(!isOriginalShown),
            }}
          >
            {isOriginalShown ? 'This is the report as it was submitted.' : correctedMessage}
          </Banner>
          <CorrectionList report={report} fields={fields} />
        </Column>
      )}
      <ReportFacts
        report={report}
        heading={isOriginalShown ? report.submittedHeading : report.heading}
      />
      {report.voidedAt === null && (
        <Row>
          <Button
            small
            label="Correct"
            icon="edit-2"
            variant="secondary"
            onPress={() => setProposedHeading(report.heading)}
          />
          <Button
            small
            label="Void"
            icon="x-circle"
            variant="secondary"
            onPress={() => setIsVoidOpen(true)}
          />
        </Row>
      )}
      <Divider />
      <ReportAnswers
        fields={fields}
        values={isOriginalShown ? report.values : getCurrentValues(report)}
        renderPhotos={(hashes) => <PhotoGallery report={report} hashes={hashes} />}
      />
      <Divider />
      <RecordHistory recordType="report" recordId={report.id} />
      {proposedHeading && (
        <CorrectionDialog
          report={report}
          fields={fields}
          initialHeading={proposedHeading}
          onClose={() => setProposedHeading(undefined)}
        />
      )}
      {isVoidOpen && <VoidDialog report={report} onClose={() => setIsVoidOpen(false)} />}
    </Column>
  );
}

export function ReportReader({ report }: { report: ReportDetails }) {
  return (
    <QueryView query={useTemplateVersion(report.templateId)}>
      {({ fields }) => <ReportContent report={report} fields={fields} />}
    </QueryView>
  );
}
