import { coversDate } from '@crewdocket/domain/rules/timeOff';
import { getDeadline, isInRange } from '@crewdocket/domain/rules/workStatus';
import { getDayRange, toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { TimeOff } from '@crewdocket/domain/schemas/timeOff';
import { takeWhile } from 'es-toolkit/array/takeWhile';
import { ScrollView, StyleSheet } from 'react-native';

import { TitleCell } from '@/components/console/tableCells';
import { AppText } from '@/components/ui/AppText';
import { PressableCard, SectionTitle } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { StatusChip } from '@/components/ui/StatusChip';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { matchesItem } from '@/lib/console/planner/boardRows';
import { getCardHeadings } from '@/lib/console/planner/cardContent';
import {
  formatTimeOfDay,
  getDisplayedStatus,
  listAssigneeNames,
  type WorkItem,
} from '@/lib/console/planner/workItem';

import { TimeOffRow } from '../timeOff/TimeOffRow';

interface DayListProps {
  dates: string[];
  /** In time order. */
  items: WorkItem[];
  timeOff: TimeOff[];
  search: string;
  onOpen: (item: WorkItem) => void;
}

/** Waits until `element` has a size, because an open panel hides the list. */
function scrollToTop(element: HTMLDivElement): () => void {
  const observer = new ResizeObserver(() => {
    if (element.offsetHeight > 0) {
      observer.disconnect();
      element.scrollIntoView({ block: 'start' });
    }
  });
  observer.observe(element);
  return () => observer.disconnect();
}

/** The board at phone width: the team's work by day, scrolled to the current time. */
export function DayList({ dates, items, timeOff, search, onOpen }: DayListProps) {
  const now = useCurrentTime();
  const formatter = useFormatter();
  const { timeZone } = useAccount().company;
  const matchingItems = items.filter((item) => matchesItem(search, item, listAssigneeNames(item)));

  function renderItem(item: WorkItem) {
    const { heading, detail } = getCardHeadings(item);
    return (
      <PressableCard key={item.id} style={styles.card} onPress={() => onOpen(item)}>
        <Row justify="space-between">
          <AppText variant="label" weight="semibold" color="link">
            {formatTimeOfDay(item, formatter)}
          </AppText>
          <StatusChip status={getDisplayedStatus(item, now)} />
        </Row>
        <TitleCell
          title={heading}
          subtitle={[detail, listAssigneeNames(item).join(', ')].filter(Boolean).join(' · ')}
        />
      </PressableCard>
    );
  }

  function renderDay(date: string) {
    const range = getDayRange(date, timeZone);
    const dayItems = matchingItems.filter((item) => isInRange(item, range));
    const pastItems = takeWhile(dayItems, (item) => getDeadline(item) < now.toISOString());
    return (
      <Column key={date} gap={8}>
        <SectionTitle>{formatter.formatCalendarDate(date, 'dayLong')}</SectionTitle>
        {timeOff
          .filter((entry) => coversDate(entry, date))
          .map((entry) => (
            <TimeOffRow key={entry.id} timeOff={entry} />
          ))}
        {pastItems.map(renderItem)}
        {date === toCalendarDate(now, timeZone) && (
          <div ref={scrollToTop}>
            <AppText variant="overline" color="link">
              Now · {formatter.formatInstant(now, 'dayTime')}
            </AppText>
          </div>
        )}
        {dayItems.slice(pastItems.length).map(renderItem)}
        {dayItems.length === 0 && <AppText color="muted">Nothing planned.</AppText>}
      </Column>
    );
  }

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.list}>
      {dates.map(renderDay)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: 20, paddingBottom: 8 },
  card: { gap: 2, padding: 12 },
});
