import type {
  HoursCheck,
  HoursCheckList,
  HoursCheckQuery,
} from '@crewdocket/domain/schemas/hoursCheck';
import { sortBy } from 'es-toolkit';

import { listEntryChecks } from './entryChecks';
import { listMissingHours } from './missingHours';
import { listUnsyncedPhones } from './unsyncedPhones';
import type { WriteContext } from '../../context';

const MAX_CHECK_COUNT = 1000;

/** Entries come first, because they alone hold time that is at stake. Each group is by time. */
export async function listHoursChecks(
  context: WriteContext,
  filter: HoursCheckQuery,
): Promise<HoursCheckList> {
  const groups: HoursCheck[][] = [
    await listEntryChecks(context, filter, MAX_CHECK_COUNT + 1),
    await listUnsyncedPhones(context, filter),
    await listMissingHours(context, filter, MAX_CHECK_COUNT + 1),
  ];
  const checks = groups.flatMap((group) => sortBy(group, ['at', 'id']));
  return { items: checks.slice(0, MAX_CHECK_COUNT), hasMore: checks.length > MAX_CHECK_COUNT };
}
