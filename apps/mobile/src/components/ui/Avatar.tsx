// A person's initials in a circle.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { colors } from '@/theme/tokens';

interface Props {
  name: string;
  size?: number;
  /** Grey, for someone inactive. */
  muted?: boolean;
}

function initialsOf(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter ?? '');
  return [letters[0], letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase();
}

export function Avatar({ name, size = 44, muted }: Props): ReactElement {
  return (
    <PaperAvatar.Text
      aria-hidden
      label={initialsOf(name)}
      size={size}
      color={colors.onPrimary}
      maxFontSizeMultiplier={1}
      style={muted && styles.muted}
      labelStyle={[styles.initials, { fontSize: size * 0.38 }]}
    />
  );
}

const styles = StyleSheet.create({
  initials: { fontWeight: '700' },
  muted: { backgroundColor: colors.textMuted },
});
