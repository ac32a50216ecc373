import { ConsolePage } from '@/components/console/ConsolePage';
import { usePlannerUrl } from '@/hooks/console/planner/usePlannerUrl';
import type { PlannerParams } from '@/lib/console/planner/plannerParams';

import { ActivityPanel } from './ActivityPanel';
import { AppointmentPanel } from './AppointmentPanel';
import { PlannerBoard } from './board/PlannerBoard';
import { PlannerList } from './PlannerList';
import { PlannerToolbar } from './PlannerToolbar';

function renderPanel({ appointment, activity, mode, personId, startsAt }: PlannerParams) {
  const key = [appointment, activity, mode, personId, startsAt].join();
  if (appointment !== undefined) {
    return <AppointmentPanel key={key} id={appointment} />;
  }
  return activity === undefined ? undefined : <ActivityPanel key={key} id={activity} />;
}

export function PlannerScreen() {
  const { params } = usePlannerUrl();
  const { view } = params;
  const panel = renderPanel(params);

  return (
    <ConsolePage title="Planner" scrollable={view === 'list'} panel={panel}>
      <PlannerToolbar isPanelOpen={panel !== undefined} />
      {view === 'list' ? <PlannerList /> : <PlannerBoard view={view} />}
    </ConsolePage>
  );
}
