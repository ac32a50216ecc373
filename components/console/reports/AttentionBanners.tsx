import { formatCount } from '@crewdocket/domain/format';

import { Banner } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/Icon';
import { useReportCount } from '@/hooks/console/reports';
import { REPORT_FILTER_PARAMS, useReportParams } from '@/hooks/console/useReportParams';

const NO_FILTERS = Object.fromEntries(REPORT_FILTER_PARAMS.map((name) => [name, undefined]));

const SUBJECTS = [
  {
    filterName: 'flagged',
    icon: 'flag',
    description: 'an open flag',
    actionLabel: 'Show flagged',
  },
  {
    filterName: 'mailProblem',
    icon: 'mail',
    description: 'mail that failed or is held',
    actionLabel: 'Show unsent',
  },
] as const;

interface FilterBannerProps {
  filterName: (typeof REPORT_FILTER_PARAMS)[number];
  icon: IconName;
  listedReports: string;
}

/** Names a filter that is in use and has no control in the toolbar. */
function FilterBanner({ filterName, icon, listedReports }: FilterBannerProps) {
  const { pushParams } = useReportParams();
  return (
    <Banner
      tone="neutral"
      icon={icon}
      action={{ label: 'Show all', onPress: () => pushParams({ [filterName]: undefined }) }}
    >
      Only {listedReports} are listed.
    </Banner>
  );
}

function AttentionBanner({
  filterName,
  icon,
  description,
  actionLabel,
}: (typeof SUBJECTS)[number]) {
  const { filter, pushParams } = useReportParams();
  const count = useReportCount({ [filterName]: true }).data?.count ?? 0;

  if (filter[filterName]) {
    return (
      <FilterBanner
        filterName={filterName}
        icon={icon}
        listedReports={`reports with ${description}`}
      />
    );
  }
  return count === 0 ? null : (
    <Banner
      icon={icon}
      action={{
        label: actionLabel,
        onPress: () => pushParams({ ...NO_FILTERS, [filterName]: 'true' }),
      }}
    >
      {formatCount(count, 'report has', 'reports have')} {description}.
    </Banner>
  );
}

/** Keeps open flags and unsent mail in sight whatever the filter, and however old they are. */
export function AttentionBanners() {
  const { filter } = useReportParams();
  return (
    <>
      {SUBJECTS.map((subject) => (
        <AttentionBanner key={subject.filterName} {...subject} />
      ))}
      {filter.recovered && (
        <FilterBanner filterName="recovered" icon="smartphone" listedReports="recovered reports" />
      )}
    </>
  );
}
