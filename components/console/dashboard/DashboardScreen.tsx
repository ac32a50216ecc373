import type { Dashboard } from '@crewdocket/domain/schemas/dashboard';

import { ConfirmEmailBanner } from '@/components/console/account/ConfirmEmailBanner';
import { StorageWarning } from '@/components/console/account/StorageWarning';
import { ConsolePage } from '@/components/console/ConsolePage';
import { LeaverNotices } from '@/components/console/team/LeaverNotices';
import { QueryView } from '@/components/ui/QueryView';
import { useDashboard } from '@/hooks/console/dashboard';

import { DashboardCards } from './DashboardCards';
import { DashboardHeader } from './DashboardHeader';
import { DeviceReminders } from './DeviceReminders';
import { FirstSteps } from './FirstSteps';
import { MetricTiles } from './MetricTiles';
import { RecoveryNotice } from './RecoveryNotice';

function renderDashboard(dashboard: Dashboard) {
  const { firstSteps, openActivityCount } = dashboard;
  const isSetUp = Object.values(firstSteps).every(Boolean);
  const hasWork = firstSteps.hasAppointment || openActivityCount > 0;
  return (
    <>
      <DeviceReminders dashboard={dashboard} />
      {!isSetUp && <FirstSteps progress={firstSteps} />}
      {hasWork && <MetricTiles dashboard={dashboard} />}
      {hasWork && <DashboardCards dashboard={dashboard} />}
    </>
  );
}

export function DashboardScreen() {
  return (
    <ConsolePage title="Dashboard">
      <DashboardHeader />
      <RecoveryNotice />
      <StorageWarning />
      <ConfirmEmailBanner />
      <LeaverNotices />
      <QueryView query={useDashboard()}>{renderDashboard}</QueryView>
    </ConsolePage>
  );
}
