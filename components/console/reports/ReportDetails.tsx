import { formatCount } from '@crewdocket/domain/format';
import type { Report } from '@crewdocket/domain/schemas/report';

import { DetailList } from '@/components/console/DetailList';
import { RecordHistory } from '@/components/console/RecordHistory';
import { ReportAnswers } from '@/components/shared/report/ReportAnswers';
import { Banner } from '@/components/ui/Banner';
import { Column, Divider } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { useFormatter } from '@/contexts/FormatterContext';
import { useTemplateVersion } from '@/hooks/console/useTemplateVersion';

import { PhotoGallery } from './PhotoGallery';

function ReportHeading({ report }: { report: Report }) {
  const { formatInstant } = useFormatter();
  const { heading, invoicedAt } = report;
  return (
    <DetailList
      details={[
        { icon: 'briefcase', label: 'Client', value: heading.client },
        { icon: 'map-pin', label: 'Address', value: heading.address },
        { icon: 'folder', label: 'Project', value: heading.project },
        { icon: 'user', label: 'Author', value: report.authorName },
        { icon: 'clock', label: 'Submitted', value: formatInstant(report.submittedAt, 'dateTime') },
        { icon: 'inbox', label: 'Received', value: formatInstant(report.receivedAt, 'dateTime') },
        { icon: 'layout', label: 'Template', value: `Version ${report.templateVersion}` },
        {
          icon: 'check-circle',
          label: 'Invoiced',
          value: invoicedAt && formatInstant(invoicedAt, 'date'),
        },
      ]}
    />
  );
}

export function ReportDetails({ report }: { report: Report }) {
  const template = useTemplateVersion(report.templateId);
  const missingCount = report.missingPhotos.length;

  return (
    <Column gap={16}>
      {missingCount > 0 && (
        <Banner title={`${formatCount(missingCount, 'photo')} missing.`}>
          The author’s phone keeps trying whenever it has a connection.
        </Banner>
      )}
      <ReportHeading report={report} />
      <Divider />
      <QueryView query={template}>
        {({ fields }) => (
          <ReportAnswers
            fields={fields}
            values={report.values}
            renderPhotos={(hashes) => <PhotoGallery report={report} hashes={hashes} />}
          />
        )}
      </QueryView>
      <Divider />
      <RecordHistory recordType="report" recordId={report.id} />
    </Column>
  );
}
