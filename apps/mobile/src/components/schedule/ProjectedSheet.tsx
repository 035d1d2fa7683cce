// A repeat that isn't a task yet: where it comes from, and what a manager can do about it.
import { isManager } from '@campus-safety/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { usePersonLabel, usePlaceLabel } from '@/hooks/useNames';
import { useCurrentUser, useToday } from '@/hooks/useSession';
import { formatDay } from '@/lib/format';
import type { Entry } from '@/lib/schedule/entries';
import { datesInWords } from '@/lib/schedule/plan-change';
import { EntryActions } from './EntryActions';
import { WithdrawSkip } from './WithdrawSkip';

interface Props {
  entry: Entry;
  onClose: () => void;
}

export function ProjectedSheet({ entry, onClose }: Props): ReactElement {
  const { task, skip } = entry;
  const today = useToday();
  const manages = isManager(useCurrentUser());
  const facts = [usePlaceLabel(task), usePersonLabel(entry.assigneeId)];
  const due = formatDay(task.due_date, today);
  const openTask = (): void => {
    onClose();
    router.push(`/tasks/${task.id}`);
  };
  return (
    <Sheet
      title={task.title}
      onClose={onClose}
      footer={<Button label={`Open the task due ${due}`} onPress={openTask} />}
    >
      <Text>{[formatDay(entry.date, today), ...facts].filter(Boolean).join('\n')}</Text>
      <Text variant="small" color="textSecondary">
        {skip
          ? `This series skips ${datesInWords([skip.from, skip.to])}: ${skip.reason}`
          : `This is a projected repeat. It becomes a task once those before it are finished, starting with the one due ${due}.`}
      </Text>
      {manages && skip && <WithdrawSkip task={task} skip={skip} onDone={onClose} />}
      {manages && !skip && <EntryActions entries={[entry]} onDone={onClose} />}
    </Sheet>
  );
}
