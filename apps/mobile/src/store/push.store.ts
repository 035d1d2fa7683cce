// The critical issues that the manager has been told of and has yet to look at.
import { create } from 'zustand';

interface PushState {
  /** Oldest first. */
  issueIds: string[];
  /** Whether the device refused, when last asked, to show notifications. */
  isDenied: boolean;
}

export const usePushStore = create<PushState>(() => ({ issueIds: [], isDenied: false }));

export function addAlert(issueId: string): void {
  usePushStore.setState(({ issueIds }) => ({ issueIds: [...new Set([...issueIds, issueId])] }));
}

export function dismissAlert(issueId: string): void {
  const { issueIds } = usePushStore.getState();
  if (issueIds.includes(issueId)) {
    usePushStore.setState({ issueIds: issueIds.filter(id => id !== issueId) });
  }
}

export const clearAlerts = (): void => usePushStore.setState({ issueIds: [] });
