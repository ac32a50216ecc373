import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { ButtonGroup } from '@/components/console/toolbarParts';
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
      <ButtonGroup>
        <Button
          label="New activity"
          variant="secondary"
          onPress={() => router.push(buildPlannerLink({ activity: 'new' }))}
        />
        <Button
          label="New appointment"
          icon="plus"
          onPress={() => router.push(buildPlannerLink({ appointment: 'new' }))}
        />
      </ButtonGroup>
    </Row>
  );
}

const styles = StyleSheet.create({ greeting: { flexGrow: 1, flexShrink: 1, flexBasis: 240 } });
