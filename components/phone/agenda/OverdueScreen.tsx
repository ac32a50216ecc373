import { PhonePage } from '@/components/phone/PhonePage';
import { EmptyView } from '@/components/ui/States';
import { useFormatter } from '@/contexts/FormatterContext';
import { useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { useStoredAgenda } from '@/contexts/phone/StoredAgendaContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { buildOverdueRows } from '@/lib/phone/agenda/agendaRows';

import { AgendaList } from './AgendaList';

export function OverdueScreen() {
  const { formatMessage } = useFormatter();
  const now = useCurrentTime();
  const isDownloaded = useEngineState(({ replica }) => replica.coverage !== null);
  const rows = buildOverdueRows(useStoredAgenda(), now);
  return (
    <PhonePage back title={formatMessage('status.overdue')} scroll={false}>
      <AgendaList
        showDay
        rows={rows}
        now={now}
        emptyView={
          isDownloaded ? (
            <EmptyView
              icon="check-circle"
              title={formatMessage('agenda.nothingOverdue')}
              message={formatMessage('agenda.upToDate')}
            />
          ) : (
            <EmptyView
              icon="cloud-off"
              title={formatMessage('sync.notDownloaded')}
              message={formatMessage('agenda.overdueNotDownloaded')}
            />
          )
        }
      />
    </PhonePage>
  );
}
