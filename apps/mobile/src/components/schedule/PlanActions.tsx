// The manager's changes of plan, for stored tasks. Finished ones are left out.
import { isUnfinished, type Task } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { storedEntry } from '@/lib/schedule/entries';
import { EntryActions } from './EntryActions';

interface Props {
  tasks: readonly Task[];
  onDone?: () => void;
}

export function PlanActions({ tasks, onDone }: Props): ReactElement {
  return <EntryActions entries={tasks.filter(isUnfinished).map(storedEntry)} onDone={onDone} />;
}
