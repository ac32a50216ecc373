import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, type ViewProps } from 'react-native';

const DURATION_MS = 180;

interface SlideInProps extends ViewProps {
  /** The initial offset, in points. */
  fromX?: number;
  fromY?: number;
}

export function SlideIn({ fromX = 0, fromY = 0, style, ...viewProps }: SlideInProps) {
  const [offset] = useState(() => new Animated.ValueXY({ x: fromX, y: fromY }));

  useEffect(() => {
    const animation = Animated.timing(offset, {
      toValue: { x: 0, y: 0 },
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [offset]);

  return (
    <Animated.View style={[style, { transform: offset.getTranslateTransform() }]} {...viewProps} />
  );
}
