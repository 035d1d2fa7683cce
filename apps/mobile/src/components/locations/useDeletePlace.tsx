// Deletes a building or room after asking, or shows what holds it.
import { Refusal, type RefusalBody } from '@campus-safety/domain';
import { useState, type ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { deleteRecord, useAction } from '@/hooks/useSave';
import { confirm, showToast } from '@/store/feedback.store';
import { Holders } from './Holders';

interface NamedPlace {
  resource: 'buildings' | 'rooms';
  id: string;
  name: string;
}

interface PlaceDeletion {
  remove: (place: NamedPlace, onDeleted?: () => void) => void;
  holdersSheet: ReactElement | undefined;
}

export function useDeletePlace(): PlaceDeletion {
  const [refused, setRefused] = useState<RefusalBody & { name: string }>();
  const close = (): void => setRefused(undefined);

  const [remove] = useAction(async ({ resource, id, name }: NamedPlace, onDeleted?: () => void) => {
    const question = {
      title: `Delete ${name}?`,
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      destructive: true,
    };
    if (!(await confirm(question))) return;
    try {
      await deleteRecord(resource, id);
    } catch (error) {
      if (error instanceof Refusal && error.body.holders)
        return setRefused({ ...error.body, name });
      throw error;
    }
    showToast(`${name} deleted`);
    onDeleted?.();
  });

  const holdersSheet = refused && (
    <Sheet title={`${refused.name} is in use`} onClose={close}>
      <Notice tone="red" message={refused.message} />
      <Holders holders={refused.holders ?? []} onLeave={close} />
    </Sheet>
  );
  return { remove, holdersSheet };
}
