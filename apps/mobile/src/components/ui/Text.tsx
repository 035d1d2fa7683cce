// Text in one of the theme's type styles.
import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, tones, typography, type Tone } from '@/theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: keyof typeof colors;
  /** Colours the text as a status, in place of `color`. */
  tone?: Tone;
  centered?: boolean;
  /** Marks the text as a heading of this level. */
  heading?: 1 | 2 | 3;
  children: ReactNode;
}

export function Text({
  variant = 'body',
  color = 'text',
  tone,
  centered,
  heading,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <NativeText
      role={heading && 'heading'}
      aria-level={heading}
      {...rest}
      style={[
        variants[variant],
        { color: tone ? tones[tone].text : colors[color] },
        centered ? styles.centered : styles.left,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typography);
const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  centered: { textAlign: 'center' },
});
