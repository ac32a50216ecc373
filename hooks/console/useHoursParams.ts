import { getDayRange, toCalendarDate } from '@crewdocket/domain/rules/zonedTime';

import { useAccount } from '@/contexts/AccountContext';
import { getPresetRange, parseDateRange } from '@/lib/console/dateRange';
import { parseId } from '@/lib/console/parseId';

import { useCurrentTime } from '../useCurrentTime';
import { useUrlParams } from './useUrlParams';

/** The state of the Hours page, which lives in the URL. A malformed value is ignored. */
export function useHoursParams() {
  const { timeZone } = useAccount().company;
  const today = toCalendarDate(useCurrentTime(), timeZone);
  const { params, pushParams } = useUrlParams<'from' | 'to' | 'userId' | 'projectId' | 'entry'>();
  const { from, to } = parseDateRange(params);
  const dateRange = from && to ? { from, to } : getPresetRange('thisMonth', today);
  const filter = {
    from: getDayRange(dateRange.from, timeZone).from,
    to: getDayRange(dateRange.to, timeZone).to,
    userId: parseId(params.userId),
    projectId: parseId(params.projectId),
  };
  return { dateRange, filter, openEntryId: parseId(params.entry), pushParams };
}
