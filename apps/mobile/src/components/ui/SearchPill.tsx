// The search box at the top of a list.
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { textSize } from '@/theme/text-scale';
import { colors, radii, sizes, spacing, typography } from '@/theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchPill({ label, value, onChangeText }: Props): ReactElement {
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[styles.pill, isFocused && styles.focused]}>
      <Icon name="search" color={colors.textMuted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear"
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    fontSize: textSize(typography.body.fontSize),
    color: colors.text,
  },
});
