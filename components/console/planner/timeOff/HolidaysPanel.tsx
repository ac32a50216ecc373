import { formatCount } from '@crewdocket/domain/format';
import { findClosure } from '@crewdocket/domain/rules/timeOff';
import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { HolidayCalendar } from '@crewdocket/domain/schemas/timeOff';
import { xor } from 'es-toolkit/array/xor';
import { useState } from 'react';

import { useOpenPage } from '@/components/console/LeaveGuard';
import { SidePanel } from '@/components/console/SidePanel';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Column } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { SelectField } from '@/components/ui/SelectField';
import { EmptyView } from '@/components/ui/States';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useAddClosures, useHolidays, useTimeOffList } from '@/hooks/console/planner/timeOff';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatDateRange } from '@/lib/console/dateRange';
import { showErrorToast, showToast } from '@/lib/toasts';

type Holiday = HolidayCalendar['holidays'][number];

function NoHolidaysView() {
  const openPage = useOpenPage();
  return (
    <EmptyView
      icon="calendar"
      title="No public holidays known"
      message="Check your company's country, or enter closed days under Time off."
      action={
        <Button
          label="Open Company"
          variant="secondary"
          onPress={() => openPage('/console/company')}
        />
      }
    />
  );
}

export function HolidaysPanel() {
  const formatter = useFormatter();
  const { openPanel } = usePlannerParams();
  const today = toCalendarDate(useCurrentTime(), useAccount().company.timeZone);
  const [region, setRegion] = useState('');
  const [untickedDates, setUntickedDates] = useState<string[]>([]);
  const calendar = useHolidays(region);
  const { data: timeOff = [] } = useTimeOffList({ firstDate: today });
  const addClosures = useAddClosures();

  const isClosed = ({ firstDate, lastDate }: Holiday) =>
    [firstDate, lastDate].every((date) => findClosure(timeOff, date));
  const isTicked = ({ firstDate }: Holiday) => !untickedDates.includes(firstDate);
  const closures =
    calendar.data?.holidays.filter((holiday) => isTicked(holiday) && !isClosed(holiday)) ?? [];
  const showTimeOff = () => openPanel({ timeOff: 'new' });

  async function saveClosures(): Promise<void> {
    await addClosures.mutateAsync({ body: { closures } });
    showToast(`${formatCount(closures.length, 'holiday')} added. Open one to clear its work.`);
    showTimeOff();
  }

  function renderHoliday(holiday: Holiday) {
    const { firstDate, lastDate, note } = holiday;
    return (
      <Checkbox
        key={firstDate}
        label={`${formatDateRange({ from: firstDate, to: lastDate }, formatter)} · ${note}`}
        disabled={isClosed(holiday)}
        value={isClosed(holiday) || isTicked(holiday)}
        onChange={() => setUntickedDates(xor(untickedDates, [firstDate]))}
      />
    );
  }

  function renderCalendar({ regions, holidays }: HolidayCalendar) {
    if (holidays.length === 0) {
      return <NoHolidaysView />;
    }
    return (
      <>
        <AppText color="muted">Untick the days on which you work.</AppText>
        {regions.length > 0 && (
          <SelectField
            label="Region"
            emptyLabel="The whole country"
            options={regions.map(({ code, name }) => ({ value: code, label: name }))}
            value={region}
            onChange={setRegion}
          />
        )}
        <Column>{holidays.map(renderHoliday)}</Column>
        <AppText variant="caption" color="muted">
          Dates from the date-holidays project, under CC BY-SA 4.0. Check them before you rely on
          them.
        </AppText>
      </>
    );
  }

  const footer = (
    <>
      <Button label="Cancel" variant="secondary" onPress={showTimeOff} />
      {closures.length > 0 && (
        <Button
          label={`Close on ${formatCount(closures.length, 'holiday')}`}
          loading={addClosures.isPending || calendar.isPlaceholderData}
          onPress={() => void saveClosures().catch(showErrorToast)}
        />
      )}
    </>
  );

  return (
    <SidePanel title="Public holidays" footer={footer} onClose={showTimeOff}>
      <QueryView query={calendar}>{renderCalendar}</QueryView>
    </SidePanel>
  );
}
