// Dresses react-native-paper in the tokens, and draws its icons from Ionicons.
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';
import {
  configureFonts,
  MD3LightTheme,
  type MD3Theme,
  type PaperProvider,
} from 'react-native-paper';
import { colors, tones } from './tokens';
import { typeStyles } from './type-styles';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: {
    ...configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } }),
    ...typeStyles,
  },
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.primaryTint,
    onPrimaryContainer: colors.primaryDark,
    secondary: colors.primary,
    secondaryContainer: colors.primaryTint,
    onSecondaryContainer: colors.primaryDark,
    tertiaryContainer: colors.primaryTint,
    onTertiaryContainer: colors.primaryDark,
    error: colors.danger,
    errorContainer: tones.red.fill,
    background: colors.page,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.fill,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.borderStrong,
    outlineVariant: colors.border,
    backdrop: colors.backdrop,
    elevation: {
      level0: colors.transparent,
      level1: colors.card,
      level2: colors.card,
      level3: colors.card,
      level4: colors.card,
      level5: colors.card,
    },
  },
};

type Glyph = keyof typeof Ionicons.glyphMap;

/** The Material icons that Paper and its date pickers ask for by name. */
const GLYPHS: Record<string, Glyph> = {
  'calendar-blank': 'calendar-outline',
  check: 'checkmark',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'clock-outline': 'time-outline',
  'keyboard-outline': 'keypad-outline',
  'menu-down': 'chevron-down',
  'menu-up': 'chevron-up',
};

export const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => (
    <Ionicons aria-hidden name={GLYPHS[name] ?? (name as Glyph)} size={size} color={color} />
  ),
};
