import { z } from 'zod';

import { defineIssueText } from '../i18n/issues';
import { LIMITS } from '../limits';
import { calendarDateSchema, createTextSchema, hasUniqueValues } from '../schemas/primitives';
import {
  photoHashSchema,
  signatureSchema,
  tableRowSchema,
  type Signature,
} from '../schemas/report';
import type { FieldKind } from '../schemas/templateField';

/** Larger than any screen, and small enough for SVG and PDF renderers. */
const MAX_CANVAS_COORDINATE = 100_000;

export function countSignaturePoints({ strokes }: Signature): number {
  return strokes.reduce((pointCount, stroke) => pointCount + stroke.length / 2, 0);
}

function isValidCoordinate(coordinate: number): boolean {
  return Math.abs(coordinate) <= MAX_CANVAS_COORDINATE;
}

function isValidStroke(stroke: number[]): boolean {
  return stroke.length % 2 === 0 && stroke.every(isValidCoordinate);
}

function hasValidGeometry({ width, height, strokes }: Signature): boolean {
  const hasValidCanvas = [width, height].every((size) => size >= 1 && isValidCoordinate(size));
  return hasValidCanvas && strokes.every(isValidStroke);
}

/** The schema of a non-blank answer for each field kind. */
export const ANSWER_SCHEMAS = {
  text: createTextSchema(LIMITS.shortTextLength),
  longtext: createTextSchema(LIMITS.longTextLength),
  number: z.number('Enter a number'),
  date: calendarDateSchema,
  time: z.iso.time({
    precision: z.TimePrecision.Minute,
    error: defineIssueText('validation.time'),
  }),
  bool: z.boolean('Choose yes or no'),
  choice: z.string('Choose one of the options'),
  checklist: z
    .array(z.string('Choose one of the options'), 'Not a valid list of options')
    .refine(hasUniqueValues, 'Tick each item once'),
  table: z
    .array(tableRowSchema, 'Not a valid list of rows')
    .max(LIMITS.tableRowCount, `A table holds at most ${LIMITS.tableRowCount} rows`),
  section: z.never('A section takes no answer'),
  photo: z
    .array(photoHashSchema, 'Not a valid list of photos')
    .max(LIMITS.photosPerField, `Add at most ${LIMITS.photosPerField} photos`)
    .refine(hasUniqueValues, 'Add each photo once'),
  signature: signatureSchema
    .refine(hasValidGeometry, 'Not a valid signature')
    .refine(
      (signature) => countSignaturePoints(signature) <= LIMITS.signaturePointCount,
      'A signature holds at most 10,000 points',
    ),
} satisfies Record<FieldKind, z.ZodType>;
