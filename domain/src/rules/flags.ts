import { listAnswers, type Answer } from './answers';
import type { ReportSummary, ReportValues } from '../schemas/report';
import type { TemplateField } from '../schemas/template';

export interface Flag {
  answer: Answer;
  /** The answer is one that its field flags, or lies above or below the normal range. */
  reason: 'answer' | 'above' | 'below';
}

export function findFlag(answer: Answer): Flag | undefined {
  const { flaggedAnswers = [], normalMin = -Infinity, normalMax = Infinity } = answer.field;
  if (answer.kind === 'number' && answer.value > normalMax) {
    return { answer, reason: 'above' };
  }
  if (answer.kind === 'number' && answer.value < normalMin) {
    return { answer, reason: 'below' };
  }
  const isFlagged = flaggedAnswers.some((flagged) => flagged === answer.value);
  return isFlagged ? { answer, reason: 'answer' } : undefined;
}

export function listFlags(fields: readonly TemplateField[], values: ReportValues): Flag[] {
  return listAnswers(fields, values).flatMap((answer) => findFlag(answer) ?? []);
}

export function listFlaggedLabels(
  fields: readonly TemplateField[],
  values: ReportValues,
): string[] {
  return listFlags(fields, values).map(({ answer }) => answer.field.label);
}

export function hasOpenFlag({ flaggedLabels, flagClearedAt, voidedAt }: ReportSummary): boolean {
  return flaggedLabels.length > 0 && flagClearedAt === null && voidedAt === null;
}
