import type { User } from '@crewdocket/domain/schemas/user';
import { useRouter } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { buildPlannerLink } from '@/lib/console/dashboard/links';

export function FutureWorkSection({ leaverId }: { leaverId: string; users: User[] }) {
  const router = useRouter();
  return (
    <Button
      label="Hand over their work"
      icon="users"
      onPress={() => router.push(buildPlannerLink({ leaver: leaverId }))}
    />
  );
}
