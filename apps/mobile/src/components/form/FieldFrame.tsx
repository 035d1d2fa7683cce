// A field's label above it, and its error or hint below.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, spacing } from '@/theme/tokens';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
  /** The label still names the control, but is not drawn. */
  hideLabel?: boolean;
}

interface Props extends FieldFrameProps {
  /** The id of the error or hint, for the control's aria-describedby. */
  noteId?: string;
  children: ReactNode;
}

export function FieldFrame({
  label,
  hint,
  error,
  optional,
  hideLabel,
  noteId,
  children,
}: Props): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <View style={styles.line}>
          <Text variant="label" style={styles.words}>
            {label}
          </Text>
          {optional && (
            <Text variant="caption" color="textMuted">
              Optional
            </Text>
          )}
        </View>
      )}
      {children}
      {!!error && (
        <View id={noteId} role="alert" style={styles.line}>
          <Icon name="alert-circle" size={17} color={colors.danger} />
          <Text variant="captionStrong" color="danger" style={styles.words}>
            {error}
          </Text>
        </View>
      )}
      {!error && !!hint && (
        <Text id={noteId} variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  line: { flexDirection: 'row', gap: spacing.xs },
  words: { flex: 1 },
});
