import { listAnswers, readAnswers, type Answer } from './answers';
import { normalizeSearchText } from './searchText';
import type { Report } from '../schemas/report';
import type { TemplateField } from '../schemas/template';

const NUMBER_QUERY = /^(?:(?:work )?report)? ?(?:#|no\.?|number|-)? ?(\d{1,9})$/;

/** The number that a search such as "15", "#142" or "report 142" asks for. */
export function parseReportNumber(query = ''): number | undefined {
  const digits = NUMBER_QUERY.exec(normalizeSearchText(query))?.[1];
  return digits === undefined ? undefined : Number(digits);
}

function listSearchableTexts({ kind, value, field }: Answer): string[] {
  switch (kind) {
    case 'text':
    case 'longtext':
    case 'date':
    case 'time':
    case 'choice':
      return [value];
    case 'checklist':
      return value;
    case 'table':
      return value
        .flatMap((row) => readAnswers(field.columns ?? [], row))
        .flatMap(listSearchableTexts);
    default:
      return [];
  }
}

export function buildReportSearchText(
  fields: readonly TemplateField[],
  { heading, authorName, values }: Pick<Report, 'heading' | 'authorName' | 'values'>,
): string {
  const { title, client, address, project } = heading;
  const answerText = listAnswers(fields, values).flatMap(listSearchableTexts).join(' ');
  return normalizeSearchText(title, client, address, project, authorName, answerText);
}
