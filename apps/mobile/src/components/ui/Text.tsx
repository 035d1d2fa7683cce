// Text in one of the theme's type styles.
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { customText } from 'react-native-paper';
import { stylesOf } from '@/theme/styles-of';
import { colors, tones, typography, type Tone } from '@/theme/tokens';
import { typeStyle, type TypeVariant } from '@/theme/type-styles';

const PaperText = customText<TypeVariant>();

interface Props extends TextProps {
  variant?: TypeVariant;
  color?: keyof typeof colors;
  /** Colours the text as a status, in place of `color`. */
  tone?: Tone;
  centered?: boolean;
  /** Marks the text as a heading of this level. */
  heading?: 1 | 2 | 3;
  children: ReactNode;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  tone,
  centered,
  heading,
  style,
  ...rest
}: Props): ReactElement {
  const mostScale = rest.maxFontSizeMultiplier;
  return (
    <PaperText
      variant={variant}
      role={heading && 'heading'}
      aria-level={heading}
      {...rest}
      style={[
        !!mostScale && typeStyle(typography[variant], mostScale),
        tone ? toneInks[tone] : inks[color],
        centered && styles.centered,
        style,
      ]}
    />
  );
});

const inks = stylesOf(colors, color => ({ color }));
const toneInks = stylesOf(tones, ({ text }) => ({ color: text }));

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
