// A building or a room as a checkbox, which may be partly ticked.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

interface Props {
  label: string;
  detail?: string;
  /** A warning after the detail. */
  flag?: string;
  checked: boolean | 'mixed';
  /** Indents the row under its building. */
  inside?: boolean;
  onPress: () => void;
  /** A control beside the checkbox. */
  children?: ReactNode;
}

export function PlaceRow({
  label,
  detail,
  flag,
  checked,
  inside,
  onPress,
  children,
}: Props): ReactElement {
  const ticked = checked === 'mixed' ? 'remove-circle' : 'checkbox';
  return (
    <View style={[styles.row, inside && styles.inside]}>
      <Touchable role="checkbox" aria-checked={checked} onPress={onPress} style={styles.box}>
        <Icon
          name={checked ? ticked : 'square-outline'}
          size={24}
          color={checked ? colors.primary : colors.textMuted}
        />
        <View style={styles.words}>
          <Text variant={inside ? 'body' : 'rowTitle'}>{label}</Text>
          {!!(detail ?? flag) && (
            <Text variant="caption" color="textSecondary">
              {detail}
              {!!detail && !!flag && ' · '}
              <Text variant="captionStrong" tone="amber">
                {flag}
              </Text>
            </Text>
          )}
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inside: { paddingLeft: spacing.xxxl },
  box: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.md,
  },
  words: { flex: 1 },
});
