// A status in words on a coloured pill.
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toneFills } from '@/theme/surfaces';
import { radii, spacing, tones, type Tone } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Badge = memo(function Badge({ label, tone = 'grey', icon }: BadgeProps): ReactElement {
  const pill = [styles.pill, toneFills[tone]];
  if (!icon)
    return (
      <Text variant="badge" tone={tone} style={pill}>
        {label}
      </Text>
    );
  return (
    <View style={[pill, styles.withIcon]}>
      <Icon name={icon} size={12} color={tones[tone].text} />
      <Text variant="badge" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.md,
  },
  withIcon: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
