import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DateRangeFilter } from '@/components/console/DateRangeFilter';
import { PersonFilter } from '@/components/console/PersonFilter';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { SearchField } from '@/components/ui/SearchField';
import { SelectField } from '@/components/ui/SelectField';
import { useProjects } from '@/hooks/console/projects';
import { useReportParams } from '@/hooks/console/useReportParams';

import { ExportDialog } from './ExportDialog';

const INVOICED_OPTIONS = [
  { value: 'false', label: 'Not invoiced' },
  { value: 'true', label: 'Invoiced' },
];

export function ReportsToolbar() {
  const { filter, dateRange, pushParams, replaceParams } = useReportParams();
  const { data: projects = [] } = useProjects();
  const [isExportOpen, setIsExportOpen] = useState(false);

  return (
    <Row wrap>
      <SearchField
        label="Search reports"
        value={filter.search ?? ''}
        containerStyle={styles.search}
        onChange={(search) => replaceParams({ search })}
      />
      <PersonFilter
        value={filter.authorId}
        containerStyle={styles.filter}
        onChange={(authorId) => pushParams({ authorId })}
      />
      <SelectField
        hideLabel
        label="Project"
        emptyLabel="All projects"
        options={projects.map(({ id, name }) => ({ value: id, label: name }))}
        value={filter.projectId ?? ''}
        containerStyle={styles.filter}
        onChange={(projectId) => pushParams({ projectId })}
      />
      <DateRangeFilter value={dateRange} containerStyle={styles.dates} onChange={pushParams} />
      <SelectField
        hideLabel
        label="Invoicing"
        emptyLabel="Any status"
        options={INVOICED_OPTIONS}
        value={String(filter.invoiced ?? '')}
        containerStyle={styles.filter}
        onChange={(invoiced) => pushParams({ invoiced })}
      />
      <Button
        label="Export"
        variant="secondary"
        icon="download"
        onPress={() => setIsExportOpen(true)}
      />
      {isExportOpen && <ExportDialog onClose={() => setIsExportOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 3, flexBasis: 300 },
  filter: { flexGrow: 1, flexBasis: 150 },
  // Sized by its content, because a custom range needs twice the width of a preset.
  dates: { flexGrow: 1 },
});
