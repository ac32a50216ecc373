import type { Formatter } from '@crewdocket/domain/format';
import { listAnsweredSections, type Answer } from '@crewdocket/domain/rules/answers';
import { formatAnswer, formatValue } from '@crewdocket/domain/rules/answerText';
import { findFlag } from '@crewdocket/domain/rules/flags';
import { buildSignaturePath, getSignatureViewport } from '@crewdocket/domain/rules/signaturePath';
import type { ReportValues, Signature, TableRow } from '@crewdocket/domain/schemas/report';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { compact, intersection } from 'es-toolkit';

import type { PdfBlock, PrintablePhoto } from './content';

/** A longer answer gets the page's whole width. */
const MAX_READING_LENGTH = 60;

export interface PrintContext {
  formatter: Formatter;
  photos: Map<string, PrintablePhoto>;
  lostPhotos: string[];
}

function buildTable(
  { columns = [] }: TemplateField,
  rows: TableRow[],
  { formatter }: PrintContext,
): PdfBlock {
  return {
    type: 'table',
    columns: columns.map(({ label, kind }) => ({
      title: label,
      isNumeric: kind === 'number',
      isWide: kind === 'text',
    })),
    rows: rows.map((row) =>
      columns.map((column) => formatValue(column, row[column.key], formatter)),
    ),
  };
}

function buildPhotos(
  hashes: string[],
  { formatter, photos, lostPhotos }: PrintContext,
): PdfBlock[] {
  const receivedPhotos = compact(hashes.map((hash) => photos.get(hash)));
  const lostCount = intersection(hashes, lostPhotos).length;
  const missingCount = hashes.length - receivedPhotos.length - lostCount;
  const total = hashes.length;
  const remarks = compact([
    missingCount > 0 &&
      formatter.formatMessage('document.missingPhotos', { count: missingCount, total }),
    lostCount > 0 && formatter.formatMessage('document.lostPhotos', { count: lostCount, total }),
  ]);
  return [
    ...remarks.map((text): PdfBlock => ({ type: 'paragraph', text, isFlagged: true })),
    { type: 'photos', photos: receivedPhotos },
  ];
}

function buildSignature(
  { label }: TemplateField,
  signature: Signature,
  { formatter }: PrintContext,
): PdfBlock {
  const { signedAt } = signature;
  const { formatInstant, formatMessage } = formatter;
  return {
    type: 'signature',
    statement: label,
    caption: signedAt
      ? formatMessage('document.signedAt', {
          date: formatInstant(signedAt, 'dateLong'),
          time: formatInstant(signedAt, 'time'),
        })
      : '',
    path: buildSignaturePath(signature),
    ...getSignatureViewport(signature),
  };
}

/** Outside a section, a large answer's label serves as a heading. */
function buildAnswer(answer: Answer, isInSection: boolean, context: PrintContext): PdfBlock[] {
  const { kind, value, field } = answer;
  const title: PdfBlock = { type: isInSection ? 'label' : 'heading', text: field.label };

  switch (kind) {
    case 'checklist': {
      const items = field.options.map((text) => ({ text, isTicked: value.includes(text) }));
      return [title, { type: 'checklist', items }];
    }
    case 'table':
      return [title, buildTable(field, value, context)];
    case 'photo':
      return [title, ...buildPhotos(value, context)];
    case 'signature': {
      const signature = buildSignature(field, value, context);
      return isInSection
        ? [signature]
        : [
            { type: 'heading', text: context.formatter.formatMessage('answer.signature') },
            signature,
          ];
    }
    default: {
      const text = formatAnswer(answer, context.formatter);
      const isFlagged = findFlag(answer) !== undefined;
      return kind === 'longtext' || text.length > MAX_READING_LENGTH
        ? [title, { type: 'paragraph', text, isFlagged }]
        : [{ type: 'readings', readings: [{ label: field.label, text, isFlagged }] }];
    }
  }
}

function joinAdjacentReadings(blocks: PdfBlock[]): PdfBlock[] {
  const joinedBlocks: PdfBlock[] = [];
  for (const block of blocks) {
    const previous = joinedBlocks.at(-1);
    if (block.type === 'readings' && previous?.type === 'readings') {
      previous.readings.push(...block.readings);
    } else {
      joinedBlocks.push(block);
    }
  }
  return joinedBlocks;
}

/** Leaves out unanswered and hidden fields, and the sections that have nothing else. */
export function buildAnswerBlocks(
  fields: TemplateField[],
  values: ReportValues,
  context: PrintContext,
): PdfBlock[] {
  return listAnsweredSections(fields, values).flatMap(({ heading, answers }): PdfBlock[] => {
    const blocks = joinAdjacentReadings(
      answers.flatMap((answer) => buildAnswer(answer, heading !== undefined, context)),
    );
    return heading ? [{ type: 'heading', text: heading.label }, ...blocks] : blocks;
  });
}
