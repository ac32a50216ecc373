import { StyleSheet } from 'react-native';

import { ConsolePage } from '@/components/console/ConsolePage';
import { Column } from '@/components/ui/Layout';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import { useUndoShortcut } from '@/hooks/console/planner/useUndoShortcut';
import { useBreakpoint } from '@/hooks/useBreakpoint';

import { ActivityPanel } from './ActivityPanel';
import { AppointmentPanel } from './AppointmentPanel';
import { PlannerBoard } from './board/PlannerBoard';
import { LeaverCoverPanel, TimeOffCoverPanel } from './cover/coverPanels';
import { PlannerList } from './PlannerList';
import { PlannerToolbar } from './PlannerToolbar';
import { WorkRequestPanel } from './requests/WorkRequestPanel';
import { TimeOffPanel } from './timeOff/TimeOffPanel';

function renderPanel({ params, panelKey, closePanel }: ReturnType<typeof usePlannerParams>) {
  const { appointment, activity, request, timeOff, cover, leaver } = params;
  if (appointment !== undefined) {
    return <AppointmentPanel key={panelKey} id={appointment} />;
  }
  if (activity !== undefined) {
    return <ActivityPanel key={panelKey} id={activity} />;
  }
  if (request !== undefined) {
    return <WorkRequestPanel key={panelKey} id={request} />;
  }
  if (timeOff !== undefined) {
    return <TimeOffPanel key={timeOff} id={timeOff} />;
  }
  if (cover !== undefined) {
    return <TimeOffCoverPanel key={cover} timeOffId={cover} onClose={closePanel} />;
  }
  return leaver && <LeaverCoverPanel key={leaver} userId={leaver} onClose={closePanel} />;
}

export function PlannerScreen() {
  const plannerParams = usePlannerParams();
  const isWide = useBreakpoint() === 'wide';
  const { view } = plannerParams.params;
  const panel = renderPanel(plannerParams);
  const isPanelOpen = panel !== undefined;
  const isBoard = view !== 'list';
  useUndoShortcut();

  return (
    <ConsolePage title="Planner" scrollable={!isBoard} panel={panel}>
      <Column fill={isBoard} gap={12} style={isWide && styles.wideContent}>
        <PlannerToolbar isPanelOpen={isPanelOpen} />
        {isBoard ? <PlannerBoard view={view} isPanelOpen={isPanelOpen} /> : <PlannerList />}
      </Column>
    </ConsolePage>
  );
}

// Narrower margins than other pages have, so that eight people fit on a laptop's screen.
const styles = StyleSheet.create({ wideContent: { margin: -8 } });
