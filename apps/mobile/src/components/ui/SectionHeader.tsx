// A section's title, with a count beside it and a link at the right.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type Tone } from '@/theme/tokens';
import { Badge } from './Badge';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  count?: number;
  /** Colours the count. */
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'accessibilityLabel'>;
}

export function SectionHeader({ title, count, tone, action }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <Text variant="section" heading={2} style={styles.title}>
        {title}
      </Text>
      {count !== undefined && (
        <View>
          <Badge label={String(count)} tone={tone} />
        </View>
      )}
      {action && <Button {...action} variant="text" compact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touch,
    marginBottom: -spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  action: { marginLeft: 'auto', marginRight: -spacing.md },
});
