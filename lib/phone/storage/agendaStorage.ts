import { scheduleSchema, type Schedule } from '@crewdocket/domain/schemas/agenda';
import { instantSchema } from '@crewdocket/domain/schemas/primitives';
import { z } from 'zod';

import type { UserStorage } from './userStorage';

// Android cannot read an entry above about 2 MB. Slicing by the last digit of the id keeps each
// item in one slice, so an interrupted save neither drops nor duplicates an item.
const SLICE_DIGITS = [...'0123456789abcdef'];
const INDEX_KEY = 'agenda.index';

const indexSchema = z.object({
  range: z.object({ from: instantSchema, to: instantSchema }),
  syncedAt: instantSchema,
});

export type StoredAgenda = Schedule & z.infer<typeof indexSchema>;

function getSliceKey(digit: string): string {
  return `agenda.${digit}`;
}

/** Resolves with null unless every entry is readable: the next sync replaces the copy anyway. */
export async function readAgenda(storage: UserStorage): Promise<StoredAgenda | null> {
  try {
    const index = indexSchema.parse(await storage.readEntry(INDEX_KEY));
    const entries = await Promise.all(SLICE_DIGITS.map(getSliceKey).map(storage.readEntry));
    const slices = entries.map((entry) => scheduleSchema.parse(entry));
    return {
      ...index,
      appointments: slices.flatMap((slice) => slice.appointments),
      activities: slices.flatMap((slice) => slice.activities),
    };
  } catch {
    return null;
  }
}

export async function writeAgenda(
  storage: UserStorage,
  { appointments, activities, range, syncedAt }: StoredAgenda,
): Promise<void> {
  for (const digit of SLICE_DIGITS) {
    await storage.writeEntry(getSliceKey(digit), {
      appointments: appointments.filter(({ id }) => id.endsWith(digit)),
      activities: activities.filter(({ id }) => id.endsWith(digit)),
    });
  }
  await storage.writeEntry(INDEX_KEY, { range, syncedAt });
}

export async function removeAgenda(storage: UserStorage): Promise<void> {
  for (const key of [INDEX_KEY, ...SLICE_DIGITS.map(getSliceKey)]) {
    await storage.removeEntry(key);
  }
}
