import { StyleSheet } from 'react-native';

import { CardSection } from '@/components/phone/CardSection';
import { AppText } from '@/components/ui/AppText';
import { Checkbox } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/contexts/FormatterContext';
import { useStoredAgenda } from '@/contexts/phone/StoredAgendaContext';
import { useOpenItem } from '@/hooks/phone/useOpenItem';

import { useCompleteActivity } from './useCompleteActivity';

/** The user's own activities for the appointment. A phone holds no others. */
export function LinkedActivities({ appointmentId }: { appointmentId: string }) {
  const { formatMessage } = useFormatter();
  const openItem = useOpenItem();
  const { markDone, confirmDialog } = useCompleteActivity();
  const activities = useStoredAgenda().activities.filter(
    (activity) => activity.appointmentId === appointmentId,
  );

  return (
    <>
      <CardSection title={formatMessage('work.linkedActivities')}>
        {activities.map((activity) => {
          const isDone = activity.status === 'done';
          return (
            <Row key={activity.id} gap={0} style={styles.row}>
              <Checkbox
                hideLabel
                label={activity.title}
                value={isDone}
                disabled={isDone}
                onChange={() => markDone(activity)}
              />
              <Touchable
                style={styles.link}
                onPress={() => openItem({ itemType: 'activity', itemId: activity.id })}
              >
                <AppText
                  weight="semibold"
                  color={isDone ? 'muted' : 'text'}
                  style={[styles.title, isDone && styles.doneTitle]}
                >
                  {activity.title}
                </AppText>
                <Icon name="chevron-right" />
              </Touchable>
            </Row>
          );
        })}
      </CardSection>
      {confirmDialog}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16 },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 14 },
  title: { flex: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
});
