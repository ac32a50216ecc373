import { buildSignaturePath, getSignatureViewport } from '@crewdocket/domain/rules/signaturePath';
import type { Signature } from '@crewdocket/domain/schemas/report';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createStyles } from '@/components/ui/createStyles';
import { useAppTheme } from '@/contexts/AppearanceContext';

export const SIGNATURE_BOX_HEIGHT = 112;

export function InkPath({ strokes, width }: { strokes: Signature['strokes']; width: number }) {
  return (
    <Path
      d={buildSignaturePath({ strokes })}
      fill="none"
      stroke={useAppTheme().colors.link}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function SignatureImage({ label, signature }: { label: string; signature: Signature }) {
  const styles = useStyles();
  const { viewBox, strokeWidth } = getSignatureViewport(signature);
  return (
    <View accessible role="img" aria-label={label} style={styles.box}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMinYMid meet">
        <InkPath strokes={signature.strokes} width={strokeWidth} />
      </Svg>
    </View>
  );
}

const useStyles = createStyles(({ colors, control }) => ({
  box: {
    height: SIGNATURE_BOX_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: control.radius,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
}));
