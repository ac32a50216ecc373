import { SyncedList } from '@/components/phone/agenda/SyncedList';
import { PhonePage } from '@/components/phone/PhonePage';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { EmptyView } from '@/components/ui/States';
import { useFormatter } from '@/contexts/FormatterContext';
import { useAlerts } from '@/hooks/phone/alerts';
import { useOpenItem } from '@/hooks/phone/useOpenItem';
import { showErrorToast } from '@/lib/toasts';

import { AlertCard } from './AlertCard';

export function AlertsScreen() {
  const { formatMessage } = useFormatter();
  const { alerts, unreadCount, markAllRead } = useAlerts();
  const openItem = useOpenItem();

  const unreadHeader = (
    <Row wrap justify="space-between">
      <SectionTitle>{formatMessage('alert.unreadCount', { count: unreadCount })}</SectionTitle>
      <Button
        small
        label={formatMessage('alert.markAllRead')}
        icon="check"
        variant="plain"
        onPress={() => void markAllRead().catch(showErrorToast)}
      />
    </Row>
  );

  return (
    <PhonePage title={formatMessage('alert.title')} scroll={false}>
      <SyncedList
        data={alerts}
        keyExtractor={({ id }) => id}
        renderRow={(alert) => <AlertCard alert={alert} onPress={() => openItem(alert)} />}
        ListHeaderComponent={unreadCount > 0 ? unreadHeader : null}
        ListEmptyComponent={
          <EmptyView
            icon="bell"
            title={formatMessage('alert.emptyTitle')}
            message={formatMessage('alert.emptyHelp')}
          />
        }
      />
    </PhonePage>
  );
}
