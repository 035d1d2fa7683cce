// The server's reason for refusing a change to a record, with Retry and Discard.
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useRejectedItem } from '@/hooks/useSync';
import { RejectionActions } from './RejectionActions';
import type { RecordRef } from './SyncBadge';

export function RejectionNotice({ resource, id }: RecordRef): ReactElement | null {
  const item = useRejectedItem(resource, id);
  if (!item?.rejection) return null;
  return (
    <Notice tone="red" title="The server didn’t accept this" message={item.rejection.message}>
      <RejectionActions item={item} />
    </Notice>
  );
}
