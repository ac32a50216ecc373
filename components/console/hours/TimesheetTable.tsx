// A plain HTML table, because a month of 50 people has 1,550 cells.
import { formatHours } from '@crewdocket/domain/rules/hours/entryText';
import { coversWholeDate, findClosure } from '@crewdocket/domain/rules/timeOff';
import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { HoursCheck } from '@crewdocket/domain/schemas/hoursCheck';
import type { Timesheet } from '@crewdocket/domain/schemas/timeEntry';
import type { TimeOff } from '@crewdocket/domain/schemas/timeOff';
import { sumBy } from 'es-toolkit/math/sumBy';

import { PersonCell } from '@/components/console/tableCells';
import { Card } from '@/components/ui/Card';
import { FONT_STYLES } from '@/constants/fonts';
import type { Theme } from '@/constants/theme';
import { useAccount } from '@/contexts/AccountContext';
import { useAppTheme } from '@/contexts/AppearanceContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useTimeOffOnDates } from '@/hooks/console/hours';

import styles from './timesheet.module.css';

type Person = Timesheet['people'][number];

interface TimesheetTableProps {
  timesheet: Timesheet;
  checks: HoursCheck[];
  onOpenDay: (day: { userId: string; date: string; isEmpty: boolean }) => void;
}

/** The values that timesheet.module.css reads. */
function getTableStyle({ colors, tones }: Theme) {
  return {
    ...FONT_STYLES.regular,
    '--border': colors.border,
    '--card': colors.card,
    '--field': colors.field,
    '--muted': colors.muted,
    '--text': colors.text,
    '--warning': tones.warning.text,
    '--warning-tint': tones.warning.tint,
  };
}

/** Part of a day off does not explain a day without hours. */
function describeAbsence(timeOff: TimeOff[], userId: string, date: string): string {
  if (timeOff.some((entry) => entry.userId === userId && coversWholeDate(entry, date))) {
    return 'Away';
  }
  return findClosure(timeOff, date) ? 'Closed' : '';
}

export function TimesheetTable({ timesheet, checks, onOpenDay }: TimesheetTableProps) {
  const { dates, people } = timesheet;
  const theme = useAppTheme();
  const { timeZone } = useAccount().company;
  const { formatCalendarDate } = useFormatter();
  const timeOff = useTimeOffOnDates(dates).data ?? [];
  const flaggedKeys = new Set(
    checks.map(({ userId, at }) => `${userId} ${toCalendarDate(at, timeZone)}`),
  );
  const dayLabels = dates.map((date) => formatCalendarDate(date, 'day'));

  function formatSum(getMinutes: (person: Person) => number): string {
    const minutes = sumBy(people, getMinutes);
    return minutes === 0 ? '' : formatHours(minutes);
  }

  function renderDayCell({ id, name, minutesByDay }: Person, date: string, index: number) {
    const minutes = minutesByDay[index] ?? 0;
    const isFlagged = flaggedKeys.has(`${id} ${date}`);
    const isEmpty = minutes === 0 && !isFlagged;
    const text = isEmpty ? describeAbsence(timeOff, id, date) : formatHours(minutes);
    const labelParts = [name, dayLabels[index], text || 'no hours', isFlagged && 'to check'];
    return (
      <td key={date} className={styles.day}>
        <button
          type="button"
          aria-label={labelParts.filter(Boolean).join(', ')}
          data-empty={isEmpty}
          data-flagged={isFlagged}
          onClick={() => onOpenDay({ userId: id, date, isEmpty })}
        >
          {text}
        </button>
      </td>
    );
  }

  function renderPersonRow(person: Person) {
    const { travel } = person.minutesByKind;
    return (
      <tr key={person.id}>
        <th scope="row">
          <PersonCell name={person.name} />
        </th>
        {dates.map((date, index) => renderDayCell(person, date, index))}
        <td className={styles.travel}>{travel > 0 && formatHours(travel)}</td>
        <td>{formatHours(person.totalMinutes)}</td>
      </tr>
    );
  }

  return (
    <Card flush>
      <div className={styles.scroller}>
        <table aria-label="Timesheet" className={styles.table} style={getTableStyle(theme)}>
          <thead>
            <tr>
              <th scope="col">Person</th>
              {dates.map((date, index) => (
                <th key={date} scope="col" title={dayLabels[index]}>
                  {formatCalendarDate(date, 'weekday')} {Number(date.slice(-2))}
                </th>
              ))}
              <th scope="col">Of it travel</th>
              <th scope="col">Total</th>
            </tr>
          </thead>
          <tbody>{people.map(renderPersonRow)}</tbody>
          {people.length > 1 && (
            <tfoot>
              <tr>
                <th scope="row">Everyone</th>
                {dates.map((date, index) => (
                  <td key={date}>{formatSum(({ minutesByDay }) => minutesByDay[index] ?? 0)}</td>
                ))}
                <td className={styles.travel}>
                  {formatSum((person) => person.minutesByKind.travel)}
                </td>
                <td>{formatSum(({ totalMinutes }) => totalMinutes)}</td>
              </tr>
            </tfoot>
          )}
        </table>
      </div>
    </Card>
  );
}
