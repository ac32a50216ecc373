import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

interface StrokeResponderOptions {
  /** Further points of the stroke are ignored. */
  maxPointCount: number;
  onStrokeEnd: (stroke: number[]) => void;
}

/** Records a touch on the view that receives `responderProps` as a flat list of x, y pairs. */
export function useStrokeResponder({ maxPointCount, onStrokeEnd }: StrokeResponderOptions) {
  const [activeStroke, setActiveStroke] = useState<number[]>([]);
  // Mirrors `activeStroke`, because the release can arrive before the last move has rendered.
  const strokeRef = useRef(activeStroke);
  const originRef = useRef({ x: 0, y: 0 });
  const touchIdRef = useRef<string>(undefined);

  function setStroke(stroke: number[]): void {
    strokeRef.current = stroke;
    setActiveStroke(stroke);
  }

  function extendStroke({ nativeEvent }: GestureResponderEvent): void {
    // Another touch, such as a resting palm, would draw lines to and from the signing finger.
    const touch = nativeEvent.changedTouches.find(
      ({ identifier }) => identifier === touchIdRef.current,
    );
    if (touch !== undefined && strokeRef.current.length / 2 < maxPointCount) {
      const { x, y } = originRef.current;
      setStroke([...strokeRef.current, Math.round(touch.pageX - x), Math.round(touch.pageY - y)]);
    }
  }

  function startStroke(event: GestureResponderEvent): void {
    // On Android, `locationX` changes its reference when a touch leaves the view. `pageX` does not.
    const { identifier, pageX, pageY, locationX, locationY } = event.nativeEvent;
    originRef.current = { x: pageX - locationX, y: pageY - locationY };
    touchIdRef.current = identifier;
    extendStroke(event);
  }

  function endStroke(): void {
    if (strokeRef.current.length > 0) {
      onStrokeEnd(strokeRef.current);
      setStroke([]);
    }
  }

  const responderProps: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: startStroke,
    onResponderMove: extendStroke,
    onResponderRelease: endStroke,
    onResponderTerminate: endStroke,
  };
  return { activeStroke, responderProps };
}
