import { LIMITS } from '@crewdocket/domain/limits';
import { countSignaturePoints } from '@crewdocket/domain/rules/answerSchemas';
import { resizeSignature } from '@crewdocket/domain/rules/signaturePath';
import type { Signature } from '@crewdocket/domain/schemas/report';
import { useMemo, useState } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { RADII } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';

import { InkPath } from './SignatureImage';
import { useStrokeResponder } from './useStrokeResponder';

const INK_WIDTH = 3;

interface SignatureCanvasProps {
  signature: Signature | null;
  onChange: (signature: Signature) => void;
}

export function SignatureCanvas({ signature, onChange }: SignatureCanvasProps) {
  const { formatMessage } = useFormatter();
  const styles = useStyles();
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
  // Derived for display, so a rotation alone never alters the stored strokes.
  const fittedSignature = useMemo(
    () => (signature ? resizeSignature(signature, width, height) : { width, height, strokes: [] }),
    [signature, width, height],
  );
  const { activeStroke, responderProps } = useStrokeResponder({
    maxPointCount: LIMITS.signaturePointCount - countSignaturePoints(fittedSignature),
    onStrokeEnd: (stroke) =>
      onChange({ ...fittedSignature, strokes: [...fittedSignature.strokes, stroke] }),
  });

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize({ width: Math.round(layout.width), height: Math.round(layout.height) });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={formatMessage('answer.signingArea')}
      style={styles.canvas}
      onLayout={updateSize}
      {...responderProps}
    >
      <View style={styles.baseline}>
        <AppText variant="label" color="muted">
          {formatMessage('answer.signAboveLine')}
        </AppText>
      </View>
      <View style={styles.ink}>
        <Svg width="100%" height="100%">
          <InkPath strokes={fittedSignature.strokes} width={INK_WIDTH} />
          <InkPath strokes={[activeStroke]} width={INK_WIDTH} />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  canvas: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    touchAction: 'none',
    userSelect: 'none',
  },
  // Children ignore touches, so that touch locations are relative to the canvas.
  ink: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  baseline: {
    position: 'absolute',
    bottom: 12,
    left: 16,
    right: 16,
    paddingTop: 8,
    borderTopWidth: 1,
    borderColor: colors.muted,
    pointerEvents: 'none',
  },
}));
