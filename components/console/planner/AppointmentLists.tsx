import { getDayRange, toCalendarDate } from '@crewdocket/domain/rules/zonedTime';

import { AppText } from '@/components/ui/AppText';
import { SectionTitle } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { useAccount } from '@/contexts/AccountContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { WorkTable } from './WorkTable';

const UPCOMING_PAGE_ROW_COUNT = 10;

/** Split at today, so that a long series of repeat visits cannot bury the past ones. */
export function AppointmentLists({
  filter,
}: {
  filter: { clientId: string } | { projectId: string };
}) {
  const { timeZone } = useAccount().company;
  const today = getDayRange(toCalendarDate(useCurrentTime(), timeZone), timeZone);

  return (
    <Column gap={16}>
      <SectionTitle>From today</SectionTitle>
      <WorkTable
        type="appointments"
        filter={{ ...filter, from: today.from, limit: UPCOMING_PAGE_ROW_COUNT }}
        emptyView={<AppText color="muted">Nothing is planned. Choose New appointment.</AppText>}
      />
      <SectionTitle>Earlier</SectionTitle>
      <WorkTable
        type="appointments"
        filter={{ ...filter, endsBy: today.from, order: 'desc' }}
        emptyView={<AppText color="muted">No earlier appointments.</AppText>}
      />
    </Column>
  );
}
