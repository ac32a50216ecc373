import type { TimeOff } from '@crewdocket/domain/schemas/timeOff';

import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { RADII } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { describeTimeOff } from '@/lib/phone/agenda/timeOffText';

/** The user's time off, or a closure of the company, on the calendar date `date`. */
export function TimeOffCard({ timeOff, date }: { timeOff: TimeOff; date: string }) {
  const styles = useStyles();
  const formatter = useFormatter();
  return (
    <Row accessible gap={12} style={styles.card}>
      <Icon name={timeOff.userId === null ? 'lock' : 'user-minus'} size={18} />
      <Column fill>
        <AppText weight="semibold">{describeTimeOff(timeOff, date, formatter)}</AppText>
        {timeOff.note !== '' && (
          <AppText variant="label" color="muted">
            {timeOff.note}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    padding: 16,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
    backgroundColor: colors.field,
  },
}));
