import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { WorkRequest } from '@crewdocket/domain/schemas/workRequest';
import { sortBy } from 'es-toolkit/array/sortBy';

import { ExpandableList } from '@/components/console/ExpandableList';
import { AppText } from '@/components/ui/AppText';
import { QueryView } from '@/components/ui/QueryView';
import { useAccount } from '@/contexts/AccountContext';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import type { RequestDrag } from '@/hooks/console/planner/useRequestDrag';
import { useOpenWorkRequests } from '@/hooks/console/planner/workRequests';
import { useStableCallback } from '@/hooks/console/useStableCallback';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { WorkRequestCard } from './WorkRequestCard';

const INITIAL_CARD_COUNT = 30;

/** What can be booked comes first, and of that what is due soonest. */
function sortByUrgency(requests: WorkRequest[]): WorkRequest[] {
  return sortBy(requests, [
    ({ reason }) => reason === 'waiting_for_parts',
    ({ dueDate }) => dueDate === null,
    'dueDate',
    'openedAt',
  ]);
}

/** The open requests as cards, which with `drag` can be dragged onto the board. */
export function WorkRequestList({ drag }: { drag?: RequestDrag }) {
  const today = toCalendarDate(useCurrentTime(), useAccount().company.timeZone);
  const { openPanel } = usePlannerParams();
  const openRequest = useStableCallback(({ id }: WorkRequest) => openPanel({ request: id }));

  function renderCard(request: WorkRequest) {
    return (
      <div key={request.id} onPointerDown={(event) => drag?.startDrag(event, request)}>
        <WorkRequestCard
          request={request}
          today={today}
          isMoving={drag?.isMoving(request) ?? false}
          onOpen={openRequest}
        />
      </div>
    );
  }

  function renderRequests(requests: WorkRequest[]) {
    if (requests.length === 0) {
      return (
        <AppText variant="label" color="muted">
          Nothing is waiting. Add work that has no date yet. Return visits arrive here from the
          phones.
        </AppText>
      );
    }
    return (
      <ExpandableList
        items={sortByUrgency(requests)}
        initialCount={INITIAL_CARD_COUNT}
        renderItem={renderCard}
      />
    );
  }

  return <QueryView query={useOpenWorkRequests()}>{renderRequests}</QueryView>;
}
