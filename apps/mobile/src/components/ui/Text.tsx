// Text in one of the theme's type styles.
import { memo, type ReactElement, type ReactNode } from 'react';
import { I18nManager, StyleSheet, type TextProps, type TextStyle } from 'react-native';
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

/** Paper sets colour and direction inline, which a browser would work out again at each render. */
const inkOf = (color: string): TextStyle => ({
  color,
  writingDirection: I18nManager.getConstants().isRTL ? 'rtl' : 'ltr',
  // A positioned text gets a paint layer of its own.
  position: 'static',
});

const inks = stylesOf(colors, inkOf);
const toneInks = stylesOf(tones, ({ text }) => inkOf(text));

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
