// The app's motif: a filled icon on a rounded square tinted with its colour.
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { stylesOf } from '@/theme/styles-of';
import { colors, radii, tones, type Tone } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';

const SIZES = { 36: 36, 38: 38, 44: 44, 48: 48, 52: 52, 56: 56, 64: 64, 72: 72, 96: 96 };

export type TileSize = keyof typeof SIZES;

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: TileSize;
  round?: boolean;
  /** White on the full colour, as in the logo. */
  solid?: boolean;
}

export const IconTile = memo(function IconTile({
  icon,
  tone = 'teal',
  size = 48,
  round,
  solid,
}: Props): ReactElement {
  const palette = tones[tone];
  return (
    <View
      style={[styles.tile, shapes[size], round && styles.round, (solid ? solids : tints)[tone]]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.48)}
        color={solid ? colors.onPrimary : palette.icon}
      />
    </View>
  );
});

const shapes = stylesOf(SIZES, size => ({ width: size, height: size, borderRadius: size * 0.3 }));
const solids = stylesOf(tones, ({ solid }) => ({ backgroundColor: solid }));
const tints = stylesOf(tones, ({ tint }) => ({ backgroundColor: tint }));

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  round: { borderRadius: radii.pill },
});
