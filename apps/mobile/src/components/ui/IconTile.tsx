// The app's motif: a filled icon on a rounded square tinted with its colour.
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { stylesOf } from '@/theme/styles-of';
import { colors, radii, tones, type Tone } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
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
  const shape = { width: size, height: size, borderRadius: round ? radii.pill : size * 0.3 };
  return (
    <View style={[styles.tile, shape, (solid ? solids : tints)[tone]]}>
      <Icon
        name={icon}
        size={Math.round(size * 0.48)}
        color={solid ? colors.onPrimary : palette.icon}
      />
    </View>
  );
});

const solids = stylesOf(tones, ({ solid }) => ({ backgroundColor: solid }));
const tints = stylesOf(tones, ({ tint }) => ({ backgroundColor: tint }));

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
