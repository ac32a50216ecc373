import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Layout';

interface FormBodyProps {
  /** An error that belongs to no single field. */
  error?: string;
  /** Called for Enter in a browser. On a phone, set `onSubmitEditing` on the last field. */
  onSubmit: () => void;
  children: ReactNode;
}

/** In a long form, the top may be scrolled out of view when Save is pressed. */
function revealInBrowser(view: unknown): void {
  if (Platform.OS === 'web' && view instanceof HTMLElement) {
    view.scrollIntoView({ block: 'nearest' });
  }
}

export function FormBody({ error, onSubmit, children }: FormBodyProps) {
  function handleKeyDown(event: KeyboardEvent): void {
    const { key, target, nativeEvent } = event;
    // In an expanded combobox, Enter picks the highlighted suggestion.
    const isPlainInput = target instanceof HTMLInputElement && target.ariaExpanded !== 'true';
    if (key === 'Enter' && isPlainInput && !nativeEvent.isComposing) {
      event.preventDefault();
      onSubmit();
    }
  }
  // The capture phase, because react-native-web's TextInput stops key events from bubbling.
  const keyboardProps = Platform.OS === 'web' ? { onKeyDownCapture: handleKeyDown } : {};

  return (
    <Column gap={14} {...keyboardProps}>
      {error !== undefined && (
        <View ref={revealInBrowser}>
          <Banner tone="danger">{error}</Banner>
        </View>
      )}
      {children}
    </Column>
  );
}
