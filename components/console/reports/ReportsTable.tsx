import type { ReportFilter } from '@crewdocket/domain/schemas/report';
import { useRouter } from 'expo-router';

import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { EmptyView } from '@/components/ui/States';
import { useReports } from '@/hooks/console/reports';

import { ReportList } from './ReportList';

/** The reports of one project, client or appointment. A row opens the Reports page. */
export function ReportsTable({ filter }: { filter: ReportFilter }) {
  const router = useRouter();
  const guardLeave = useLeaveGuard();
  const reports = useReports(filter);

  return (
    <ReportList
      query={reports}
      emptyView={<NoReportsView />}
      onOpen={({ id }) =>
        guardLeave(() => router.push({ pathname: '/console/reports', params: { report: id } }))
      }
    />
  );
}

export function NoReportsView() {
  return (
    <EmptyView
      icon="file-text"
      title="No reports yet"
      message="A report appears here as soon as someone submits it from their phone."
    />
  );
}
