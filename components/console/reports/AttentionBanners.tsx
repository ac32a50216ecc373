import { formatCount } from '@crewdocket/domain/format';

import { Banner } from '@/components/ui/Banner';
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
      <Banner
        tone="neutral"
        icon={icon}
        action={{ label: 'Show all', onPress: () => pushParams({ [filterName]: undefined }) }}
      >
        Only reports with {description} are listed.
      </Banner>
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
  return SUBJECTS.map((subject) => <AttentionBanner key={subject.filterName} {...subject} />);
}
