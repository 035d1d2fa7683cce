// A view that slowly fades out and in.
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';

export function Pulse({ style, ...rest }: ViewProps): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);
  return <Animated.View {...rest} style={[style, { opacity }]} />;
}
