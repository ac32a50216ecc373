import { getHeading } from '@crewdocket/domain/schemas/heading';
import { StyleSheet, View } from 'react-native';

import { OnMyWayButton } from '@/components/phone/hours/OnMyWayButton';
import { StartButton } from '@/components/phone/workDetail/StartButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { BRAND, RADII } from '@/constants/theme';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useWorkActions } from '@/hooks/phone/agenda';
import { useFillReport } from '@/hooks/phone/useFillReport';
import { useOpenItem } from '@/hooks/phone/useOpenItem';
import { getClockStart, listColleagueNames } from '@/lib/phone/agenda/assignees';
import { describeNextAppointment } from '@/lib/phone/agenda/nextAppointment';
import type { AgendaAppointment } from '@/lib/phone/agenda/overlay';

import { IconLine, WaitingMark, WorkStatusChips } from './cardParts';
import { NavigateButton } from './NavigateButton';

export function NextAppointmentCard({
  appointment,
  now,
}: {
  appointment: AgendaAppointment;
  now: Date;
}) {
  const { user } = useAccount();
  const formatter = useFormatter();
  const { formatTimeSpan, formatMessage } = formatter;
  const fillReport = useFillReport();
  const openItem = useOpenItem();
  const { acknowledgeItem } = useWorkActions();
  const { id, title, startsAt, endsAt, client, address } = appointment;
  const timeSpan = formatTimeSpan(startsAt, endsAt, { showDay: false });
  const otherNames = listColleagueNames(appointment, user.id, formatter).join(', ');
  const markSeen = () => acknowledgeItem(appointment);

  function openReport(): void {
    markSeen();
    fillReport(id, getHeading(appointment));
  }

  return (
    <View style={styles.card}>
      <Touchable
        style={styles.summary}
        onPress={() => openItem({ itemType: 'appointment', itemId: id })}
      >
        <Row wrap justify="space-between">
          <Row gap={6} style={styles.timing}>
            <View style={styles.dot} />
            <AppText variant="overline" color="onBrandSuccess">
              {describeNextAppointment(appointment, user.id, now, formatter)}
            </AppText>
          </Row>
          <Row wrap>
            <WorkStatusChips item={appointment} now={now} />
          </Row>
        </Row>
        <AppText variant="heading" color="onBrand" numberOfLines={3}>
          {title}
        </AppText>
        <IconLine
          icon="clock"
          parts={[
            timeSpan,
            otherNames && formatMessage('agenda.withColleagues', { names: otherNames }),
          ]}
          color="onBrandMuted"
        />
        <IconLine icon="map-pin" parts={[client, address]} color="onBrandMuted" />
        {appointment.isWaiting && <WaitingMark color="gold" />}
      </Touchable>
      <Row wrap style={styles.actions}>
        <NavigateButton
          destination={appointment}
          variant="light"
          style={styles.action}
          onPress={markSeen}
        />
        {getClockStart(appointment, user.id) === null ? (
          <StartButton
            appointment={appointment}
            variant="translucent"
            style={styles.action}
            onStarted={markSeen}
          />
        ) : (
          <Button
            label={formatMessage('work.fillReport')}
            icon="edit-3"
            variant="translucent"
            style={styles.action}
            onPress={openReport}
          />
        )}
        <OnMyWayButton
          appointment={appointment}
          variant="translucent"
          style={styles.action}
          onStarted={markSeen}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, backgroundColor: BRAND.navy },
  summary: { gap: 6, padding: 16, paddingBottom: 12 },
  timing: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: BRAND.onBrandSuccess },
  actions: { paddingHorizontal: 16, paddingBottom: 16 },
  action: { flexGrow: 1, minWidth: '48%', paddingHorizontal: 8 },
});
