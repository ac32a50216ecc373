import { formatCount } from '@crewdocket/domain/format';
import type { Report } from '@crewdocket/domain/schemas/report';

import { RecordHistory } from '@/components/console/RecordHistory';
import { ReportAnswers } from '@/components/report/ReportAnswers';
import { Banner } from '@/components/ui/Banner';
import { DetailRow } from '@/components/ui/DetailRow';
import { Column, Divider } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { useFormatter } from '@/contexts/FormatterContext';
import { useTemplateVersion } from '@/hooks/useTemplateVersion';

import { PhotoGallery } from './PhotoGallery';

function ReportFacts({ report }: { report: Report }) {
  const { formatInstant } = useFormatter();
  const { heading, invoicedAt } = report;
  const facts = [
    { icon: 'briefcase', label: 'Client', text: heading.client },
    { icon: 'map-pin', label: 'Address', text: heading.address },
    { icon: 'folder', label: 'Project', text: heading.project },
    { icon: 'user', label: 'Author', text: report.authorName },
    { icon: 'clock', label: 'Submitted', text: formatInstant(report.submittedAt, 'dateTime') },
    { icon: 'inbox', label: 'Received', text: formatInstant(report.receivedAt, 'dateTime') },
    {
      icon: 'check-circle',
      label: 'Invoiced',
      text: invoicedAt ? formatInstant(invoicedAt, 'date') : '',
    },
  ] as const;

  return (
    <Column gap={10}>
      {facts
        .filter(({ text }) => text !== '')
        .map(({ icon, label, text }) => (
          <DetailRow key={label} icon={icon} label={label}>
            {text}
          </DetailRow>
        ))}
    </Column>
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
      <ReportFacts report={report} />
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
