import type { Dashboard } from '@crewdocket/domain/schemas/dashboard';

import { ConfirmEmailBanner } from '@/components/console/account/ConfirmEmailBanner';
import { ConsolePage } from '@/components/console/ConsolePage';
import { QueryView } from '@/components/ui/QueryView';
import { useDashboard } from '@/hooks/console/dashboard';

import { NeedsAttention } from './attention/NeedsAttention';
import { DashboardCards } from './DashboardCards';
import { DashboardHeader } from './DashboardHeader';
import { FirstSteps } from './FirstSteps';
import { MetricTiles } from './MetricTiles';

function renderDashboard(dashboard: Dashboard) {
  const { firstSteps, openActivityCount } = dashboard;
  const isSetUp = Object.values(firstSteps).every(Boolean);
  const hasWork = firstSteps.hasAppointment || openActivityCount > 0;
  return (
    <>
      {!hasWork && <NeedsAttention isHiddenWhenEmpty dashboard={dashboard} />}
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
      <ConfirmEmailBanner />
      <QueryView query={useDashboard()}>{renderDashboard}</QueryView>
    </ConsolePage>
  );
}
