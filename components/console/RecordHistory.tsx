import type { RecordType } from '@crewdocket/domain/schemas/change';
import type { HistoryEntry } from '@crewdocket/domain/schemas/history';

import { LoadMoreButton } from '@/components/console/LoadMoreButton';
import { AppText } from '@/components/ui/AppText';
import { SectionTitle } from '@/components/ui/Card';
import { createStyles } from '@/components/ui/createStyles';
import { Column } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { LoadingView } from '@/components/ui/States';
import { useFormatter } from '@/contexts/FormatterContext';
import { useRecordHistory } from '@/hooks/console/history';
import { useUsers } from '@/hooks/console/users';
import { describeChange, describeValueChange } from '@/lib/console/describeChange';

interface RecordHistoryProps {
  recordType: RecordType;
  recordId: string;
}

/** Who changed a record and when, newest first, under its own heading. */
export function RecordHistory({ recordType, recordId }: RecordHistoryProps) {
  const styles = useStyles();
  const formatter = useFormatter();
  const history = useRecordHistory(recordType, recordId);
  const { data: people } = useUsers();

  function renderEntries(entries: HistoryEntry[]) {
    if (entries.length === 0) {
      return <AppText color="muted">No changes yet.</AppText>;
    }
    return (
      <Column role="list" aria-label="History" gap={10}>
        {entries.map((entry) => (
          <Column key={entry.id} role="listitem" style={styles.entry}>
            <AppText variant="label" weight="semibold">
              {describeChange(entry, formatter)}
            </AppText>
            {people &&
              entry.details.values?.map((change) => (
                <AppText key={change.field} variant="caption">
                  {describeValueChange(change, formatter, people)}
                </AppText>
              ))}
            <AppText variant="caption" color="muted">
              {entry.actorName} · {formatter.formatInstant(entry.changedAt, 'dateTime')}
            </AppText>
          </Column>
        ))}
      </Column>
    );
  }

  return (
    <Column gap={10}>
      <SectionTitle>History</SectionTitle>
      {history.isPlaceholderData ? (
        <LoadingView />
      ) : (
        <QueryView query={history}>{renderEntries}</QueryView>
      )}
      <LoadMoreButton query={history} />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  entry: { paddingLeft: 12, borderLeftWidth: 2, borderColor: colors.border },
}));
