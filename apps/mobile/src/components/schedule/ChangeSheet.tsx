// The frame of a change of plan: its fields, what it will do, and the button that does it.
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { saveEdits } from '@/hooks/useSave';
import { countOf } from '@/lib/format';
import type { Entry } from '@/lib/schedule/entries';
import { datesInWords, datesOf, type PlanChange } from '@/lib/schedule/plan-change';
import { showToast } from '@/store/feedback.store';

export interface ChangeProps {
  entries: readonly Entry[];
  onClose: () => void;
  onDone: () => void;
}

interface Props extends Omit<ChangeProps, 'onDone'> {
  title: string;
  change: PlanChange;
  confirmLabel: string;
  destructive?: boolean;
  isSaving: boolean;
  onConfirm: () => void;
  children: ReactNode;
}

export const hasRepeats = (entries: readonly Entry[]): boolean =>
  entries.some(({ task }) => task.repeat !== 'none');

export async function saveChange({ edits }: PlanChange, message: string): Promise<void> {
  await saveEdits(edits);
  showToast(message);
}

export function ChangeSheet({
  title,
  entries,
  change,
  confirmLabel,
  destructive,
  isSaving,
  onConfirm,
  onClose,
  children,
}: Props): ReactElement {
  const [first] = entries;
  const what = entries.length === 1 ? first?.task.title : countOf(entries.length, 'task');
  const footer = (
    <Button
      label={confirmLabel}
      variant={destructive ? 'danger' : 'primary'}
      disabled={change.count === 0}
      loading={isSaving}
      onPress={onConfirm}
    />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {first && (
        <Text variant="small" color="textSecondary">
          {what}, due {datesInWords(datesOf(entries))}
        </Text>
      )}
      {children}
      {change.warnings.map(warning => (
        <Notice key={warning} tone="amber" message={warning} />
      ))}
    </Sheet>
  );
}
