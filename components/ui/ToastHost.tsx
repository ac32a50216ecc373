import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { BRAND, RADII } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { dismissToast, toastStore, type Toast } from '@/lib/toasts';

import { AppText } from './AppText';
import { Button } from './Button';
import { createStyles } from './createStyles';
import { Icon } from './Icon';
import { Row } from './Layout';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 9000;

function ToastView({ toast }: { toast: Toast }) {
  const { renderMessage } = useFormatter();
  const styles = useStyles();
  const { isError, action } = toast;
  const message = renderMessage(toast.message);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const durationMs = toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(dismissToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, message]);

  function runAction(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <Row gap={12} style={[styles.toast, !action && styles.passive]}>
      <Icon
        name={isError ? 'alert-circle' : 'check-circle'}
        size={18}
        color={isError ? 'onBrandDanger' : 'onBrandSuccess'}
      />
      <AppText variant="label" weight="semibold" color="onBrand" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          small
          label={action.label}
          variant="translucent"
          style={styles.action}
          onPress={runAction}
        />
      )}
    </Row>
  );
}

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast } = useStore(toastStore);
  // Narrow screens have an action bar along the bottom edge.
  const bottomOffset = useBreakpoint() === 'narrow' ? 96 : 24;

  return (
    <View role="status" style={[styles.host, { bottom: insets.bottom + bottomOffset }]}>
      {toast && <ToastView toast={toast} />}
    </View>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  host: {
    position: 'absolute',
    left: 16,
    right: 16,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: BRAND.overlayBorder,
    backgroundColor: BRAND.drawer,
    boxShadow: shadows.overlay,
  },
  passive: { pointerEvents: 'none' },
  message: { paddingVertical: 8 },
  action: { marginRight: -12 },
}));
