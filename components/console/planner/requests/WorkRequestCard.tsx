import type { WorkRequest } from '@crewdocket/domain/schemas/workRequest';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';
import { formatLength, REASON_DISPLAY } from '@/lib/console/planner/workRequestText';

interface WorkRequestCardProps {
  request: WorkRequest;
  today: string;
  isMoving: boolean;
  onOpen: (request: WorkRequest) => void;
}

/** Memoized, because the tray renders with every change of the board beside it. */
export const WorkRequestCard = memo(function WorkRequestCard(props: WorkRequestCardProps) {
  const { request, today, isMoving, onOpen } = props;
  const { title, client, address, durationMinutes, dueDate, reason } = request;
  const { formatCalendarDate } = useFormatter();
  const isLate = dueDate !== null && dueDate < today;

  return (
    <PressableCard
      style={[styles.card, isMoving && styles.moving]}
      hoverStyle={null}
      onPress={() => onOpen(request)}
    >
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
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  card: { width: '100%', gap: 4, marginBottom: 8, padding: 12, userSelect: 'none' },
  moving: { opacity: 0.4 },
});
