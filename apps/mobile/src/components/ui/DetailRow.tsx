// One of a record's fields, as a label over its value. It sits in a RowGroup.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value?: string | null;
  icon?: IconName;
  onPress?: () => void;
  /** Shown under the value, or in its place: badges, say. */
  children?: ReactNode;
}

export function DetailRow({ label, value, icon, onPress, children }: Props): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={colors.primary} />}
      <View style={styles.words}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        {(!!value || !children) && <Text selectable={!onPress}>{value || '—'}</Text>}
        {children}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color={colors.textMuted} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  words: { flex: 1, gap: spacing.xxs },
});
