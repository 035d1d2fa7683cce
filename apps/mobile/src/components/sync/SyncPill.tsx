// Whether all the user's work has reached the server. It opens the Sync screen.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import { useConnection, useRejectedCount, useUnsentCount } from '@/hooks/useSync';
import { radii, sizes } from '@/theme/tokens';

function useSyncBadge(): BadgeProps {
  const rejected = useRejectedCount();
  const unsent = useUnsentCount();
  const isOnline = useConnection() === 'online';
  if (rejected > 0) return { label: `${rejected} to fix`, tone: 'red', icon: 'alert-circle' };
  if (unsent > 0) return { label: `${unsent} to send`, tone: 'amber', icon: 'cloud-upload' };
  if (!isOnline) return { label: 'All sent', tone: 'grey', icon: 'cloud-offline' };
  return { label: 'Synced', tone: 'green', icon: 'cloud-done' };
}

export function SyncPill(): ReactElement {
  const badge = useSyncBadge();
  return (
    <Touchable
      aria-label={`Sync: ${badge.label}`}
      onPress={() => router.push('/sync')}
      style={styles.pill}
    >
      <Badge {...badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: sizes.touch, justifyContent: 'center', borderRadius: radii.md },
});
