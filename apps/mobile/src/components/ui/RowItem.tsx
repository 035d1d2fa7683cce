// One row: a tile, a title with its subtitle and badges, and whatever trails. See also RowCard.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IS_LARGE_TEXT } from '@/theme/large-text';
import { colors, sizes, spacing, type Tone } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconTile, type TileSize } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowItemProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Takes the icon tile's place: an Avatar, say. */
  leading?: ReactNode;
  badges?: ReactNode;
  /** Takes the chevron's place, inside the row's button. */
  trailing?: ReactNode;
  /** Controls of their own, beside the row's button. */
  actions?: ReactNode;
  /** When given, the row is a checkbox. */
  selected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  /** By default the row is named by all of its text. */
  accessibilityLabel?: string;
}

interface Props extends RowItemProps {
  tileSize?: TileSize;
  style?: StyleProp<ViewStyle>;
}

export function RowItem({
  title,
  subtitle,
  icon,
  tone,
  leading,
  badges,
  trailing,
  actions,
  selected,
  onPress,
  onLongPress,
  accessibilityLabel,
  tileSize = 38,
  style,
}: Props): ReactElement {
  const isCheckbox = selected !== undefined;
  const hasChevron = onPress && !isCheckbox && !actions && !IS_LARGE_TEXT;
  const content = (
    <>
      {isCheckbox && (
        <Icon
          name={selected ? 'checkbox' : 'square-outline'}
          size={24}
          color={selected ? colors.primary : colors.textMuted}
        />
      )}
      {leading ?? (icon && !IS_LARGE_TEXT && <IconTile icon={icon} tone={tone} size={tileSize} />)}
      <View style={styles.words}>
        <Text variant="rowTitle" style={styles.title}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="textSecondary" style={styles.subtitle}>
            {subtitle}
          </Text>
        )}
        {badges}
      </View>
      {trailing ? (
        <View>{trailing}</View>
      ) : (
        hasChevron && <Icon name="chevron-forward" size={18} color={colors.textMuted} />
      )}
    </>
  );
  const look = [styles.row, actions ? styles.besideActions : style];
  const row = onPress ? (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={selected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      onLongPress={onLongPress}
      style={look}
    >
      {content}
    </Touchable>
  ) : (
    <View style={look}>{content}</View>
  );
  if (!actions) return row;
  return (
    <View style={[styles.withActions, style]}>
      {row}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  // The two texts each fill a line, and the badges flow after them with no box of their own.
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  title: { width: '100%' },
  subtitle: { width: '100%', marginTop: -spacing.xxs, marginBottom: spacing.xxs },
  withActions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
    overflow: 'hidden',
  },
  besideActions: { flex: 1, paddingRight: spacing.xs },
});
