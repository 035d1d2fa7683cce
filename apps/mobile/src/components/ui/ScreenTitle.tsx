// A header's title and subtitle, filling the room between its buttons.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: ReactNode;
  variant: 'display' | 'title' | 'barTitle';
  centered?: boolean;
  onTeal?: boolean;
}

/** A header is pinned, so its words stop growing before they crowd out the screen. */
const MOST_SCALE = { display: 1.15, title: 1.5, barTitle: 1.5, subtitle: 1.3 };

export function ScreenTitle({ title, subtitle, variant, centered, onTeal }: Props): ReactElement {
  return (
    <View style={styles.title}>
      <Text
        variant={variant}
        heading={1}
        color={onTeal ? 'onPrimary' : 'text'}
        centered={centered}
        numberOfLines={2}
        maxFontSizeMultiplier={MOST_SCALE[variant]}
      >
        {title}
      </Text>
      {!!subtitle && (
        <Text
          variant="caption"
          color={onTeal ? 'onPrimaryMuted' : 'textSecondary'}
          centered={centered}
          numberOfLines={2}
          maxFontSizeMultiplier={MOST_SCALE.subtitle}
        >
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
