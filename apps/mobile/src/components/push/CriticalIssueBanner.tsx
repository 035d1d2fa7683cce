// The strip under the header that names a new critical issue, whatever the device's permissions.
import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRecord } from '@/hooks/useRecords';
import { dismissAlert, usePushStore } from '@/store/push.store';
import { surfaces } from '@/theme/surfaces';
import { spacing, tones } from '@/theme/tokens';

export function CriticalIssueBanner(): ReactElement | null {
  const issueIds = usePushStore(state => state.issueIds);
  const issueId = issueIds.at(-1);
  return issueId ? <Alert issueId={issueId} count={issueIds.length} /> : null;
}

function Alert({ issueId, count }: { issueId: string; count: number }): ReactElement | null {
  const isFocused = useIsFocused();
  const title = useRecord('issues', issueId)?.title;
  const heading = count > 1 ? `Critical issue, 1 of ${count}` : 'Critical issue';
  const message = title ? `${heading}: ${title}` : heading;
  useAnnouncement(isFocused ? message : undefined);
  if (!isFocused) return null;

  const open = (): void => {
    dismissAlert(issueId);
    router.push(`/issues/${issueId}`);
  };
  return (
    <View role="alert" style={styles.strip}>
      <View style={[surfaces.column, styles.line]}>
        <Text variant="link" tone="red" numberOfLines={3} style={styles.message}>
          {message}
        </Text>
        <Button
          label="Open"
          accessibilityLabel="Open critical issue"
          variant="danger"
          compact
          onPress={open}
        />
        <IconButton
          icon="close"
          label="Dismiss"
          variant="plain"
          onPress={() => dismissAlert(issueId)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: tones.red.fill },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  message: { flex: 1 },
});
