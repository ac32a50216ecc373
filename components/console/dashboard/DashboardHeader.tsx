import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { buildPlannerLink } from '@/lib/console/dashboard/links';
import { buildGreeting } from '@/lib/console/dashboard/messages';

export function DashboardHeader() {
  const router = useRouter();
  const { user, company } = useAccount();
  const { formatInstant } = useFormatter();
  const now = useCurrentTime();

  return (
    <Row wrap gap={12}>
      <Column style={styles.greeting}>
        <AppText variant="label" color="muted">
          {formatInstant(now, 'dayLong')}
        </AppText>
        <AppText variant="title">{buildGreeting(user.displayName, now, company.timeZone)}</AppText>
      </Column>
      <Row>
        <Button
          label="Activity"
          aria-label="New activity"
          icon="plus"
          variant="secondary"
          onPress={() => router.push(buildPlannerLink({ activity: 'new' }))}
        />
        <Button
          label="Appointment"
          aria-label="New appointment"
          icon="plus"
          onPress={() => router.push(buildPlannerLink({ appointment: 'new' }))}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ greeting: { flexGrow: 1, flexShrink: 1, flexBasis: 240 } });
