// The manager's changes of plan, for stored tasks. Finished ones are left out.
import { isUnfinished, type Task } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { storedEntry } from '@/lib/schedule/entries';
import { EntryActions } from './EntryActions';
import { WithdrawSkip } from './WithdrawSkip';

interface Props {
  tasks: readonly Task[];
  onDone?: () => void;
}

export function PlanActions({ tasks, onDone }: Props): ReactElement {
  const unfinished = tasks.filter(isUnfinished);
  return (
    <>
      <EntryActions entries={unfinished.map(storedEntry)} onDone={onDone} />
      {unfinished.flatMap(task =>
        task.skips.map(skip => (
          <WithdrawSkip key={task.id + skip.from + skip.to} task={task} skip={skip} />
        ))
      )}
    </>
  );
}
