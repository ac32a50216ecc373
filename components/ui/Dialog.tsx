import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII } from '@/constants/theme';

import { createStyles } from './createStyles';
import { Overlay } from './Overlay';
import { PanelContent, type PanelContentProps } from './PanelContent';

/** A centred modal, visible while mounted. */
export function Dialog({ width = 460, ...contentProps }: PanelContentProps & { width?: number }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bounds = { maxWidth: width, marginTop: insets.top, marginBottom: insets.bottom };

  return (
    <Overlay label={contentProps.title} style={styles.overlay} onClose={contentProps.onClose}>
      <View style={[styles.dialog, bounds]}>
        <PanelContent {...contentProps} />
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: 16 },
  dialog: {
    width: '100%',
    flexShrink: 1,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  },
}));
