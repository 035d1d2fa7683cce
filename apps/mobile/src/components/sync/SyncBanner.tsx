// The strip under every header while the connection or the device's storage is in trouble.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useConnection, useIsFirstSyncUnfinished, useIsStorageFailing } from '@/hooks/useSync';
import { surfaces, toneFills } from '@/theme/surfaces';
import { spacing, tones, type Tone } from '@/theme/tokens';

const CUT_OFF = {
  offline: 'Offline. Your work is saved on this device.',
  unreachable: 'Can’t reach the server. Your work is saved here.',
};
const PARTIAL = 'Some records haven’t downloaded yet, so lists and counts may be short.';

function Strip({ tone, icon, text }: { tone: Tone; icon: IconName; text: string }): ReactElement {
  useAnnouncement(text);
  return (
    <View role="status" style={toneFills[tone]}>
      <View style={[surfaces.column, styles.strip]}>
        <Icon name={icon} size={16} color={tones[tone].text} />
        <Text variant="captionStrong" tone={tone} style={styles.text}>
          {text}
        </Text>
      </View>
    </View>
  );
}

export function SyncBanner(): ReactElement {
  const connection = useConnection();
  const isPartial = useIsFirstSyncUnfinished();
  return (
    <>
      {connection !== 'online' && (
        <Strip
          tone="amber"
          icon="cloud-offline"
          text={isPartial ? `${CUT_OFF[connection]} ${PARTIAL}` : CUT_OFF[connection]}
        />
      )}
      {useIsStorageFailing() && (
        <Strip
          tone="red"
          icon="save"
          text="This device’s storage is full. Free some space, then reopen the app."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
