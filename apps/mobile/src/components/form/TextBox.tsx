// A labelled text input. TextField binds it to a form.
import { useId, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type TextInput as NativeInput, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { Button } from '@/components/ui/Button';
import { roomForText } from '@/theme/large-text';
import { textSize } from '@/theme/text-scale';
import { colors, radii, spacing, typography } from '@/theme/tokens';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoComplete: 'name' },
  multiline: { multiline: true },
  code: VERBATIM,
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  url: { ...VERBATIM, inputMode: 'url' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  // The decimal keypad has no minus sign, which coordinates, dates and CAS numbers need.
  signed: { ...VERBATIM, keyboardType: 'numbers-and-punctuation' },
} as const satisfies Record<string, TextInputProps>;

export interface TextBoxOptions extends Pick<
  TextInputProps,
  | 'placeholder'
  | 'autoFocus'
  | 'blurOnSubmit'
  | 'autoCapitalize'
  | 'editable'
  | 'enterKeyHint'
  | 'numberOfLines'
  | 'onSubmitEditing'
> {
  /** Chooses the keypad, and what the device may fill in or correct. */
  kind?: keyof typeof KINDS;
  hideLabel?: boolean;
}

interface Props extends FieldFrameProps, TextBoxOptions {
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  ref?: Ref<NativeInput>;
}

export function TextBox({
  label,
  hint,
  error,
  optional,
  hideLabel,
  kind = 'text',
  ...input
}: Props): ReactElement {
  const noteId = useId();
  const [isRevealed, setRevealed] = useState(false);
  const isSecret = kind === 'password' || kind === 'newPassword';
  return (
    <FieldFrame {...{ label, hint, error, optional, hideLabel, noteId }}>
      <View>
        <TextInput
          mode="outlined"
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? noteId : undefined}
          error={!!error}
          secureTextEntry={isSecret && !isRevealed}
          placeholderTextColor={colors.textMuted}
          outlineStyle={styles.outline}
          style={styles.input}
          contentStyle={[
            styles.text,
            kind === 'multiline' && styles.multiline,
            isSecret && styles.beforeReveal,
          ]}
          {...KINDS[kind]}
          {...input}
        />
        {isSecret && (
          <View style={styles.reveal}>
            <Button
              label={isRevealed ? 'Hide' : 'Show'}
              variant="text"
              compact
              onPress={() => setRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { backgroundColor: colors.card },
  text: {
    fontSize: textSize(typography.body.fontSize),
    lineHeight: textSize(typography.body.lineHeight),
  },
  outline: { borderRadius: radii.md },
  multiline: { minHeight: roomForText(96), paddingTop: spacing.md, paddingBottom: spacing.md },
  beforeReveal: { paddingRight: roomForText(72) },
  reveal: { position: 'absolute', top: 0, bottom: 0, right: spacing.xs, justifyContent: 'center' },
});
