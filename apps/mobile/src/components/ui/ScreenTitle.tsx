// A header's title and subtitle, filling the room between its buttons.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  variant: 'display' | 'title' | 'barTitle';
  centered?: boolean;
  onTeal?: boolean;
}

export function ScreenTitle({ title, subtitle, variant, centered, onTeal }: Props): ReactElement {
  return (
    <View style={styles.title}>
      <Text
        variant={variant}
        heading={1}
        color={onTeal ? 'onPrimary' : 'text'}
        centered={centered}
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
      >
        {title}
      </Text>
      {!!subtitle && (
        <Text
          variant="caption"
          color={onTeal ? 'onPrimaryMuted' : 'textSecondary'}
          centered={centered}
          numberOfLines={1}
        >
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
