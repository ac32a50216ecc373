import { useEffect, useRef } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

const SCROLL_MARGIN = 16;

/** `contentRef` belongs on the single child of the ScrollView that receives `scrollProps`. */
export function useFieldScrolling() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const fieldViewsRef = useRef(new Map<string, View | null>());

  function registerView(key: string, view: View | null): void {
    fieldViewsRef.current.set(key, view);
  }

  function scrollToField(key: string): void {
    if (contentRef.current !== null) {
      fieldViewsRef.current.get(key)?.measureLayout(contentRef.current, (_left, top) => {
        scrollRef.current?.scrollTo({ y: top - SCROLL_MARGIN });
      });
    }
  }

  // The keyboard shrinks the viewport, and iOS does not then scroll to the focused input.
  useEffect(() => {
    function revealArea(_left: number, top: number, _width: number, height: number): void {
      const minOffset = top + height + SCROLL_MARGIN - viewportRef.current.height;
      // Scrolling to the end of an input that is taller than the viewport could hide the caret.
      const fitsViewport = height <= viewportRef.current.height;
      if (fitsViewport && viewportRef.current.offset < minOffset) {
        scrollRef.current?.scrollTo({ y: minOffset });
      }
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current !== null) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, revealArea);
      }
    });
    return () => subscription.remove();
  }, []);

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) => {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      viewportRef.current.height = nativeEvent.layout.height;
    },
  };
  return { scrollRef, contentRef, scrollProps, registerView, scrollToField };
}
