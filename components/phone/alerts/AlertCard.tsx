import type { SyncedAlert } from '@crewdocket/domain/schemas/alert';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { BRAND, RADII, type Tone } from '@/constants/theme';
import { useAppTheme } from '@/contexts/AppearanceContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { describeAlert, keepsDraft } from '@/lib/phone/alerts/alertText';

const KIND_DISPLAY: Record<SyncedAlert['kind'], { icon: IconName; tone: Tone }> = {
  assigned: { icon: 'calendar', tone: 'info' },
  moved: { icon: 'clock', tone: 'warning' },
  cancelled: { icon: 'x-circle', tone: 'danger' },
  unassigned: { icon: 'user-minus', tone: 'neutral' },
  completed: { icon: 'check-circle', tone: 'success' },
  unknown: { icon: 'bell', tone: 'info' },
};

export function AlertCard({ alert, onPress }: { alert: SyncedAlert; onPress: () => void }) {
  const { tones } = useAppTheme();
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const { icon, tone } = KIND_DISPLAY[alert.kind];
  const isDraftKept = useEngineState((state) => keepsDraft(alert, state));
  const { title, body } = describeAlert(alert, formatter, isDraftKept);
  const isUnread = alert.readAt === null;

  return (
    <PressableCard style={styles.card} onPress={onPress}>
      <View style={[styles.iconTile, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} size={18} color={tone} />
      </View>
      <Column fill gap={2}>
        <Row justify="space-between">
          <AppText weight={isUnread ? 'bold' : 'semibold'} color={isUnread ? 'text' : 'muted'}>
            {title}
          </AppText>
          {isUnread && (
            <View
              accessible
              role="img"
              aria-label={formatMessage('alert.unread')}
              style={styles.unreadDot}
            />
          )}
        </Row>
        <AppText variant="label">{body}</AppText>
        <AppText variant="caption" color="muted">
          {formatMessage('alert.sent', {
            time: formatter.formatInstant(alert.createdAt, 'dayMonthTime'),
          })}
        </AppText>
      </Column>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: 12 },
  unreadDot: { width: 10, height: 10, borderRadius: 5, backgroundColor: BRAND.blue },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
  },
});
