// The server's reason for refusing a change to a record, with Retry and Discard.
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useSave';
import { discardItem, retryItem, useRejectedItem } from '@/hooks/useSync';
import type { RecordRef } from './SyncBadge';

export function RejectionNotice({ resource, id }: RecordRef): ReactElement | null {
  const item = useRejectedItem(resource, id);
  const [retry] = useAction(retryItem);
  const [discard] = useAction(discardItem);
  if (!item?.rejection) return null;
  return (
    <Notice tone="red" title="The server didn’t accept this" message={item.rejection.message}>
      <Button label="Retry" compact onPress={() => retry(item.id)} />
      <Button label="Discard" compact variant="secondary" onPress={() => discard(item.id)} />
    </Notice>
  );
}
