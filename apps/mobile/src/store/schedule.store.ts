// Lets the task form turn the Schedule beneath it to the tasks that were just added.
import { create } from 'zustand';

export const useScheduleStore = create<{ addedOn: string }>(() => ({ addedOn: '' }));

export const showAddedTasks = (addedOn: string): void => useScheduleStore.setState({ addedOn });
