// The words, icons and colours of an inspection's answers and outcomes.
import {
  unansweredItems,
  type Answer,
  type Inspection,
  type InspectionOutcome,
  type ItemResult,
  type TemplateItem,
} from '@campus-safety/domain';
import type { Labels } from '@/lib/labels';

export const ANSWER_LABELS = {
  pass: { label: 'Pass', icon: 'checkmark-circle', tone: 'green' },
  fail: { label: 'Fail', icon: 'close-circle', tone: 'red' },
  na: { label: 'N/A', icon: 'remove-circle', tone: 'grey' },
} as const satisfies Labels<Answer>;

const EXTRA_LABELS: Record<InspectionOutcome, string | undefined> = {
  finished_task: undefined,
  task_already_done: 'Extra: task was already done',
  task_cancelled: 'Extra: task was cancelled',
  task_missing: 'Extra: task was not on the schedule',
};

/** Set for an inspection that was kept although it finished no task. */
export const extraLabel = ({ outcome }: Inspection): string | undefined =>
  outcome ? EXTRA_LABELS[outcome] : undefined;

export const answeredLabel = (
  items: readonly TemplateItem[],
  results: readonly ItemResult[]
): string => `${items.length - unansweredItems(items, results).length} of ${items.length} answered`;
