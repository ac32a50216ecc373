import type { WorkItemType } from '@crewdocket/domain/schemas/work';
import { StyleSheet } from 'react-native';

import { SearchFilter } from '@/components/console/filters/SearchFilter';
import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { ScrollingGroup } from '@/components/console/toolbarParts';
import { Button } from '@/components/ui/Button';
import type { Option } from '@/components/ui/inputProps';
import { Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAccount } from '@/contexts/AccountContext';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import { useTray } from '@/hooks/console/planner/useTray';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { getPeriodDates } from '@/lib/console/planner/boardPeriod';
import { EMPTY_LIST_FILTERS, type PlannerParams } from '@/lib/console/planner/plannerParams';

import { PeriodNavigation } from './PeriodNavigation';

const VIEW_OPTIONS: Option<PlannerParams['view']>[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'list', label: 'List' },
];

const TYPE_OPTIONS: Option<PlannerParams['type']>[] = [
  { value: 'all', label: 'All' },
  { value: 'appointments', label: 'Appointments' },
  { value: 'activities', label: 'Activities' },
];

/** In a narrow window the row scrolls, so the main button comes first. */
function PlannerButtons({ isNarrow }: { isNarrow: boolean }) {
  const guardLeave = useLeaveGuard();
  const { openPanel } = usePlannerParams();
  const tray = useTray();
  const secondaryProps = { small: isNarrow, variant: 'secondary' } as const;

  const openNewItem = (type: WorkItemType | 'timeOff') =>
    guardLeave(() => openPanel({ [type]: 'new' }));
  const mainButton = (
    <Button
      small={isNarrow}
      label="New appointment"
      icon="plus"
      onPress={() => openNewItem('appointment')}
    />
  );

  return (
    <ScrollingGroup>
      {isNarrow && mainButton}
      {!tray.isOpen && <Button {...secondaryProps} label={tray.title} onPress={tray.openTray} />}
      <Button {...secondaryProps} label="New activity" onPress={() => openNewItem('activity')} />
      <Button {...secondaryProps} label="Time off" onPress={() => openNewItem('timeOff')} />
      {!isNarrow && mainButton}
    </ScrollingGroup>
  );
}

export function PlannerToolbar({ isPanelOpen }: { isPanelOpen: boolean }) {
  const { params, pushParams } = usePlannerParams();
  const isNarrow = useBreakpoint() === 'narrow';
  const { view, date } = params;
  const { weekStartsOn } = useAccount().company;

  function changeView(newView: PlannerParams['view']): void {
    if (newView !== view) {
      pushParams({
        ...EMPTY_LIST_FILTERS,
        view: newView,
        // The List begins where the board did.
        ...(view !== 'list' &&
          newView === 'list' && { from: getPeriodDates({ view, date, weekStartsOn }).firstDate }),
      });
    }
  }

  return (
    <Row wrap style={styles.toolbar}>
      {view === 'list' ? (
        <Row style={styles.leading}>
          <SegmentedControl
            label="Type of work"
            options={TYPE_OPTIONS}
            value={params.type}
            style={isNarrow && styles.fullRow}
            onChange={(type) => pushParams({ type, status: undefined })}
          />
        </Row>
      ) : (
        <PeriodNavigation
          period={{ view, date, weekStartsOn }}
          onDateChange={(newDate) => pushParams({ date: newDate })}
        />
      )}
      <SearchFilter label="Search the planner" minWidth={140} />
      <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={changeView} />
      {/* Hidden rather than removed, so that a closing panel can return the focus to its button. */}
      <Row wrap style={[isNarrow && styles.fullRow, isPanelOpen && styles.hidden]}>
        <PlannerButtons isNarrow={isNarrow} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexShrink: 0 },
  leading: { flexGrow: 6 },
  fullRow: { width: '100%' },
  hidden: { display: 'none' },
});
