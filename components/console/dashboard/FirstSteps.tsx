import type { Dashboard } from '@crewdocket/domain/schemas/dashboard';
import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { JoinCodeCard } from '@/components/console/team/JoinCodeCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { buildPlannerLink } from '@/lib/console/dashboard/links';

import { FirstStep } from './FirstStep';

export function FirstSteps({ progress }: { progress: Dashboard['firstSteps'] }) {
  const router = useRouter();
  const { hasDevice, hasPaidDevice, hasAppointment } = progress;
  const steps = Object.values(progress);
  const doneCount = steps.filter(Boolean).length;

  return (
    <Card
      title="First steps"
      action={
        <AppText variant="label" color="muted">
          {doneCount} of {steps.length} done
        </AppText>
      }
    >
      <ProgressBar label="First steps" value={doneCount} max={steps.length} />
      <Column role="list" gap={28} style={styles.steps}>
        <FirstStep
          number={1}
          title="Share your company code"
          description="Your team installs the Crewdocket app and joins with this code. Working alone? Sign in on your phone with your own username and password."
          isDone={hasDevice}
        >
          <Column style={styles.joinCode}>
            <JoinCodeCard />
          </Column>
        </FirstStep>
        <FirstStep
          number={2}
          title="Approve and pay for each phone"
          description="A phone shows work once you have approved it and paid its yearly licence. That goes for your own phone too."
          isDone={hasPaidDevice}
        >
          <Button
            label="Review phones"
            icon="smartphone"
            variant={hasDevice && !hasPaidDevice ? 'primary' : 'secondary'}
            onPress={() => router.push('/console/team')}
          />
        </FirstStep>
        <FirstStep
          number={3}
          title="Plan your first appointment"
          description="Book an appointment for someone in the team, or for yourself. It appears on their phone, and their report comes back here."
          isDone={hasAppointment}
        >
          <Button
            label="Plan an appointment"
            icon="calendar"
            variant={hasPaidDevice && !hasAppointment ? 'primary' : 'secondary'}
            onPress={() => router.push(buildPlannerLink({ appointment: 'new' }))}
          />
        </FirstStep>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ steps: { paddingVertical: 12 }, joinCode: { width: '100%' } });
