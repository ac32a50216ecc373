import { useRef, type CSSProperties } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { formatPeriod, shiftPeriod, type BoardPeriod } from '@/lib/console/planner/boardPeriod';

// The input only anchors the browser's date picker, which the title opens.
const PICKER_ANCHOR_STYLE: CSSProperties = {
  position: 'absolute',
  right: 0,
  bottom: 0,
  opacity: 0,
  pointerEvents: 'none',
};

interface PeriodNavigationProps {
  period: BoardPeriod;
  /** Called with undefined for today. */
  onDateChange: (date: string | undefined) => void;
}

export function PeriodNavigation({ period, onDateChange }: PeriodNavigationProps) {
  const styles = useStyles();
  const inputRef = useRef<HTMLInputElement>(null);
  const title = formatPeriod(period);

  return (
    <Row gap={0} style={styles.container}>
      <Button label="Today" variant="secondary" onPress={() => onDateChange(undefined)} />
      <IconButton
        icon="chevron-left"
        label={`Previous ${period.view}`}
        onPress={() => onDateChange(shiftPeriod(period, -1).date)}
      />
      <IconButton
        icon="chevron-right"
        label={`Next ${period.view}`}
        onPress={() => onDateChange(shiftPeriod(period, 1).date)}
      />
      <Touchable
        aria-label={`${title}, choose another date`}
        style={styles.title}
        onPress={() => inputRef.current?.showPicker()}
      >
        <AppText variant="subheading">{title}</AppText>
        <Icon name="chevron-down" />
      </Touchable>
      <input
        ref={inputRef}
        aria-hidden
        type="date"
        tabIndex={-1}
        value={period.date}
        style={PICKER_ANCHOR_STYLE}
        onChange={(event) => onDateChange(event.target.value)}
      />
    </Row>
  );
}

const useStyles = createStyles(({ control }) => ({
  container: { flexGrow: 6, flexShrink: 1 },
  title: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 4,
    minHeight: control.smallHeight,
  },
}));
