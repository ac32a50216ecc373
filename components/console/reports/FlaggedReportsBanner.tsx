import { formatCount } from '@crewdocket/domain/format';

import { Banner } from '@/components/ui/Banner';
import { useReportCount } from '@/hooks/console/reports';
import { REPORT_FILTER_PARAMS, useReportParams } from '@/hooks/console/useReportParams';

const NO_FILTERS = Object.fromEntries(REPORT_FILTER_PARAMS.map((name) => [name, undefined]));

/** Keeps open flags in sight whatever the filter, and however old their reports are. */
export function FlaggedReportsBanner() {
  const { filter, pushParams } = useReportParams();
  const count = useReportCount({ flagged: true }).data?.count ?? 0;

  if (filter.flagged) {
    return (
      <Banner
        tone="neutral"
        icon="flag"
        action={{ label: 'Show all', onPress: () => pushParams({ flagged: undefined }) }}
      >
        Only reports with an open flag are listed.
      </Banner>
    );
  }
  return count === 0 ? null : (
    <Banner
      icon="flag"
      action={{
        label: 'Show flagged',
        onPress: () => pushParams({ ...NO_FILTERS, flagged: 'true' }),
      }}
    >
      {formatCount(count, 'report has an open flag', 'reports have an open flag')}.
    </Banner>
  );
}
