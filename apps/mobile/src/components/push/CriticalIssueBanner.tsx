// The strip under the header that names a new critical issue, whatever the device's permissions.
import type { Notification } from '@campus-safety/domain';
import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { showFailure } from '@/hooks/useSave';
import { useCurrentUser } from '@/hooks/useSession';
import { isWorthTelling, markSeen, unseenBy } from '@/services/push/push.service';
import { useRecordsStore } from '@/store/records.store';
import { surfaces, toneFills } from '@/theme/surfaces';
import { spacing } from '@/theme/tokens';

export function CriticalIssueBanner(): ReactElement | null {
  const userId = useCurrentUser().id;
  const waiting = useRecordsStore(
    useShallow(state => unseenBy(userId, state).filter(each => isWorthTelling(each, state.tables)))
  );
  const [newest] = [...waiting].sort((a, b) => b.created_at.localeCompare(a.created_at));
  return newest ? <Alert notification={newest} count={waiting.length} /> : null;
}

interface AlertProps {
  notification: Notification;
  count: number;
}

function Alert({ notification, count }: AlertProps): ReactElement | null {
  const { user_id, issue_id, title } = notification;
  const isFocused = useIsFocused();
  const message = `Critical issue${count > 1 ? `, 1 of ${count}` : ''}: ${title}`;
  useAnnouncement(isFocused ? message : undefined);
  if (!isFocused) return null;

  const dismiss = (): void => void markSeen(user_id, issue_id).catch(showFailure);
  const open = (): void => {
    dismiss();
    router.push(`/issues/${issue_id}`);
  };
  return (
    <View role="alert" style={toneFills.red}>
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
        <IconButton icon="close" label="Dismiss" variant="plain" onPress={dismiss} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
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
