import { orderBy } from 'es-toolkit/array/orderBy';

import { readAnswer, type Answer } from './answers';
import type { EarlierReport } from '../schemas/earlierReport';
import type { TemplateField } from '../schemas/template';
import type { FieldKind } from '../schemas/templateField';

const RECALLED_KINDS: readonly FieldKind[] = ['number', 'text', 'choice'];

/** Newest first. */
export function listEarlierReports(
  reports: EarlierReport[],
  appointmentId: string,
): EarlierReport[] {
  const siteReports = reports.filter(({ appointmentIds }) =>
    appointmentIds.includes(appointmentId),
  );
  return orderBy(siteReports, ['submittedAt', 'number'], ['desc', 'desc']);
}

/**
 * Within one template a key identifies a question. Another template may use that key for something
 * else, so there the label does, unless several fields share it.
 */
function findSameQuestion(
  report: EarlierReport,
  field: TemplateField,
  namedTemplateId: string | null,
) {
  const identifier = report.namedTemplateId === namedTemplateId ? 'key' : 'label';
  const matches = report.fields.filter(
    (other) =>
      other[identifier] === field[identifier] &&
      other.kind === field.kind &&
      other.unit === field.unit,
  );
  return matches.length === 1 ? matches[0] : undefined;
}

/** The latest answer in `reports`, which are newest first, to a field of `namedTemplateId`. */
export function findLastAnswer(
  reports: EarlierReport[],
  field: TemplateField,
  namedTemplateId: string | null,
): Answer | undefined {
  if (!RECALLED_KINDS.includes(field.kind)) {
    return undefined;
  }
  const answers = reports.flatMap((report) => {
    const earlierField = findSameQuestion(report, field, namedTemplateId);
    return (earlierField && readAnswer(earlierField, report.values[earlierField.key])) ?? [];
  });
  return answers[0];
}
