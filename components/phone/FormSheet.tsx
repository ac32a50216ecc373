import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button, type ButtonProps } from '@/components/ui/Button';
import type { PanelContentProps } from '@/components/ui/PanelContent';
import { useFormatter } from '@/contexts/FormatterContext';

interface FormSheetProps extends Omit<PanelContentProps, 'footer'> {
  submitButton: ButtonProps;
  /** With true, closing asks first. */
  hasUnsavedInput: boolean;
}

export function FormSheet(props: FormSheetProps) {
  const { submitButton, hasUnsavedInput, onClose, ...sheetProps } = props;
  const { formatMessage } = useFormatter();
  // Confirmed in place, because iOS cannot dismiss a dialog and the sheet beneath it at once.
  const [isConfirming, setIsConfirming] = useState(false);
  const discardPrompt = (
    <>
      <AppText role="alert" weight="semibold" style={styles.question}>
        {formatMessage('appointmentForm.discardQuestion')}
      </AppText>
      <Button
        label={formatMessage('common.keepEditing')}
        variant="secondary"
        style={styles.button}
        onPress={() => setIsConfirming(false)}
      />
      <Button
        label={formatMessage('common.discard')}
        variant="danger"
        style={styles.button}
        onPress={onClose}
      />
    </>
  );

  return (
    <BottomSheet
      {...sheetProps}
      footer={isConfirming ? discardPrompt : <Button {...submitButton} style={styles.button} />}
      onClose={hasUnsavedInput ? () => setIsConfirming(true) : onClose}
    />
  );
}

const styles = StyleSheet.create({
  question: { width: '100%' },
  button: { flexGrow: 1, flexShrink: 1 },
});
