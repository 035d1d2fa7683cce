// Takes back a planned skip before the series reaches it.
import type { Skip, Task } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useSave';
import { withdrawal } from '@/lib/schedule/cancel';
import { datesInWords } from '@/lib/schedule/plan-change';
import { saveChange } from './ChangeSheet';

interface Props {
  task: Task;
  skip: Skip;
  onDone?: () => void;
}

export function WithdrawSkip({ task, skip, onDone }: Props): ReactElement {
  const dates = datesInWords([skip.from, skip.to]);
  const [withdraw, isSaving] = useAction(async () => {
    await saveChange(withdrawal(task, skip), `This series no longer skips ${dates}.`);
    onDone?.();
  });
  return (
    <Button
      label={`Don’t skip ${dates}`}
      variant="secondary"
      compact
      loading={isSaving}
      onPress={() => withdraw()}
    />
  );
}
