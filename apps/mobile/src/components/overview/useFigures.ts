// Overview's figures from the device's records, and the way to the list behind each.
import { router } from 'expo-router';
import { shallow } from 'zustand/shallow';
import { useIsLoading, useTable } from '@/hooks/useRecords';
import { useTimeZone, useToday } from '@/hooks/useSession';
import { sessionMemo } from '@/lib/session-memo';
import { figuresOf, type Figures } from './figures';

export type FigureName = 'issues' | 'incidents' | 'completion' | 'overdue' | 'containers';

/** `of` is the severity, person or expiry flag that the figure is for. */
export const openFigure = (figure: FigureName, of?: string): void =>
  router.push(`/overview/${figure}${of ? `?of=${of}` : ''}`);

/** Overview and the list opened from it share one count. */
const latestFigures = sessionMemo(figuresOf, (asked, before) =>
  asked.every((part, index) => shallow(part, before[index]))
);

/** Null while records are still arriving, when any figure would be too low. */
export function useFigures(): Figures | null {
  const issues = useTable('issues');
  const incidents = useTable('incidents');
  const tasks = useTable('tasks');
  const inspections = useTable('inspections');
  const containers = useTable('containers');
  const today = useToday();
  const timeZone = useTimeZone();
  if (useIsLoading()) return null;
  return latestFigures({ issues, incidents, tasks, inspections, containers }, today, timeZone);
}
