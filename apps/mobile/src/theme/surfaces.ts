// Styles that several parts share: the white card, the centred column and each tone's ground.
import { StyleSheet } from 'react-native';
import { stylesOf } from './styles-of';
import { colors, radii, shadows, sizes, tones } from './tokens';

export const surfaces = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radii.lg, boxShadow: shadows.card },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  wideColumn: { width: '100%', maxWidth: sizes.wide, alignSelf: 'center' },
});

export const toneFills = stylesOf(tones, ({ fill }) => ({ backgroundColor: fill }));
