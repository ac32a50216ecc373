import type { z } from 'zod';

import { createInputError, type FieldErrors } from './errors';

/** Bounds the size of an error response for a body with thousands of invalid elements. */
const MAX_REPORTED_ISSUES = 200;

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
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createInputError(collectFieldErrors(result.error));
  }
  return result.data;
}
