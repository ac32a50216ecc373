import { useRouter } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { useDismissRecoveryNotice, useRecoveryNotice } from '@/hooks/console/recovery';
import { describeRecovery } from '@/lib/console/dashboard/recoveryText';
import { showErrorToast } from '@/lib/toasts';

export function RecoveryNotice() {
  const router = useRouter();
  const notice = useRecoveryNotice();
  const dismissal = useDismissRecoveryNotice();

  return (
    notice && (
      <Card title="The server was restored from a backup">
        <AppText>{describeRecovery(notice)}</AppText>
        <Row wrap>
          {notice.reportCount > 0 && (
            <Button
              small
              label="Show recovered reports"
              onPress={() => router.push('/console/reports?recovered=true')}
            />
          )}
          <Button
            small
            label="Dismiss"
            variant="secondary"
            loading={dismissal.isPending}
            onPress={() => dismissal.mutate({}, { onError: showErrorToast })}
          />
        </Row>
      </Card>
    )
  );
}
