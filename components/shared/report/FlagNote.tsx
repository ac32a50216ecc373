import { readAnswer } from '@crewdocket/domain/rules/answers';
import { describeNormalRange } from '@crewdocket/domain/rules/answerText';
import { parseDraftAnswer } from '@crewdocket/domain/rules/draftValues';
import { findFlag } from '@crewdocket/domain/rules/flags';
import { getDecimalMark } from '@crewdocket/domain/rules/numberInput';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { RADII } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';

import type { AnswerInputProps } from './inputs/answerInputProps';

/** Stands under an input while its answer flags the report. */
export function FlagNote({ field, value }: Pick<AnswerInputProps, 'field' | 'value'>) {
  const styles = useStyles();
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const answer = readAnswer(field, parseDraftAnswer(field, value, getDecimalMark(formatter)).value);
  const flag = answer && findFlag(answer);

  if (flag === undefined) {
    return null;
  }
  return (
    <View role="status" aria-live="polite" style={styles.note}>
      <AppText variant="caption" color="warning">
        <Icon name="flag" size={13} color="warning" />{' '}
        <AppText variant="caption" weight="semibold" color="warning">
          {describeNormalRange(field, formatter)}
        </AppText>{' '}
        {formatMessage('answer.officeWillBeTold')}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  note: {
    marginTop: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.chip,
    backgroundColor: tones.warning.tint,
  },
}));
