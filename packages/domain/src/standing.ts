// Where records stand on a given day: what is unanswered, expiring, due or still open.
import { firstOfMonth, plusDays, plusMonths, startOfDay } from './calendar';
import type { Asset } from './schemas/assets';
import type { Container } from './schemas/containers';
import type { Inspection, ItemResult } from './schemas/inspections';
import type { Issue } from './schemas/issues';
import type { Task } from './schemas/tasks';
import type { TemplateItem } from './schemas/templates';

export const NEAR_EXPIRY_DAYS = 30;

export function unansweredItems(
  items: readonly TemplateItem[],
  results: readonly ItemResult[]
): TemplateItem[] {
  const answered = new Set(results.filter(result => result.answer).map(result => result.item_id));
  return items.filter(item => !answered.has(item.id));
}

export const isOpenIssue = (issue: Pick<Issue, 'status'>): boolean =>
  issue.status === 'open' || issue.status === 'in_progress';

export type ExpiryFlag = 'expired' | 'near_expiry';

/** Takes the day first, so that a long list works out its horizon once. */
export function expiryFlagOn(today: string): (container: Container) => ExpiryFlag | null {
  const horizon = plusDays(today, NEAR_EXPIRY_DAYS);
  return ({ status, expiry_date }) => {
    if (status !== 'active' || expiry_date === null || expiry_date > horizon) return null;
    return expiry_date < today ? 'expired' : 'near_expiry';
  };
}

/** Null for an asset that was never checked, which is due now. */
export const nextCheckDue = (asset: Asset): string | null =>
  asset.last_checked === null ? null : plusDays(asset.last_checked, asset.check_interval_days);

export function checkFlag(asset: Asset, today: string): 'overdue' | 'due' | null {
  const due = nextCheckDue(asset) ?? today;
  if (due > today) return null;
  return due < today ? 'overdue' : 'due';
}

export interface MonthCompletion {
  submitted: Inspection[];
  due: Task[];
  /** Uncapped, and null when nothing is due. */
  percent: number | null;
}

export function completionThisMonth(
  tasks: readonly Task[],
  inspections: readonly Inspection[],
  today: string,
  timeZone: string
): MonthCompletion {
  const first = firstOfMonth(today);
  const nextFirst = plusMonths(first, 1);
  const start = startOfDay(first, timeZone);
  const end = startOfDay(nextFirst, timeZone);
  const submitted = inspections.filter(({ submitted_at: at }) => at && at >= start && at < end);
  const due = tasks.filter(
    task =>
      task.type === 'inspection' &&
      task.status !== 'cancelled' &&
      task.due_date >= first &&
      task.due_date < nextFirst
  );
  const percent = due.length === 0 ? null : Math.round((100 * submitted.length) / due.length);
  return { submitted, due, percent };
}
