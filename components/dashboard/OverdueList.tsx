import { formatCount } from '@crewdocket/domain/format';
import type { Dashboard } from '@crewdocket/domain/schemas/dashboard';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { LinkRow } from '@/components/console/LinkRow';
import { TitleCell } from '@/components/console/tableCells';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { buildOverdueLink } from '@/lib/dashboard/links';
import { formatElapsedTime } from '@/lib/dashboard/messages';

export function OverdueList({ dashboard }: { dashboard: Dashboard }) {
  const now = useCurrentTime();
  if (dashboard.overdueItems.length === 0) {
    return <AppText color="muted">Nothing is overdue.</AppText>;
  }
  const totals = [
    { type: 'appointment', plural: 'appointments', count: dashboard.overdueAppointmentCount },
    { type: 'activity', plural: 'activities', count: dashboard.overdueActivityCount },
  ] as const;

  return (
    <Column>
      {dashboard.overdueItems.map(({ type, id, title, assigneeNames, deadline }) => (
        <Fragment key={id}>
          <LinkRow href={buildOverdueLink(type, id)}>
            <Column fill style={styles.item}>
              <TitleCell title={title} subtitle={assigneeNames.join(', ')} />
            </Column>
            <Chip tone="danger" label={formatElapsedTime(deadline, now)} />
          </LinkRow>
          <Divider />
        </Fragment>
      ))}
      <Row wrap gap={24} style={styles.totals}>
        {totals
          .filter(({ count }) => count > 0)
          .map(({ type, plural, count }) => (
            <LinkRow key={type} href={buildOverdueLink(type)}>
              <AppText variant="label" weight="semibold" color="link">
                See {formatCount(count, type, plural)}
              </AppText>
            </LinkRow>
          ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: 9 },
  totals: { paddingTop: 6, rowGap: 0 },
});
