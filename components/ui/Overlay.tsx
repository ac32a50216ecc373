import { useEffect, useId, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStore, useStore } from 'zustand';

import { BRAND } from '@/constants/theme';

import { acceptPress } from './repeatedPress';

interface OverlayProps {
  /** The accessible name of the dialog. */
  label: string;
  /** Positions `children` over the scrim. */
  style?: StyleProp<ViewStyle>;
  /** Called for Escape, Android's Back button and a press on the scrim. */
  onClose: () => void;
  children: ReactNode;
}

const overlayStack = createStore<{ ids: string[] }>(() => ({ ids: [] }));

/** True while an overlay that opened later is on top of the calling one. */
function useIsCovered(): boolean {
  const id = useId();
  useEffect(() => {
    overlayStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => overlayStack.setState(({ ids }) => ({ ids: ids.filter((each) => each !== id) }));
  }, [id]);
  return useStore(overlayStack, ({ ids }) => ids.includes(id) && ids.at(-1) !== id);
}

/** Not a Touchable, which would take the dialog's initial focus. */
function Scrim({ onPress }: { onPress: () => void }) {
  const actionId = useId();

  function handlePress(event: GestureResponderEvent): void {
    event.stopPropagation();
    if (acceptPress(actionId, event)) {
      onPress();
    }
  }

  // In a browser, only the click event tells whether it is the second of a double click.
  const pressProps =
    Platform.OS === 'web' ? { onClick: handlePress } : { onResponderRelease: handlePress };
  return <View style={styles.scrim} onStartShouldSetResponder={() => true} {...pressProps} />;
}

/** Visible while mounted. On iOS a second overlay must be rendered inside the first. */
export function Overlay({ label, style, onClose, children }: OverlayProps) {
  const isCovered = useIsCovered();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={isCovered}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Scrim onPress={onClose} />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View style={[styles.layer, style]}>{children}</View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: BRAND.scrim },
  layer: { flex: 1, pointerEvents: 'box-none' },
});
