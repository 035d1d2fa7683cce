// A setting that is on or off.
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/theme/tokens';

interface Props {
  label: string;
  hint: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, hint, value, onChange }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {/* A switch is under 44 dp, so its words take a touch too. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Text variant="rowTitle">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      </Pressable>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, minHeight: sizes.button, justifyContent: 'center', gap: spacing.xxs },
});
