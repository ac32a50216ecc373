import type { Translator } from '@crewdocket/domain/i18n/translator';
import { partition } from 'es-toolkit/array/partition';
import { StyleSheet, View } from 'react-native';

import { SyncedList } from '@/components/phone/agenda/SyncedList';
import { PhonePage } from '@/components/phone/PhonePage';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/States';
import { useFormatter } from '@/contexts/FormatterContext';
import { useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { useOlderReports, useReportEntries } from '@/hooks/phone/reportEntries';
import type { ReportEntry } from '@/lib/phone/reports/reportEntries';

import { ReportRow } from './ReportRow';
import { SummaryBar } from './SummaryBar';

/** A string is the title of a section. */
type ListRow = string | ReportEntry;

function buildSection(title: string, entries: ReportEntry[]): ListRow[] {
  return entries.length === 0 ? [] : [title, ...entries];
}

function buildRows(entries: ReportEntry[], { formatMessage }: Translator): ListRow[] {
  const [sentEntries, unsentEntries] = partition(entries, ({ status }) => status === 'submitted');
  return [
    ...buildSection(formatMessage('work.onThisPhone'), unsentEntries),
    ...buildSection(formatMessage('delivery.receivedSection'), sentEntries),
  ];
}

function renderRow(row: ListRow) {
  if (typeof row !== 'string') {
    return <ReportRow entry={row} />;
  }
  return (
    <View style={styles.sectionTitle}>
      <SectionTitle>{row}</SectionTitle>
    </View>
  );
}

export function MyReportsScreen() {
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const { olderReports, hasMore, isLoading, loadMore } = useOlderReports();
  const entries = useReportEntries(olderReports);
  const unreadableCount = useEngineState((state) => state.unreadableReportCount);
  const olderButton = (
    <Button
      label={formatMessage('delivery.showOlder')}
      variant="secondary"
      loading={isLoading}
      onPress={loadMore}
    />
  );

  return (
    <PhonePage title={formatMessage('delivery.myReports')} scroll={false}>
      {unreadableCount > 0 && (
        <Banner fullWidth tone="danger">
          {formatMessage('delivery.unreadableReports', { count: unreadableCount })}
        </Banner>
      )}
      <SyncedList
        data={buildRows(entries, formatter)}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.localId)}
        getItemType={(row) => typeof row}
        renderRow={renderRow}
        ListHeaderComponent={<SummaryBar entries={entries} hasMore={hasMore} />}
        ListEmptyComponent={
          <EmptyView
            icon="file-text"
            title={formatMessage('delivery.emptyTitle')}
            message={formatMessage('delivery.emptyHelp')}
          />
        }
        {...(hasMore && { ListFooterComponent: olderButton })}
      />
    </PhonePage>
  );
}

const styles = StyleSheet.create({ sectionTitle: { paddingTop: 8 } });
