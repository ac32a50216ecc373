import { DateRangeFilter } from '@/components/console/filters/DateRangeFilter';
import { PersonFilter } from '@/components/console/filters/PersonFilter';
import { ProjectFilter } from '@/components/console/filters/ProjectFilter';
import { SearchFilter } from '@/components/console/filters/SearchFilter';
import { SelectFilter } from '@/components/console/filters/SelectFilter';
import { listTemplateOptions } from '@/components/console/template/templateOptions';
import { ScrollingGroup } from '@/components/console/toolbarParts';
import { Row } from '@/components/ui/Layout';
import { useNamedTemplates } from '@/hooks/console/templates';
import { useReportParams } from '@/hooks/console/useReportParams';

const INVOICED_OPTIONS = [
  { value: 'false', label: 'Not invoiced' },
  { value: 'true', label: 'Invoiced' },
];

export function ReportsToolbar() {
  const { filter, dateRange, pushParams } = useReportParams();
  const templates = useNamedTemplates();

  return (
    <Row wrap>
      <SearchFilter label="Search reports" />
      <ScrollingGroup>
        <DateRangeFilter value={dateRange} onChange={pushParams} />
        <PersonFilter value={filter.authorId} onChange={(authorId) => pushParams({ authorId })} />
        <ProjectFilter
          value={filter.projectId}
          onChange={(projectId) => pushParams({ projectId })}
        />
        {(templates.length > 1 || filter.namedTemplateId !== undefined) && (
          <SelectFilter
            label="Template"
            emptyLabel="All templates"
            options={listTemplateOptions(templates)}
            value={filter.namedTemplateId}
            onChange={(namedTemplateId) => pushParams({ namedTemplateId })}
          />
        )}
        <SelectFilter
          label="Invoicing"
          emptyLabel="Invoiced or not"
          options={INVOICED_OPTIONS}
          value={filter.invoiced?.toString()}
          onChange={(invoiced) => pushParams({ invoiced })}
        />
      </ScrollingGroup>
    </Row>
  );
}
