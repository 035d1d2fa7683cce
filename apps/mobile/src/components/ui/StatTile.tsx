// A figure with its icon and label. In a Row, tiles share the width two or three abreast.
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { roomForText } from '@/theme/large-text';
import { spacing, type Tone } from '@/theme/tokens';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  value: string | number;
  label: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  /** Centred and three abreast, as on the manager's screens. */
  compact?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function StatTile({
  value,
  label,
  caption,
  icon,
  tone,
  compact,
  onPress,
  style,
}: Props): ReactElement {
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={[`${label}: ${value}`, caption].filter(Boolean).join(', ')}
      style={[compact ? styles.compact : styles.tile, style]}
    >
      {icon && <IconTile icon={icon} tone={tone} size={36} round={compact} />}
      <View style={styles.words}>
        <Text variant="figure" centered={compact}>
          {value}
        </Text>
        <Text variant="captionStrong" color="textSecondary" centered={compact}>
          {label}
        </Text>
        {!!caption && (
          <Text variant="caption" color="textMuted" centered={compact}>
            {caption}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', minWidth: roomForText(112), gap: spacing.sm },
  compact: {
    flexGrow: 1,
    flexBasis: '28%',
    minWidth: roomForText(80),
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  words: { maxWidth: '100%' },
});
