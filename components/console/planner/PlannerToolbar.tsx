import type { WorkItemType } from '@crewdocket/domain/schemas/work';
import { StyleSheet } from 'react-native';

import { SearchFilter } from '@/components/console/filters/SearchFilter';
import { useLeaveGuard } from '@/components/console/LeaveGuard';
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

export function PlannerToolbar({ isPanelOpen }: { isPanelOpen: boolean }) {
  const guardLeave = useLeaveGuard();
  const { params, pushParams, openPanel } = usePlannerParams();
  const small = useBreakpoint() === 'narrow';
  const buttonProps = { small, style: small && styles.halfButton };
  const tray = useTray();
  const { view, date } = params;
  const { weekStartsOn } = useAccount().company;
  const openNewItem = (type: WorkItemType | 'timeOff') =>
    guardLeave(() => openPanel({ [type]: 'new' }));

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
      <Row wrap style={isPanelOpen && styles.hidden}>
        {!tray.isOpen && (
          <Button {...buttonProps} label={tray.title} variant="secondary" onPress={tray.openTray} />
        )}
        <Button
          {...buttonProps}
          label="Time off"
          variant="secondary"
          onPress={() => openNewItem('timeOff')}
        />
        <Button
          {...buttonProps}
          label="New activity"
          variant="secondary"
          onPress={() => openNewItem('activity')}
        />
        <Button
          {...buttonProps}
          label="New appointment"
          icon={small ? undefined : 'plus'}
          onPress={() => openNewItem('appointment')}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexShrink: 0 },
  leading: { flexGrow: 6 },
  halfButton: { flexGrow: 1, flexBasis: '40%' },
  hidden: { display: 'none' },
});
