// What a run asks before it goes on.
import { countOf } from '@/lib/format';
import { confirm } from '@/store/feedback.store';

export const confirmFailsWithoutNote = (count: number): Promise<boolean> =>
  confirm({
    title: `${countOf(count, 'failed item has', 'failed items have')} no note`,
    message: 'A note tells whoever fixes it what you found. You can’t add one after submitting.',
    confirmLabel: 'Submit anyway',
    cancelLabel: 'Add a note',
  });

export const confirmDiscardDraft = (): Promise<boolean> =>
  confirm({
    title: 'Discard this draft?',
    message: 'Its answers, notes and photos are deleted. Any issue that you raised stays.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep it',
    destructive: true,
  });
