import { formatCount } from '@crewdocket/domain/format';
import { useRouter } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/contexts/FormatterContext';
import { useLeavers } from '@/hooks/console/leavers';
import { buildPlannerLink } from '@/lib/console/dashboard/links';

/** One banner for each person who left with unfinished work. */
export function LeaverNotices() {
  const router = useRouter();
  const { formatInstant } = useFormatter();

  return useLeavers().map(({ id, displayName, isDeleted, leftAt, unfinishedCount }) => (
    <Banner
      key={id}
      icon="user-x"
      title={isDeleted ? 'Someone deleted their account' : `${displayName} was deactivated`}
      action={{ label: 'Hand over', onPress: () => router.push(buildPlannerLink({ leaver: id })) }}
    >
      on {formatInstant(leftAt, 'dayMonthLong')} and left{' '}
      {formatCount(unfinishedCount, 'unfinished item')}.
    </Banner>
  ));
}
