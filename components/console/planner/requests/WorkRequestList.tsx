import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { WorkRequest } from '@crewdocket/domain/schemas/workRequest';
import { sortBy } from 'es-toolkit/array/sortBy';
import { StyleSheet } from 'react-native';

import { ExpandableList } from '@/components/console/ExpandableList';
import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import type { RequestDrag } from '@/hooks/console/planner/useRequestDrag';
import { useOpenWorkRequests } from '@/hooks/console/planner/workRequests';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatLength, REASON_DISPLAY } from '@/lib/console/planner/workRequestText';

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

function CardContent({ request, today }: { request: WorkRequest; today: string }) {
  const { title, client, address, durationMinutes, dueDate, reason } = request;
  const { formatCalendarDate } = useFormatter();
  const isLate = dueDate !== null && dueDate < today;

  return (
    <>
      <AppText weight="semibold" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="label" color="muted" numberOfLines={2}>
        {[client || address, formatLength(durationMinutes)].filter(Boolean).join(' · ')}
      </AppText>
      <Row wrap justify="space-between">
        <Chip dot {...REASON_DISPLAY[reason]} />
        {dueDate !== null && (
          <AppText variant="caption" color={isLate ? 'danger' : 'muted'}>
            {isLate ? 'was due' : 'by'} {formatCalendarDate(dueDate, 'dayMonth')}
          </AppText>
        )}
      </Row>
      {request.hasLateWork && (
        <AppText variant="caption" color="danger">
          Someone worked on it after all
        </AppText>
      )}
    </>
  );
}

/** The open requests as cards, which with `drag` can be dragged onto the board. */
export function WorkRequestList({ drag }: { drag?: RequestDrag }) {
  const today = toCalendarDate(useCurrentTime(), useAccount().company.timeZone);
  const { openPanel } = usePlannerParams();

  function renderCard(request: WorkRequest) {
    return (
      <div key={request.id} onPointerDown={(event) => drag?.startDrag(event, request)}>
        <PressableCard
          style={[styles.card, drag?.isMoving(request) && styles.moving]}
          hoverStyle={null}
          onPress={() => openPanel({ request: request.id })}
        >
          <CardContent request={request} today={today} />
        </PressableCard>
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

const styles = StyleSheet.create({
  card: { width: '100%', gap: 4, marginBottom: 8, padding: 12, userSelect: 'none' },
  moving: { opacity: 0.4 },
});
