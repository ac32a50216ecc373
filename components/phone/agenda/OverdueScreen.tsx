import { PhonePage } from '@/components/phone/PhonePage';
import { EmptyView } from '@/components/ui/States';
import { useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { useStoredAgenda } from '@/contexts/phone/StoredAgendaContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { buildOverdueRows } from '@/lib/phone/agenda/agendaRows';

import { AgendaList } from './AgendaList';

export function OverdueScreen() {
  const now = useCurrentTime();
  const isDownloaded = useEngineState(({ replica }) => replica.coverage !== null);
  const rows = buildOverdueRows(useStoredAgenda(), now);
  return (
    <PhonePage back title="Overdue" scroll={false}>
      <AgendaList
        showDay
        rows={rows}
        now={now}
        emptyView={
          isDownloaded ? (
            <EmptyView icon="check-circle" title="Nothing overdue" message="You are up to date." />
          ) : (
            <EmptyView
              icon="cloud-off"
              title="Not downloaded yet"
              message="Overdue work appears once the phone can sync."
            />
          )
        }
      />
    </PhonePage>
  );
}
