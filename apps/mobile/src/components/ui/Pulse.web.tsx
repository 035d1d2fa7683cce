// A view that slowly fades out and in, by CSS. Animated would render on every frame here, and so
// keep interrupting React's render of whatever is being waited for.
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

export function Pulse({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[style, styles.pulse]} />;
}

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: [{ '50%': { opacity: 0.45 } }],
    animationDuration: '1400ms',
    animationIterationCount: 'infinite',
  } as ViewStyle,
});
