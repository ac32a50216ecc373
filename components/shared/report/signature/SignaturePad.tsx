import { LIMITS } from '@crewdocket/domain/limits';
import { countSignaturePoints } from '@crewdocket/domain/rules/answerSchemas';
import { hasRealStroke } from '@crewdocket/domain/rules/signaturePath';
import type { Signature } from '@crewdocket/domain/schemas/report';
import { useState, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { TopBarButton } from '@/components/shared/shell/TopBarButton';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';

import { FullScreenModal } from '../FullScreenModal';
import { SignatureCanvas } from './SignatureCanvas';

export interface SignaturePadProps {
  /** The statement above the line. */
  label: string;
  /** Names the parties and the day. */
  subtitle?: string;
  /** The answers that the signature covers. */
  summary?: ReactNode;
  signature: Signature | null;
  /** Called after every stroke, so that closing the app loses none. */
  onChange: (signature: Signature | null) => void;
  onClose: () => void;
}

export function SignaturePad(props: SignaturePadProps) {
  const { label, subtitle, summary, signature, onChange, onClose } = props;
  const { formatMessage } = useFormatter();
  const { width, height } = useWindowDimensions();
  const [undoStack, setUndoStack] = useState<(Signature | null)[]>([]);
  // Dots are drawn, but become part of the answer only together with a real stroke.
  const [dots, setDots] = useState<Signature | null>(null);
  const [areDotsRefused, setAreDotsRefused] = useState(false);
  const ink = signature ?? dots;
  const isFull = ink !== null && countSignaturePoints(ink) >= LIMITS.signaturePointCount;

  function setInk(newInk: Signature | null): void {
    const newSignature = hasRealStroke(newInk) ? newInk : null;
    setDots(newSignature ? null : newInk);
    setAreDotsRefused(false);
    onChange(newSignature);
  }

  function changeInk(newInk: Signature | null): void {
    setUndoStack([...undoStack, ink]);
    setInk(newInk);
  }

  function undoChange(): void {
    setInk(undoStack.at(-1) ?? null);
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
      title={formatMessage('answer.readAndSign')}
      subtitle={subtitle}
      actions={<TopBarButton icon="x" label={formatMessage('common.close')} onPress={onClose} />}
      onRequestClose={handleCloseRequest}
    >
      <View style={[styles.cards, width > height && styles.sideBySide]}>
        <Card flush style={styles.card}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.summary}>
            {summary}
          </ScrollView>
        </Card>
        <Card flush style={styles.card}>
          <ScrollView style={styles.statementFrame} contentContainerStyle={styles.statement}>
            <AppText>{label}</AppText>
          </ScrollView>
          <SignatureCanvas signature={ink} onChange={changeInk} />
        </Card>
      </View>
      {areDotsRefused && <Banner tone="danger">{formatMessage('answer.dotIsNoSignature')}</Banner>}
      {isFull && (
        <Banner>
          {formatMessage('answer.signatureFull', { max: LIMITS.signaturePointCount })}
        </Banner>
      )}
      <Row>
        <Button
          label={formatMessage('answer.undoStroke')}
          variant="translucent"
          disabled={undoStack.length === 0}
          onPress={undoChange}
        />
        <Button
          label={formatMessage('common.clear')}
          variant="translucent"
          disabled={ink === null}
          onPress={() => changeInk(null)}
        />
        <Button
          label={formatMessage('common.done')}
          icon="check"
          variant="light"
          style={styles.done}
          onPress={dots === null ? onClose : () => setAreDotsRefused(true)}
        />
      </Row>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  cards: { flex: 1, gap: 12 },
  sideBySide: { flexDirection: 'row' },
  card: { flex: 1 },
  summary: { padding: 16 },
  statementFrame: { flexGrow: 0, maxHeight: '50%' },
  statement: { paddingHorizontal: 16, paddingTop: 12 },
  done: { flex: 1 },
});
