import { LIMITS } from '@crewdocket/domain/limits';
import { countSignaturePoints } from '@crewdocket/domain/rules/answerSchemas';
import type { Signature } from '@crewdocket/domain/schemas/report';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';

import { FullScreenModal } from '../FullScreenModal';
import { SignatureCanvas } from './SignatureCanvas';

interface SignaturePadProps {
  label: string;
  signature: Signature | null;
  /** Called after every stroke, so that closing the app loses none. */
  onChange: (signature: Signature | null) => void;
  onClose: () => void;
}

export function SignaturePad({ label, signature, onChange, onClose }: SignaturePadProps) {
  const [undoStack, setUndoStack] = useState<(Signature | null)[]>([]);
  const isFull = signature && countSignaturePoints(signature) >= LIMITS.signaturePointCount;

  function changeSignature(newSignature: Signature | null): void {
    setUndoStack([...undoStack, signature]);
    onChange(newSignature);
  }

  function undoChange(): void {
    onChange(undoStack.at(-1) ?? null);
    setUndoStack(undoStack.slice(0, -1));
  }

  function handleCloseRequest(): void {
    // Android reports a stroke that starts near the edge of the screen as its back gesture.
    if (Platform.OS !== 'android') {
      onClose();
    }
  }

  return (
    <FullScreenModal
      title={label}
      // At the top, because at the bottom a double tap would also press Submit beneath the pad.
      actions={<Button small label="Done" icon="check" variant="light" onPress={onClose} />}
      onRequestClose={handleCloseRequest}
    >
      <SignatureCanvas signature={signature} onChange={changeSignature} />
      {isFull && <Banner>The signature has reached its limit of 10,000 points.</Banner>}
      <Row>
        <Button
          small
          label="Undo"
          variant="translucent"
          style={styles.action}
          disabled={undoStack.length === 0}
          onPress={undoChange}
        />
        <Button
          small
          label="Clear"
          variant="translucent"
          style={styles.action}
          disabled={signature === null}
          onPress={() => changeSignature(null)}
        />
      </Row>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
