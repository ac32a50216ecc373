import type { z } from 'zod';

import { createInputError, type FieldErrors } from './errors';

/** Bounds the size of an error response for a body with thousands of invalid elements. */
const MAX_REPORTED_ISSUES = 200;

/** The user-facing message of an issue whose schema declares none. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) {
    return 'This is required';
  }
  switch (issue.code) {
    case 'invalid_value':
      return `Choose one of: ${issue.values.join(', ')}`;
    case 'too_big':
      return `The maximum is ${issue.maximum}`;
    case 'too_small':
      return issue.inclusive ? `The minimum is ${issue.minimum}` : `Use more than ${issue.minimum}`;
    default:
      return 'This value is not valid';
  }
}

function collectFieldErrors(error: z.ZodError): FieldErrors {
  const messagesByPath = new Map<string, string>();
  for (const issue of error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    const path = issue.path.join('.') || 'root';
    if (!messagesByPath.has(path)) {
      messagesByPath.set(path, issue.message);
    }
  }
  return Object.fromEntries(messagesByPath);
}

/** Parses `input`, or throws an `invalid_input` ApiError with one message per invalid path. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: describeIssue });
  if (!result.success) {
    throw createInputError(collectFieldErrors(result.error));
  }
  return result.data;
}
