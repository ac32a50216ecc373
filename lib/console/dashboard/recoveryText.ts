import { formatCount } from '@crewdocket/domain/format';
import type { RecoveryNotice } from '@crewdocket/domain/schemas/recovery';
import { compact } from 'es-toolkit/array/compact';

const MAX_NAMED_PERSON_COUNT = 5;

export function describeRecovery(notice: RecoveryNotice): string {
  const { personNames, reportCount, renumberedCount, appointmentCount, templateCount } = notice;
  const listFormat = new Intl.ListFormat('en-GB');
  const people =
    personNames.length <= MAX_NAMED_PERSON_COUNT
      ? listFormat.format(personNames)
      : `${personNames.length} people`;
  const records = compact([
    reportCount > 0 && formatCount(reportCount, 'report'),
    appointmentCount > 0 && formatCount(appointmentCount, 'appointment'),
    templateCount > 0 && formatCount(templateCount, 'template version'),
    'any lost hours and photos',
  ]);

  return compact([
    `${people} sent back ${listFormat.format(records)}.`,
    renumberedCount > 0 &&
      `${formatCount(renumberedCount, 'report has', 'reports have')} a new number.`,
    'Enter again what the office changed after the backup.',
    'Anyone who joined after it must join again with the same username.',
  ]).join(' ');
}
