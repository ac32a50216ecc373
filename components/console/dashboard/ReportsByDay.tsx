import { formatCount } from '@crewdocket/domain/format';
import type { Dashboard } from '@crewdocket/domain/schemas/dashboard';
import { Link } from 'expo-router';
import { Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/contexts/FormatterContext';
import { buildReportsLink } from '@/lib/console/dashboard/links';

import { ColumnChart } from './lazyCharts';

const CHART_HEIGHT = 112;

/** The chart is decoration over one link a day, which carries the accessible name. */
export function ReportsByDay({ days }: { days: Dashboard['reportsByDay'] }) {
  const styles = useStyles();
  const { formatCalendarDate } = useFormatter();
  const [width, setWidth] = useState(0);

  return (
    <Row gap={0} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {days.map(({ date, count }) => (
        <Link key={date} asChild push href={buildReportsLink(date, date)}>
          <Touchable
            role="link"
            aria-label={`${formatCalendarDate(date, 'dayLong')}: ${formatCount(count, 'report')}`}
            style={styles.day}
            hoverStyle={styles.hoveredDay}
          >
            <AppText variant="caption" color="muted">
              {formatCalendarDate(date, 'weekday')}
            </AppText>
          </Touchable>
        </Link>
      ))}
      {width > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.chart]}>
          <Suspense>
            <ColumnChart
              width={width}
              height={CHART_HEIGHT}
              values={days.map((day) => day.count)}
            />
          </Suspense>
        </View>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: {
    flex: 1,
    height: CHART_HEIGHT + 32,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: 8,
  },
  hoveredDay: { backgroundColor: colors.page },
  chart: { pointerEvents: 'none', overflow: 'hidden' },
}));
