import type { Answer } from '@crewdocket/domain/rules/answers';
import { formatAnswer } from '@crewdocket/domain/rules/answerText';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';

interface LastAnswerProps {
  answer: Answer;
  /** A copy never replaces what the user has typed. */
  isFieldEmpty: boolean;
  onCopy: (text: string) => void;
}

/** Only text can be copied, because a reading or a verdict must be taken afresh. */
export function LastAnswer({ answer, isFieldEmpty, onCopy }: LastAnswerProps) {
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const text = formatMessage('report.lastAnswer', { answer: formatAnswer(answer, formatter) });

  if (answer.kind === 'text' && isFieldEmpty) {
    return (
      <Touchable
        accessibilityHint={formatMessage('report.copyLastAnswer')}
        style={styles.button}
        onPress={() => onCopy(answer.value)}
      >
        <Icon name="copy" size={14} color="link" />
        <AppText variant="label" color="link" numberOfLines={2}>
          {text}
        </AppText>
      </Touchable>
    );
  }
  return (
    <AppText variant="label" color="muted" numberOfLines={2} style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -12,
  },
  text: { marginTop: 6 },
});
