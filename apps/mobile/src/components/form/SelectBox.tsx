// Looks like a text input, shows what was chosen, and opens a picker when pressed.
import type { ReactElement, Ref } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

interface Props extends FieldFrameProps {
  /** The choice in words, or empty. */
  text: string;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
  /** Offered once an optional field has a value. */
  onClear?: () => void;
  ref?: Ref<View>;
}

export function SelectBox({
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  disabled,
  onPress,
  onClear,
  ref,
  ...frame
}: Props): ReactElement {
  const canClear = onClear && frame.optional && text !== '' && !disabled;
  const open = (): void => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    onPress();
  };
  return (
    <FieldFrame {...frame}>
      <View style={[styles.box, disabled && styles.disabled, !!frame.error && styles.invalid]}>
        <Touchable
          ref={ref}
          aria-label={text ? `${frame.label}, ${text}` : frame.label}
          disabled={disabled}
          onPress={open}
          style={styles.button}
        >
          <Text color={text ? 'text' : 'textMuted'} style={styles.text}>
            {text || placeholder}
          </Text>
          {!canClear && <Icon name={icon} color={colors.textMuted} />}
        </Touchable>
        {canClear && (
          <View style={styles.clear}>
            <IconButton
              icon="close-circle"
              label={`Clear ${frame.label}`}
              variant="plain"
              onPress={onClear}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  disabled: { backgroundColor: colors.fill },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  button: {
    flex: 1,
    minHeight: sizes.field - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  text: { flex: 1 },
  clear: { marginRight: spacing.xs },
});
