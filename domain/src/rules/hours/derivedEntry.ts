import type { Correction, TimeSubject } from '../../schemas/clockFact';
import type { EntryTimes, TimeEntry } from '../../schemas/timeEntry';

const ID_SUFFIX_LENGTH = 12;
const ID_SUFFIX_MODULUS = 16 ** ID_SUFFIX_LENGTH;

/** The `replaced` fields name the taps' time that a correction of this entry takes the place of. */
export type DerivedEntry = TimeSubject &
  EntryTimes &
  Pick<TimeEntry, 'id' | 'origin' | 'state' | 'flag' | 'phoneTimes' | 'correctedAt'> &
  Pick<Correction, 'replacedTapId' | 'replacedFrom' | 'replacedTo'>;

type RequiredFields = EntryTimes & Pick<DerivedEntry, 'id' | 'origin' | 'state'>;

export function buildEntry(
  { kind, appointmentId, note, title, client }: TimeSubject,
  fields: RequiredFields & Partial<DerivedEntry>,
): DerivedEntry {
  return {
    kind,
    appointmentId,
    note,
    title,
    client,
    flag: null,
    phoneTimes: [],
    correctedAt: null,
    replacedTapId: null,
    replacedFrom: null,
    replacedTo: null,
    ...fields,
  };
}

/** A stable id for an entry that no single fact begins. `baseId` is random, so the result is too. */
export function deriveId(baseId: string, offset: number): string {
  const suffix = Number.parseInt(baseId.slice(-ID_SUFFIX_LENGTH), 16);
  const newSuffix = ((suffix + Math.abs(offset)) % ID_SUFFIX_MODULUS).toString(16);
  return baseId.slice(0, -ID_SUFFIX_LENGTH) + newSuffix.padStart(ID_SUFFIX_LENGTH, '0');
}

/** True for an entry whose minutes no other entry may share. A gap yields to any other. */
export function isOccupyingTime({ state, origin }: Pick<TimeEntry, 'state' | 'origin'>): boolean {
  const isYielding = state === 'deleted' || state === 'proposed';
  return !isYielding && origin !== 'gap';
}
