import { findLanguage, LANGUAGES } from '../i18n/languages';
import type { ReportSummary } from '../schemas/report';

/** At four UTF-8 bytes per character, the name stays within a file system's 255 bytes. */
const MAX_NAME_LENGTH = 60;

/** "Report-1042-Hotel-Marina.pdf". Only letters and digits of the heading are kept. */
export function buildPdfFileName(
  { number, heading }: Pick<ReportSummary, 'number' | 'heading'>,
  documentLanguage: string,
): string {
  const words = (heading.client || heading.title).match(/\p{L}[\p{L}\p{M}\d]*|\d+/gu) ?? [];
  const { reportFilePrefix } = LANGUAGES[findLanguage([documentLanguage]) ?? 'en'];
  const characters = Array.from([reportFilePrefix, number, ...words].join('-'));
  return `${characters.slice(0, MAX_NAME_LENGTH).join('')}.pdf`;
}
