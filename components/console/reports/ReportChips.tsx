import { formatCount } from '@crewdocket/domain/format';
import { hasOpenFlag } from '@crewdocket/domain/rules/flags';
import type { ListedReport } from '@crewdocket/domain/schemas/report';

import { Chip } from '@/components/ui/Chip';
import { MAIL_STATUS_STYLES } from '@/lib/console/mailText';

const MAX_FLAG_LABEL_LENGTH = 24;

function describeFlags(labels: string[]): string {
  const names = labels.join(', ');
  return `Flagged: ${names.length <= MAX_FLAG_LABEL_LENGTH ? names : formatCount(labels.length, 'answer')}`;
}

/** The state of a listed report, for a wrapping row. */
export function ReportChips({ report }: { report: ListedReport }) {
  const { photoUrls, missingPhotos, lostPhotos } = report;
  const photoTotal = formatCount(photoUrls.length + missingPhotos.length, 'photo');

  if (report.voidedAt !== null) {
    return <Chip dot tone="neutral" label="Void" />;
  }
  return (
    <>
      {hasOpenFlag(report) && (
        <Chip icon="flag" tone="warning" label={describeFlags(report.flaggedLabels)} />
      )}
      {missingPhotos.length > 0 && (
        <Chip dot tone="warning" label={`${photoUrls.length} of ${photoTotal}`} />
      )}
      {lostPhotos.length > 0 && (
        <Chip tone="neutral" label={`${formatCount(lostPhotos.length, 'photo')} left out`} />
      )}
      {report.recoveredAt !== null && <Chip label="Recovered" />}
      {report.originalNumber !== null && (
        <Chip tone="warning" label={`Was No. ${report.originalNumber}`} />
      )}
      {report.correctedAt !== null && <Chip label="Corrected" />}
      {report.mailStatus !== null && (
        <Chip icon="mail" {...MAIL_STATUS_STYLES[report.mailStatus]} />
      )}
      {report.invoicedAt !== null && <Chip dot tone="success" label="Invoiced" />}
    </>
  );
}
