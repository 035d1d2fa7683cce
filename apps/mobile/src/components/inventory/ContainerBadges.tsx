// Whether a container is disposed of, expired or near expiry, and its sync state.
import { expiryFlagOn, type Container } from '@campus-safety/domain';
import { useMemo, type ReactElement } from 'react';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { useToday } from '@/hooks/useSession';
import { EXPIRY_LABELS } from './container-labels';

export function ContainerBadges({ container }: { container: Container }): ReactElement {
  const today = useToday();
  const flag = useMemo(() => expiryFlagOn(today), [today])(container);
  return (
    <>
      {container.status === 'disposed' && <Badge label="Disposed" />}
      {flag && <Badge {...EXPIRY_LABELS[flag]} icon="time" />}
      <SyncBadge resource="containers" id={container.id} />
    </>
  );
}
