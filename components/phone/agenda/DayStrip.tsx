import { isSameDay } from 'date-fns/isSameDay';

import { Row } from '@/components/ui/Layout';
import { useAccount } from '@/contexts/AccountContext';
import { useAgendaDays } from '@/hooks/phone/agendaRanges';

import { DayCell } from './DayCell';

interface DayStripProps {
  selectedDate: Date;
  now: Date;
  onSelectDate: (date: Date) => void;
}

export function DayStrip({ selectedDate, now, onSelectDate }: DayStripProps) {
  const { weekStartsOn } = useAccount().company;
  const { days } = useAgendaDays({ view: 'week', date: selectedDate, weekStartsOn });
  return (
    <Row gap={4}>
      {days.map((day) => (
        <DayCell
          key={day.date.getDay()}
          standalone
          day={day}
          now={now}
          isSelected={isSameDay(day.date, selectedDate)}
          onSelectDate={onSelectDate}
        />
      ))}
    </Row>
  );
}
