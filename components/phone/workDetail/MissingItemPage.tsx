import { PhonePage } from '@/components/phone/PhonePage';
import { Button } from '@/components/ui/Button';
import { EmptyView, LoadingView } from '@/components/ui/States';
import { useFormatter } from '@/contexts/FormatterContext';
import { useAlertedDayStatus } from '@/hooks/phone/agendaRanges';
import { useRefresh } from '@/hooks/phone/sync';

export function MissingItemPage({ title, itemId }: { title: string; itemId: string }) {
  const { formatMessage } = useFormatter();
  const { refresh, isRefreshing } = useRefresh();
  const status = useAlertedDayStatus(itemId);

  if (status === 'loading') {
    return (
      <PhonePage back title={title}>
        <LoadingView />
      </PhonePage>
    );
  }
  return (
    <PhonePage back title={title}>
      <EmptyView
        icon="calendar"
        title={formatMessage('work.missingTitle')}
        message={formatMessage('work.missingHelp')}
        action={
          <Button
            label={formatMessage('common.refresh')}
            icon="refresh-cw"
            variant="secondary"
            loading={isRefreshing}
            onPress={refresh}
          />
        }
      />
    </PhonePage>
  );
}
