import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII } from '@/constants/theme';

import { createStyles } from './createStyles';
import { Overlay } from './Overlay';
import { PanelContent, type PanelContentProps } from './PanelContent';
import { SlideIn } from './SlideIn';

/** A modal within reach of the thumb, visible while mounted. */
export function BottomSheet(contentProps: PanelContentProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bounds = { marginTop: insets.top + 48, paddingBottom: insets.bottom };

  return (
    <Overlay label={contentProps.title} style={styles.overlay} onClose={contentProps.onClose}>
      <SlideIn fromY={240} style={[styles.sheet, bounds]}>
        <PanelContent {...contentProps} />
      </SlideIn>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: 600,
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
}));
