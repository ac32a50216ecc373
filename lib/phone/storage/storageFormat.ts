import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod';

/** Increment for an incompatible change, and migrate entries of the earlier format on read. */
const STORAGE_FORMAT = 1;

const entrySchema = z.object({ format: z.literal(STORAGE_FORMAT), data: z.unknown() });

export function encodeEntry(data: unknown): string {
  return JSON.stringify({ format: STORAGE_FORMAT, data });
}

/** Returns undefined when `text` is absent, corrupt or of an unknown format. */
export function decodeEntry(text: string | null): unknown {
  const [, json] = attempt((): unknown => JSON.parse(text ?? 'null'));
  return entrySchema.safeParse(json).data?.data;
}
