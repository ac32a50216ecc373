import { APPOINTMENT_STATUSES } from '@crewdocket/domain/schemas/appointment';
import type { Dashboard } from '@crewdocket/domain/schemas/dashboard';
import { sum } from 'es-toolkit/math/sum';
import { Suspense } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkRow } from '@/components/console/LinkRow';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { StatusChip } from '@/components/ui/StatusChip';
import { STATUS_DISPLAY } from '@/constants/statuses';
import { CHART_COLORS } from '@/constants/theme';
import { buildDayListLink } from '@/lib/console/dashboard/links';

import { DonutChart } from './lazyCharts';

const DONUT_DIAMETER = 140;

interface TodayByStatusProps {
  date: string;
  counts: Dashboard['appointmentsToday'];
}

export function TodayByStatus({ date, counts }: TodayByStatusProps) {
  const slices = APPOINTMENT_STATUSES.map((status) => ({
    value: counts[status],
    color: CHART_COLORS[STATUS_DISPLAY[status].tone],
  }));

  return (
    <Row gap={20}>
      <Column align="center" justify="center" style={styles.donut}>
        <View style={StyleSheet.absoluteFill}>
          <Suspense>
            <DonutChart diameter={DONUT_DIAMETER} slices={slices} />
          </Suspense>
        </View>
        <AppText variant="title">{sum(Object.values(counts)).toLocaleString()}</AppText>
      </Column>
      <Column fill gap={2}>
        {APPOINTMENT_STATUSES.map((status) => (
          <LinkRow key={status} href={buildDayListLink(date, status)}>
            <Row fill justify="space-between">
              <StatusChip status={status} />
              <AppText weight="semibold">{counts[status].toLocaleString()}</AppText>
            </Row>
          </LinkRow>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ donut: { width: DONUT_DIAMETER, height: DONUT_DIAMETER } });
