import { View } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { PanelContent, type PanelContentProps } from '@/components/ui/PanelContent';
import { useEscapeKey } from '@/hooks/console/useEscapeKey';
import { usePanelFocus } from '@/hooks/console/usePanelFocus';
import { useBreakpoint } from '@/hooks/useBreakpoint';

import { useLeaveGuard } from './LeaveGuard';

/** The open record or form of a ConsolePage. Closing it confirms before discarding a form draft. */
export function SidePanel({
  width = 420,
  onClose,
  ...contentProps
}: PanelContentProps & { width?: number }) {
  const styles = useStyles();
  const isWide = useBreakpoint() === 'wide';
  const panelRef = usePanelFocus();
  const guardLeave = useLeaveGuard();
  const requestClose = () => guardLeave(onClose);
  useEscapeKey(requestClose);

  return (
    <View
      ref={panelRef}
      role="region"
      aria-label={contentProps.title}
      tabIndex={-1}
      style={[styles.panel, isWide ? { width } : styles.fullWidth]}
    >
      <PanelContent {...contentProps} onClose={requestClose} />
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  panel: {
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  fullWidth: { flex: 1, borderLeftWidth: 0 },
}));
