// Lets the task form turn the Schedule to the tasks that were just added, once it is in front.
import { create } from 'zustand';

const useScheduleStore = create<{ addedOn: string | null }>(() => ({ addedOn: null }));

export const showAddedTasks = (addedOn: string): void => useScheduleStore.setState({ addedOn });

/** Gives the date once. */
export function takeAddedDate(): string | null {
  const { addedOn } = useScheduleStore.getState();
  useScheduleStore.setState({ addedOn: null });
  return addedOn;
}
