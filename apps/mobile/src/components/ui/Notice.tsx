// A tinted note among a screen's content. A red one is announced.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { toneFills } from '@/theme/surfaces';
import { radii, spacing, tones, type Tone } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const ICONS: Partial<Record<Tone, IconName>> = {
  red: 'alert-circle',
  amber: 'warning',
  green: 'checkmark-circle',
};

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Compact buttons, under the message. */
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'blue', icon, children }: Props): ReactElement {
  const isError = tone === 'red';
  useAnnouncement(isError ? message : undefined);
  return (
    <View role={isError ? 'alert' : undefined} style={[styles.notice, toneFills[tone]]}>
      <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} color={tones[tone].text} />
      <View style={styles.words}>
        {!!title && (
          <Text variant="rowTitle" tone={tone}>
            {title}
          </Text>
        )}
        <Text variant="label" tone={tone}>
          {message}
        </Text>
        {!!children && <Row style={styles.actions}>{children}</Row>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: radii.lg },
  words: { flex: 1, gap: spacing.xxs },
  actions: { marginTop: spacing.sm },
});
