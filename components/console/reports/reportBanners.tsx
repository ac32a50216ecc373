// What a manager must know about a report before reading it.

import { formatCount } from '@crewdocket/domain/format';
import { describeFlag } from '@crewdocket/domain/rules/answerText';
import {
  diffHeadings,
  getCurrentValues,
  HEADING_KEYS,
  HEADING_LABELS,
} from '@crewdocket/domain/rules/corrections';
import { hasOpenFlag, listFlags } from '@crewdocket/domain/rules/flags';
import type { Heading } from '@crewdocket/domain/schemas/heading';
import type { ReportDetails } from '@crewdocket/domain/schemas/reportDetails';
import type { TemplateField } from '@crewdocket/domain/schemas/template';

import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/contexts/FormatterContext';
import { useClearFlag, useRestoreReport } from '@/hooks/console/reportReview';
import { showErrorToast, showToast } from '@/lib/toasts';

export function VoidBanner({ report }: { report: ReportDetails }) {
  const { formatInstant } = useFormatter();
  const { mutateAsync } = useRestoreReport();

  function restoreReport(): void {
    mutateAsync({ params: { id: report.id } }).then(
      () => showToast('Report restored'),
      showErrorToast,
    );
  }

  return report.voidedAt === null ? null : (
    <Banner
      tone="danger"
      icon="x-circle"
      title="Void."
      action={{ label: 'Restore', onPress: restoreReport }}
    >
      {report.voidedByName}, {formatInstant(report.voidedAt, 'dateTime')}: {report.voidReason}
    </Banner>
  );
}

export function FlagBanner({ report, fields }: { report: ReportDetails; fields: TemplateField[] }) {
  const formatter = useFormatter();
  const { mutateAsync } = useClearFlag();

  function clearFlag(): void {
    const input = { params: { id: report.id }, body: { revision: report.revision } };
    mutateAsync(input).then(() => showToast('Flag cleared'), showErrorToast);
  }

  return hasOpenFlag(report) ? (
    <Banner icon="flag" action={{ label: 'Clear flag', onPress: clearFlag }}>
      {listFlags(fields, getCurrentValues(report))
        .map((flag) => describeFlag(flag, formatter))
        .join('\n')}
    </Banner>
  ) : null;
}

export function RecoveryBanner({ report }: { report: ReportDetails }) {
  const { formatInstant } = useFormatter();
  const { recoveredAt, originalNumber } = report;

  return recoveredAt === null ? null : (
    <Banner tone="info" icon="smartphone" title="Recovered from its author’s phone">
      on {formatInstant(recoveredAt, 'date')}, as it was submitted. It may have been corrected,
      mailed or invoiced before.
      {originalNumber !== null &&
        ` It was report ${originalNumber}, a number that another report now has.`}
    </Banner>
  );
}

interface HeadingBannerProps {
  report: ReportDetails;
  onCorrect?: (heading: Heading) => void;
}

/** Shown when the appointment was changed after the report's heading was fixed. */
export function HeadingBanner({ report, onCorrect }: HeadingBannerProps) {
  const { heading, appointmentHeading, voidedAt } = report;
  const current = appointmentHeading ?? heading;
  const differences = HEADING_KEYS.filter((key) => key in diffHeadings(heading, current)).map(
    (key) =>
      `\n${HEADING_LABELS[key]}: ${heading[key] || 'none'} here, now ${current[key] || 'none'}`,
  );

  return differences.length === 0 || voidedAt !== null ? null : (
    <Banner
      tone="info"
      title="This report’s heading differs from its appointment."
      action={onCorrect && { label: 'Correct it', onPress: () => onCorrect(current) }}
    >
      {differences}
    </Banner>
  );
}

export function PhotoBanners({ report: { missingPhotos, lostPhotos } }: { report: ReportDetails }) {
  return (
    <>
      {missingPhotos.length > 0 && (
        <Banner title={`${formatCount(missingPhotos.length, 'photo')} missing.`}>
          The author’s phone keeps trying whenever it has a connection.
        </Banner>
      )}
      {lostPhotos.length > 0 && (
        <Banner tone="neutral" title={`${formatCount(lostPhotos.length, 'photo')} will not come.`}>
          The author left out what the phone could not send.
        </Banner>
      )}
    </>
  );
}
