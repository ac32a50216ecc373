import { idSchema } from '@crewdocket/domain/schemas/primitives';

/** Reads an id from a URL parameter, ignoring a malformed one. */
export function parseId(value: string | undefined): string | undefined {
  return idSchema.safeParse(value).data;
}
