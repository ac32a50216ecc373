import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { PanelContent, type PanelContentProps } from '@/components/ui/PanelContent';
import { useEscapeKey } from '@/hooks/console/useEscapeKey';
import { useBreakpoint } from '@/hooks/useBreakpoint';

import { useLeaveGuard } from './LeaveGuard';

/** Moves the keyboard focus into the panel when it opens, and back when it closes. */
function usePanelFocus() {
  const panelRef = useRef<View>(null);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);

  useEffect(() => {
    // A field with autoFocus has already taken the focus by now.
    if (document.activeElement === opener) {
      panelRef.current?.focus();
    }
    return () => opener?.focus();
  }, [opener]);

  return panelRef;
}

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
