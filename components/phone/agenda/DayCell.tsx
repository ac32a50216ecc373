import { isSameDay } from 'date-fns/isSameDay';
import { Text, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { Touchable } from '@/components/ui/Touchable';
import { FONT_STYLES } from '@/constants/fonts';
import { BRAND, MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import type { AgendaDay } from '@/lib/phone/agenda/agendaRows';

const MAX_DOT_COUNT = 3;
/** Seven cells share the screen's width, which leaves no room for larger text. */
const MAX_FONT_SCALE = 1.2;

interface DayCellProps {
  day: AgendaDay;
  now: Date;
  isSelected: boolean;
  /** Draws the cell as a card with its weekday, for use without column headings. */
  standalone?: boolean;
  style?: StyleProp<ViewStyle>;
  onSelectDate: (date: Date) => void;
}

export function WeekdayLabel({ date, onBrand }: { date: Date; onBrand?: boolean }) {
  const { formatMessage } = useFormatter();
  return (
    <AppText
      variant="overline"
      color={onBrand ? 'onBrandMuted' : 'muted'}
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={useStyles().weekday}
    >
      {formatMessage('agenda.weekday', { day: date.getDay() })}
    </AppText>
  );
}

export function DayCell({
  day: { date, items, timeOff },
  now,
  isSelected,
  standalone,
  style,
  onSelectDate,
}: DayCellProps) {
  const styles = useStyles();
  const { formatInstant, formatMessage } = useFormatter();

  return (
    <Touchable
      aria-label={formatMessage('agenda.dayItemCount', {
        date: formatInstant(date, 'dayLong'),
        count: items.length,
      })}
      accessibilityHint={timeOff.length > 0 ? formatMessage('agenda.timeOffHint') : undefined}
      accessibilityState={{ selected: isSelected }}
      style={[
        styles.cell,
        standalone && styles.card,
        timeOff.length > 0 && styles.timeOff,
        isSameDay(date, now) && styles.today,
        isSelected && styles.selected,
        style,
      ]}
      onPress={() => onSelectDate(date)}
    >
      {standalone && <WeekdayLabel date={date} onBrand={isSelected} />}
      <AppText
        weight={standalone || isSelected ? 'bold' : 'semibold'}
        color={isSelected ? 'onBrand' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {date.getDate()}
      </AppText>
      {/* One text, because a view per dot would be half of a month's elements. */}
      <Text
        aria-hidden
        allowFontScaling={false}
        style={[styles.dots, isSelected && styles.selectedDots]}
      >
        {'•'.repeat(Math.min(items.length, MAX_DOT_COUNT))}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 6,
    borderRadius: RADII.chip,
  },
  card: { flex: 1, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  timeOff: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
    backgroundColor: colors.field,
  },
  today: { borderColor: colors.link },
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
  weekday: { fontSize: 11 },
  // The margins trim the line to the height of a dot.
  dots: {
    ...FONT_STYLES.bold,
    fontSize: 16,
    lineHeight: 20,
    height: 20,
    marginVertical: -7.5,
    color: BRAND.blue,
  },
  selectedDots: { color: BRAND.onBrandMuted },
}));
