import { useRouter } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/contexts/FormatterContext';
import { useLeavers } from '@/hooks/console/leavers';
import { buildPlannerLink } from '@/lib/console/dashboard/links';
import { describeLeaver } from '@/lib/console/dashboard/messages';

/** One banner for each person who left with unfinished work. */
export function LeaverNotices() {
  const router = useRouter();
  const formatter = useFormatter();

  return useLeavers().map((leaver) => {
    const { subject, detail } = describeLeaver(leaver, formatter);
    const onPress = () => router.push(buildPlannerLink({ leaver: leaver.id }));
    return (
      <Banner
        key={leaver.id}
        icon="user-x"
        title={subject}
        action={{ label: 'Hand over', onPress }}
      >
        {detail}
      </Banner>
    );
  });
}
