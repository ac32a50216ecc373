import type { Dashboard } from '@crewdocket/domain/schemas/dashboard';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { LinkRow } from '@/components/console/LinkRow';
import { TitleCell } from '@/components/console/tableCells';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Column, Divider } from '@/components/ui/Layout';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { buildOverdueItemLink } from '@/lib/console/dashboard/links';
import { formatElapsedTime } from '@/lib/console/dashboard/messages';

export function OverdueList({ dashboard }: { dashboard: Dashboard }) {
  const now = useCurrentTime();
  if (dashboard.overdueItems.length === 0) {
    return <AppText color="muted">Nothing is overdue.</AppText>;
  }
  const totalCount = dashboard.overdueAppointmentCount + dashboard.overdueActivityCount;

  return (
    <Column>
      {dashboard.overdueItems.map(({ type, id, title, assigneeNames, deadline }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <LinkRow href={buildOverdueItemLink(type, id)}>
            <Column fill style={styles.item}>
              <TitleCell title={title} subtitle={assigneeNames.join(', ')} />
            </Column>
            <Chip tone="danger" label={formatElapsedTime(deadline, now)} />
          </LinkRow>
        </Fragment>
      ))}
      {totalCount > dashboard.overdueItems.length && (
        <LinkRow href="/console/overdue">
          <AppText variant="label" weight="semibold" color="link">
            See all {totalCount.toLocaleString()}
          </AppText>
        </LinkRow>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: 9 },
});
