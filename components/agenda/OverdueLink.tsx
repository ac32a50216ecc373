import { formatCount } from '@crewdocket/domain/format';
import { useRouter } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { useStoredAgenda } from '@/hooks/phone/agenda';
import { buildOverdueRows } from '@/lib/agenda/agendaRows';

export function OverdueLink({ now }: { now: Date }) {
  const router = useRouter();
  const styles = useStyles();
  const overdueCount = buildOverdueRows(useStoredAgenda(), now).length;
  if (overdueCount === 0) {
    return null;
  }

  return (
    <Touchable style={styles.link} onPress={() => router.navigate('/overdue')}>
      <Icon name="alert-circle" color="danger" />
      <AppText variant="label" weight="semibold" color="danger" style={styles.label}>
        {formatCount(overdueCount, 'overdue item')}
      </AppText>
      <Icon name="chevron-right" color="danger" />
    </Touchable>
  );
}

const useStyles = createStyles(({ tones }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
    borderRadius: RADII.chip,
    backgroundColor: tones.danger.tint,
  },
  label: { flex: 1 },
}));
