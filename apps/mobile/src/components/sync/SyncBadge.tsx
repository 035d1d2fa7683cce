// Marks a record that the server doesn't have yet, or has refused.
import type { Resource } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useSyncState } from '@/hooks/useSync';

export interface RecordRef {
  resource: Resource;
  id: string;
}

export function SyncBadge({ resource, id }: RecordRef): ReactElement | null {
  const state = useSyncState(resource, id);
  if (state === 'synced') return null;
  return state === 'pending' ? (
    <Badge label="Pending" tone="amber" icon="cloud-upload" />
  ) : (
    <Badge label="Not accepted" tone="red" icon="alert-circle" />
  );
}
