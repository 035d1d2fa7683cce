// Text in one of the theme's type styles.
import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { stylesOf } from '@/theme/styles-of';
import { textSize } from '@/theme/text-scale';
import { colors, tones, typography, type Tone } from '@/theme/tokens';

type Variant = keyof typeof typography;

interface Props extends TextProps {
  variant?: Variant;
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
        rest.maxFontSizeMultiplier
          ? sized(typography[variant], rest.maxFontSizeMultiplier)
          : variants[variant],
        tone ? toneInks[tone] : inks[color],
        centered ? styles.centered : styles.left,
        style,
      ]}
    />
  );
}

function sized(
  { fontSize, lineHeight, fontWeight }: (typeof typography)[Variant],
  mostScale?: number
): TextStyle {
  return {
    fontSize: textSize(fontSize, mostScale),
    lineHeight: textSize(lineHeight, mostScale),
    fontWeight,
  };
}

const variants = stylesOf(typography, sized);
const inks = stylesOf(colors, color => ({ color }));
const toneInks = stylesOf(tones, ({ text }) => ({ color: text }));
const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  centered: { textAlign: 'center' },
});
