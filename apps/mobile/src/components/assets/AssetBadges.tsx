// An asset's status, whether its check is due, and its sync state.
import { checkFlag, type Asset } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { useToday } from '@/hooks/useSession';
import { CHECK_RESULT_LABELS } from './asset-labels';

export function AssetBadges({ asset }: { asset: Asset }): ReactElement {
  const flag = checkFlag(asset, useToday());
  return (
    <>
      <Badge {...CHECK_RESULT_LABELS[asset.status]} />
      {flag === 'overdue' && <Badge label="Overdue" tone="red" icon="time" />}
      {flag === 'due' && <Badge label="Check due" tone="blue" icon="time" />}
      <SyncBadge resource="assets" id={asset.id} />
    </>
  );
}
