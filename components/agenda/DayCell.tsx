import { formatCount } from '@crewdocket/domain/format';
import { isSameDay } from 'date-fns/isSameDay';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { Touchable } from '@/components/ui/Touchable';
import { BRAND, MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import type { AgendaDay } from '@/lib/agenda/agendaRows';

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
  return (
    <AppText
      variant="overline"
      color={onBrand ? 'onBrandMuted' : 'muted'}
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={useStyles().weekday}
    >
      {useFormatter().formatInstant(date, 'weekday')}
    </AppText>
  );
}

export function DayCell({
  day: { date, items },
  now,
  isSelected,
  standalone,
  style,
  onSelectDate,
}: DayCellProps) {
  const styles = useStyles();
  const { formatInstant } = useFormatter();

  return (
    <Touchable
      aria-label={`${formatInstant(date, 'dayLong')}, ${formatCount(items.length, 'item')}`}
      accessibilityState={{ selected: isSelected }}
      style={[
        styles.cell,
        standalone && styles.card,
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
      <View style={styles.dots}>
        {items.slice(0, MAX_DOT_COUNT).map(({ id }) => (
          <View key={id} style={[styles.dot, isSelected && styles.selectedDot]} />
        ))}
      </View>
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
  today: { borderColor: colors.link },
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
  weekday: { fontSize: 11 },
  dots: { flexDirection: 'row', gap: 2, height: 5 },
  dot: { width: 5, borderRadius: 3, backgroundColor: BRAND.blue },
  selectedDot: { backgroundColor: BRAND.onBrandMuted },
}));
