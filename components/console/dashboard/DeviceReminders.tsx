import type { Dashboard } from '@crewdocket/domain/schemas/dashboard';
import { partition } from 'es-toolkit/array/partition';
import { useRouter } from 'expo-router';
import type { ComponentProps } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/contexts/FormatterContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import {
  describeEndingLicences,
  describeWaitingDevices,
  type Reminder,
} from '@/lib/console/dashboard/messages';

interface ReminderBannerProps extends ComponentProps<typeof Banner> {
  reminder: Reminder | null;
}

function ReminderBanner({ reminder, ...bannerProps }: ReminderBannerProps) {
  return (
    reminder && (
      <Banner title={reminder.subject} {...bannerProps}>
        {reminder.detail}
      </Banner>
    )
  );
}

export function DeviceReminders({ dashboard }: { dashboard: Dashboard }) {
  const router = useRouter();
  const formatter = useFormatter();
  const now = useCurrentTime();
  const [expired, expiring] = partition(
    dashboard.endingLicences,
    ({ licenceExpiresAt }) => new Date(licenceExpiresAt) <= now,
  );
  const renewAction = { label: 'Renew', onPress: () => router.push('/console/licences') };

  return (
    <>
      <ReminderBanner
        icon="smartphone"
        reminder={describeWaitingDevices(dashboard.waitingDevices, now)}
        action={{ label: 'Review', onPress: () => router.push('/console/team') }}
      />
      <ReminderBanner
        icon="award"
        tone="danger"
        reminder={describeEndingLicences(expired, now, formatter)}
        action={renewAction}
      />
      <ReminderBanner
        icon="award"
        tone="info"
        reminder={describeEndingLicences(expiring, now, formatter)}
        action={renewAction}
      />
    </>
  );
}
