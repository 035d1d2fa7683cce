// Styles that several parts share: the white card and the centred column.
import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes } from './tokens';

export const surfaces = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radii.lg, boxShadow: shadows.card },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  wideColumn: { width: '100%', maxWidth: sizes.wide, alignSelf: 'center' },
});
