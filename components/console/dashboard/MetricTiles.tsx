import type { Dashboard } from '@crewdocket/domain/schemas/dashboard';
import { sum } from 'es-toolkit/math/sum';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Layout';
import {
  buildDayListLink,
  buildOpenActivitiesLink,
  buildReportsLink,
} from '@/lib/console/dashboard/links';

import { MetricTile } from './MetricTile';

/** Two pairs, so that the tiles wrap from four in a row to two, never to three. */
export function MetricTiles({ dashboard }: { dashboard: Dashboard }) {
  const { date, reportsByDay, overdueAppointmentCount, overdueActivityCount } = dashboard;
  const overdueCount = overdueAppointmentCount + overdueActivityCount;

  return (
    <Row wrap gap={16} align="stretch">
      <Row gap={16} align="stretch" style={styles.pair}>
        <MetricTile
          label="Appointments today"
          value={sum(Object.values(dashboard.appointmentsToday))}
          icon="calendar"
          gradient="info"
          href={buildDayListLink(date)}
        />
        <MetricTile
          label="Open activities"
          value={dashboard.openActivityCount}
          icon="check-square"
          gradient="warning"
          href={buildOpenActivitiesLink()}
        />
      </Row>
      <Row gap={16} align="stretch" style={styles.pair}>
        <MetricTile
          label="Reports, last 7 days"
          value={sum(reportsByDay.map(({ count }) => count))}
          icon="file-text"
          gradient="success"
          href={buildReportsLink(reportsByDay[0]?.date ?? date, date)}
        />
        <MetricTile
          label="Overdue"
          value={overdueCount}
          icon={overdueCount > 0 ? 'alert-triangle' : 'check-circle'}
          gradient={overdueCount > 0 ? 'danger' : 'neutral'}
          href="/console/overdue"
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ pair: { flexGrow: 1, flexShrink: 1, flexBasis: 410 } });
