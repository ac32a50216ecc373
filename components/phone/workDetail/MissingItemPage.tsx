import { PhonePage } from '@/components/phone/PhonePage';
import { Button } from '@/components/ui/Button';
import { EmptyView, LoadingView } from '@/components/ui/States';
import { useAlertedDayStatus } from '@/hooks/phone/agendaRanges';
import { useRefresh } from '@/hooks/phone/sync';

export function MissingItemPage({ title, itemId }: { title: string; itemId: string }) {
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
        title="Not on your agenda"
        message="The office deleted it or gave it to someone else, or it is not downloaded yet."
        action={
          <Button
            label="Refresh"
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
