import type { Dashboard } from '@crewdocket/domain/schemas/dashboard';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RankedBars } from '@/components/console/RankedBars';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { buildOpenActivitiesLink } from '@/lib/console/dashboard/links';

import { NeedsAttention } from './attention/NeedsAttention';
import { OverdueList } from './OverdueList';
import { ReportsByDay } from './ReportsByDay';
import { TeamNow } from './TeamNow';
import { TodayByStatus } from './TodayByStatus';

const CARD_GAP = 16;
const MIN_CARD_WIDTH = 312;

interface GridCardProps {
  title: string;
  /** Spans two columns. */
  wide?: boolean;
  children: ReactNode;
}

function GridCard({ title, wide, children }: GridCardProps) {
  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      style={wide ? styles.wideCard : styles.card}
    >
      {children}
    </Card>
  );
}

function ActivitiesByPerson({ people }: { people: Dashboard['openActivitiesByPerson'] }) {
  if (people.length === 0) {
    return <AppText color="muted">Nobody has an open activity.</AppText>;
  }
  const bars = people.map(({ id, displayName, count }) => ({
    id,
    label: displayName,
    value: count,
    valueText: count.toLocaleString(),
    href: buildOpenActivitiesLink(id),
  }));
  return <RankedBars bars={bars} barWidth="50%" valueWidth={24} />;
}

export function DashboardCards({ dashboard }: { dashboard: Dashboard }) {
  // Stacked charts would push the list two screens down.
  const isAttentionFirst = useBreakpoint() === 'narrow';

  return (
    <Column gap={CARD_GAP}>
      {isAttentionFirst && <NeedsAttention dashboard={dashboard} />}
      <Row wrap gap={CARD_GAP} align="stretch">
        <GridCard title="Today by status">
          <TodayByStatus date={dashboard.date} counts={dashboard.appointmentsToday} />
        </GridCard>
        <GridCard title="Reports received">
          <ReportsByDay days={dashboard.reportsByDay} />
        </GridCard>
        <GridCard title="Open activities per person">
          <ActivitiesByPerson people={dashboard.openActivitiesByPerson} />
        </GridCard>
      </Row>
      {!isAttentionFirst && <NeedsAttention dashboard={dashboard} />}
      <Row wrap gap={CARD_GAP} align="stretch">
        <GridCard wide title="The team now">
          <TeamNow date={dashboard.date} team={dashboard.team} />
        </GridCard>
        <GridCard title="Overdue">
          <OverdueList dashboard={dashboard} />
        </GridCard>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_CARD_WIDTH, gap: 8 },
  wideCard: { flexGrow: 2, flexShrink: 1, flexBasis: 2 * MIN_CARD_WIDTH + CARD_GAP, gap: 8 },
});
