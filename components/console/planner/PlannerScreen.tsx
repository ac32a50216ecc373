import { ConsolePage } from '@/components/console/ConsolePage';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import type { PlannerParams } from '@/lib/console/planner/plannerParams';

import { ActivityPanel } from './ActivityPanel';
import { AppointmentPanel } from './AppointmentPanel';
import { PlannerBoard } from './board/PlannerBoard';
import { PlannerList } from './PlannerList';
import { PlannerToolbar } from './PlannerToolbar';

function renderPanel({ appointment, activity }: PlannerParams, key: string) {
  if (appointment !== undefined) {
    return <AppointmentPanel key={key} id={appointment} />;
  }
  return activity === undefined ? undefined : <ActivityPanel key={key} id={activity} />;
}

export function PlannerScreen() {
  const { params, panelKey } = usePlannerParams();
  const { view } = params;
  const panel = renderPanel(params, panelKey);

  return (
    <ConsolePage title="Planner" scrollable={view === 'list'} panel={panel}>
      <PlannerToolbar isPanelOpen={panel !== undefined} />
      {view === 'list' ? <PlannerList /> : <PlannerBoard view={view} />}
    </ConsolePage>
  );
}
