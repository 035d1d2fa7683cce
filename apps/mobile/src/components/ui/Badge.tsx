// A status in words on a coloured pill.
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { stylesOf } from '@/theme/styles-of';
import { radii, spacing, tones, type Tone } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Badge = memo(function Badge({ label, tone = 'grey', icon }: BadgeProps): ReactElement {
  return (
    <View style={[styles.pill, fills[tone]]}>
      {icon && <Icon name={icon} size={12} color={tones[tone].text} />}
      <Text variant="badge" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

const fills = stylesOf(tones, ({ fill }) => ({ backgroundColor: fill }));

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});
