// What can be done with a rejected item: correct it, send it again, or let it go.
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { currentTables } from '@/hooks/useRecords';
import { useAction } from '@/hooks/useSave';
import { discardItem, itemsLostWith, retryItem } from '@/hooks/useSync';
import { countOf } from '@/lib/format';
import { withoutPhoto, type OutboxItem } from '@/services/sync/outbox-item';
import { confirm } from '@/store/feedback.store';
import { CorrectionSheet } from './CorrectionSheet';
import { correctableFields } from './corrections';
import { describeItem } from './outbox-words';

const MOST_NAMED = 6;

async function askAndDiscard(item: OutboxItem): Promise<void> {
  const lines = itemsLostWith(item).map(lost => {
    const { title, detail } = describeItem(lost, currentTables());
    return [title, detail].filter(Boolean).join(': ');
  });
  const unnamed = lines.length - MOST_NAMED;
  const named = [...lines.slice(0, MOST_NAMED), unnamed > 0 && `and ${unnamed} more`];
  const isSure = await confirm({
    title: `Discard ${countOf(lines.length, 'unsent change')}?`,
    message: ['This will be lost:', ...named].filter(Boolean).join('\n'),
    confirmLabel: 'Discard',
    destructive: true,
  });
  if (isSure) await discardItem(item.id);
}

export function RejectionActions({ item }: { item: OutboxItem }): ReactElement {
  const [retry, isRetrying] = useAction(retryItem);
  const [discard] = useAction(askAndDiscard);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const photoId = item.rejection?.photo_id;
  return (
    <>
      <Button label="Retry" compact loading={isRetrying} onPress={() => retry(item.id)} />
      {photoId !== undefined && (
        <Button
          label="Send without that photo"
          compact
          variant="secondary"
          onPress={() => retry(item.id, withoutPhoto(item, photoId))}
        />
      )}
      {correctableFields(item).length > 0 && (
        <Button label="Correct" compact variant="secondary" onPress={() => setIsCorrecting(true)} />
      )}
      <Button label="Discard" compact variant="secondary" onPress={() => discard(item)} />
      {isCorrecting && <CorrectionSheet item={item} onClose={() => setIsCorrecting(false)} />}
    </>
  );
}
