// What an empty list says, and the button that fills it.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type Tone } from '@/theme/tokens';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'variant'>;
}

export function EmptyState({ icon, title, message, tone, action }: Props): ReactElement {
  return (
    <View style={styles.empty}>
      <IconTile icon={icon} tone={tone} size={96} round />
      <View style={styles.words}>
        <Text variant="barTitle" centered>
          {title}
        </Text>
        {!!message && (
          <Text variant="small" color="textSecondary" centered>
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    maxWidth: sizes.narrow,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  words: { gap: spacing.xs },
});
