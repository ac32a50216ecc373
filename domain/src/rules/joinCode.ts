export const JOIN_CODE_LENGTH = 8;

/** A to Z and 2 to 9, without I and O, which are misread as 1 and 0. */
export const JOIN_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export function normalizeJoinCode(input: string): string {
  return input.replace(/[\s-]/g, '').toUpperCase();
}
