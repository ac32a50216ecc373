import { formatWeekday } from '@crewdocket/domain/rules/weekdays';
import { WEEKDAYS, type Weekday } from '@crewdocket/domain/schemas/primitives';
import { xor } from 'es-toolkit/array/xor';

import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { Row } from '@/components/ui/Layout';
import { ToggleBase } from '@/components/ui/ToggleBase';
import { useAccount } from '@/contexts/AccountContext';

interface WeekdayPickerProps {
  value: Weekday[];
  /** Never called with an empty list. */
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps) {
  const styles = useStyles();
  const { weekStartsOn } = useAccount().company;

  function renderWeekday(weekday: Weekday) {
    const isChosen = value.includes(weekday);
    const toggledValue = xor(value, [weekday]);
    return (
      <ToggleBase
        key={weekday}
        role="checkbox"
        aria-label={formatWeekday(weekday)}
        checked={isChosen}
        style={[styles.day, isChosen && styles.chosen]}
        onPress={() => onChange(toggledValue.length > 0 ? toggledValue : value)}
      >
        <AppText variant="label" weight="semibold" color={isChosen ? 'onBrand' : 'muted'}>
          {formatWeekday(weekday).slice(0, 3)}
        </AppText>
      </ToggleBase>
    );
  }

  return (
    <Row role="group" aria-label="Weekdays" gap={4}>
      {[...WEEKDAYS.slice(weekStartsOn), ...WEEKDAYS.slice(0, weekStartsOn)].map(renderWeekday)}
    </Row>
  );
}

const useStyles = createStyles(({ colors, control }) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: control.smallHeight,
    borderRadius: control.radius,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  chosen: { borderColor: colors.selected, backgroundColor: colors.selected },
}));
