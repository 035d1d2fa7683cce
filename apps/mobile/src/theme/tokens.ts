// The design tokens. Every colour and type size in the app comes from here.
import type { TextStyle } from 'react-native';

export const colors = {
  primary: '#0D7377',
  primaryTint: '#E6F7F7',
  primaryDark: '#084B4D',
  accent: '#FF8F00',
  danger: '#B91C1C',
  page: '#F9FAFB',
  card: '#FFFFFF',
  fill: '#F3F4F6',
  border: '#E5E7EB',
  borderStrong: '#D1D5DB',
  text: '#111827',
  textSecondary: '#4B5563',
  textMuted: '#666D7A',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#D5F0F0',
  /** A control's or a track's ground on teal. */
  onPrimaryFill: 'rgba(3, 35, 36, 0.3)',
  backdrop: 'rgba(17, 24, 39, 0.5)',
  viewfinder: '#000000',
  transparent: 'transparent',
} as const;

/** `text` on `fill` is a badge; `icon` on `tint` is an icon tile; white reads on `solid`. */
export const tones = {
  teal: { text: '#084B4D', fill: '#CCEFEF', icon: '#0D7377', tint: '#E6F7F7', solid: '#0D7377' },
  green: { text: '#065F46', fill: '#D1FAE5', icon: '#059669', tint: '#E7F8F2', solid: '#047857' },
  amber: { text: '#92400E', fill: '#FEF3C7', icon: '#D97706', tint: '#FFF5E6', solid: '#B45309' },
  red: { text: '#991B1B', fill: '#FEE2E2', icon: '#DC2626', tint: '#FDECEC', solid: '#B91C1C' },
  blue: { text: '#1E40AF', fill: '#DBEAFE', icon: '#2563EB', tint: '#EBF2FE', solid: '#1D4ED8' },
  grey: { text: '#374151', fill: '#E5E7EB', icon: '#4B5563', tint: '#F3F4F6', solid: '#4B5563' },
} as const;
export type Tone = keyof typeof tones;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, pill: 999 } as const;

export const sizes = {
  touch: 44,
  button: 48,
  field: 56,
  thumbnail: 92,
  /** The widest that a column of content grows on a tablet or desktop. */
  narrow: 440,
  sheet: 600,
  column: 720,
  wide: 1160,
} as const;

export const shadows = {
  card: '0 1px 3px rgba(17, 24, 39, 0.07)',
  raised: '0 8px 24px rgba(17, 24, 39, 0.14)',
} as const;

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  figure: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  barTitle: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  rowTitle: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  link: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;
