import type { PhoneNumber } from '@crewdocket/domain/rules/phoneNumbers';
import { useState } from 'react';

import { IconLine } from '@/components/phone/agenda/cardParts';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';
import { useExternalActions } from '@/hooks/phone/externalApps';

interface CallButtonProps extends Pick<ButtonProps, 'style'> {
  phoneNumbers: PhoneNumber[];
  /** The whole field, which may say whose each number is. */
  phoneText: string;
}

/** Dials the only number, or offers a choice. Draws nothing without a number. */
export function CallButton({ phoneNumbers, phoneText, style }: CallButtonProps) {
  const { formatMessage } = useFormatter();
  const { startCall } = useExternalActions();
  const [isChoosing, setIsChoosing] = useState(false);
  const [firstNumber] = phoneNumbers;

  function callNumber(phoneNumber: PhoneNumber): void {
    setIsChoosing(false);
    startCall(phoneNumber);
  }

  if (firstNumber === undefined) {
    return null;
  }
  return (
    <>
      <Button
        label={formatMessage('work.call')}
        icon="phone"
        variant="secondary"
        style={style}
        onPress={() => (phoneNumbers.length > 1 ? setIsChoosing(true) : callNumber(firstNumber))}
      />
      {isChoosing && (
        <BottomSheet title={formatMessage('work.whichNumber')} onClose={() => setIsChoosing(false)}>
          <IconLine icon="info" parts={[phoneText]} />
          <Column gap={8}>
            {phoneNumbers.map((phoneNumber, index) => (
              <Button
                key={index}
                label={phoneNumber.text}
                icon="phone"
                variant="secondary"
                onPress={() => callNumber(phoneNumber)}
              />
            ))}
          </Column>
        </BottomSheet>
      )}
    </>
  );
}
