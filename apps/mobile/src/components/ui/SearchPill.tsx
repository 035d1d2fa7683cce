// The search box at the top of a list.
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { textSize } from '@/theme/text-scale';
import { colors, radii, sizes, typography } from '@/theme/tokens';
import { Icon } from './Icon';

interface Props {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** Without something in its place, an empty box keeps an unseen Clear in the keyboard's way. */
const nothing = (): null => null;

// Made once, since Paper draws its whole bar again at each keystroke.
const SEARCH_ICON = <Icon name="search" size={24} color={colors.textMuted} />;
const CLEAR_ICON = <Icon name="close-circle" size={24} color={colors.textMuted} />;
const searchIcon = (): ReactElement => SEARCH_ICON;
const clearIcon = (): ReactElement => CLEAR_ICON;

export const SearchPill = memo(function SearchPill({
  label,
  value,
  onChangeText,
}: Props): ReactElement {
  const [isFocused, setFocused] = useState(false);
  return (
    <Searchbar
      role="searchbox"
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.textMuted}
      icon={searchIcon}
      clearIcon={clearIcon}
      clearAccessibilityLabel="Clear"
      right={value === '' ? nothing : undefined}
      value={value}
      onChangeText={onChangeText}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      autoCapitalize="none"
      autoCorrect={false}
      style={[styles.pill, isFocused && styles.focused]}
      inputStyle={styles.input}
    />
  );
});

const styles = StyleSheet.create({
  pill: { borderRadius: radii.pill, borderWidth: 1, borderColor: colors.border },
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  input: {
    minHeight: sizes.touch,
    fontSize: textSize(typography.body.fontSize),
    color: colors.text,
  },
});
