import { formatCount, type Formatter } from '../format';
import { isAnswered } from './reportValues';
import type { ReportValue } from '../schemas/report';
import type { TemplateField } from '../schemas/template';

/** An answer as display text, or the empty string when there is no answer. */
export function formatAnswer(
  { kind }: Pick<TemplateField, 'kind'>,
  value: ReportValue | undefined,
  formatter: Formatter,
): string {
  if (!isAnswered(value)) {
    return '';
  }
  switch (typeof value) {
    case 'boolean':
      return value ? 'Yes' : 'No';
    case 'number':
      return formatter.formatNumber(value);
    case 'string':
      if (kind === 'date') {
        return formatter.formatCalendarDate(value);
      }
      return kind === 'time' ? formatter.formatClockTime(value) : value;
    default:
      return Array.isArray(value) ? formatCount(value.length, 'photo') : 'Signed';
  }
}
