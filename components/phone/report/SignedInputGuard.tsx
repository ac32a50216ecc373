import { formatValue } from '@crewdocket/domain/rules/answerText';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AnswerInputProps } from '@/components/shared/report/inputs/answerInputProps';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/contexts/FormatterContext';

interface SignedInputGuardProps extends Pick<AnswerInputProps, 'field' | 'value'> {
  isActive: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** While active, one button takes the place of an input for touches and for screen readers. */
export function SignedInputGuard(props: SignedInputGuardProps) {
  const { isActive, field, value, onPress, children } = props;
  const formatter = useFormatter();
  const { formatMessage } = formatter;

  return (
    <View>
      <View
        accessibilityElementsHidden={isActive}
        importantForAccessibility={isActive ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </View>
      {isActive && (
        <Touchable
          aria-label={formatMessage('report.changeSignedAnswer', { label: field.label })}
          accessibilityValue={{ text: formatValue(field, value, formatter) }}
          style={StyleSheet.absoluteFill}
          onPress={onPress}
        />
      )}
    </View>
  );
}
