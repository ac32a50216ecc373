import { z } from 'zod';

import { createInputError, type FieldErrors } from './errors';
import { findIssueMessage } from './i18n/issues';
import type { MessageOrText } from './i18n/message';
import { ENGLISH } from './i18n/translator';
import { REQUIRED_MESSAGE } from './schemas/primitives';

/** Bounds the size of an error response for a body with thousands of invalid elements. */
const MAX_REPORTED_ISSUES = 200;
/** More values than the largest valid template or list of ids holds. */
const MAX_DIAGNOSED_VALUE_COUNT = 40_000;
const MAX_OBJECT_KEY_COUNT = 1000;

/** The user-facing message of an issue whose schema declares none. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) {
    return REQUIRED_MESSAGE;
  }
  switch (issue.code) {
    case 'invalid_value':
      return `Choose one of: ${issue.values.join(', ')}`;
    case 'too_big':
      return `The maximum is ${issue.maximum}`;
    case 'too_small':
      return issue.inclusive ? `The minimum is ${issue.minimum}` : `Use more than ${issue.minimum}`;
    default:
      return ENGLISH.formatMessage('validation.invalid');
  }
}

function collectFieldErrors(error: z.ZodError): FieldErrors {
  const messagesByPath = new Map<string, MessageOrText>();
  for (const issue of error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    const path = issue.path.join('.') || 'root';
    if (!messagesByPath.has(path)) {
      messagesByPath.set(path, findIssueMessage(issue.message) ?? issue.message);
    }
  }
  return Object.fromEntries(messagesByPath);
}

function measureInput(input: unknown): { valueCount: number; maxKeyCount: number } {
  const values = [input];
  let maxKeyCount = 0;
  // Not recursive, because nesting has no limit. The loop also visits the values that it appends.
  for (const value of values) {
    if (typeof value === 'object' && value !== null) {
      const children = Object.values(value);
      children.forEach((child) => values.push(child));
      maxKeyCount = Math.max(maxKeyCount, Array.isArray(value) ? 0 : children.length);
    }
  }
  return { valueCount: values.length, maxKeyCount };
}

/** `safeParse` builds an issue for every invalid element, whereas `validate` stops at the first. */
function assertDiagnosableSize(schema: z.ZodType, input: unknown): void {
  const { valueCount, maxKeyCount } = measureInput(input);
  if (maxKeyCount > MAX_OBJECT_KEY_COUNT) {
    throw createInputError({ root: `An object holds at most ${MAX_OBJECT_KEY_COUNT} fields` });
  }
  if (valueCount > MAX_DIAGNOSED_VALUE_COUNT && !z.validate(schema, input)) {
    throw createInputError({ root: 'This request holds a list that is too long or not valid' });
  }
}

/** Parses `input`, or throws an `invalid_input` ApiError with one message per invalid path. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  assertDiagnosableSize(schema, input);
  const result = schema.safeParse(input, { error: describeIssue });
  if (!result.success) {
    throw createInputError(collectFieldErrors(result.error));
  }
  return result.data;
}
