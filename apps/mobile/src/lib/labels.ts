// The words, icons and colours of the values that several screens show.
import type {
  AttemptReason,
  IssueStatus,
  Repeat,
  Role,
  Severity,
  TaskStatus,
  TaskType,
} from '@campus-safety/domain';
import type { Option } from '@/components/ui/options';

export type Labels<Value extends string> = Record<Value, Omit<Option, 'value'>>;

export const optionsOf = <Value extends string>(labels: Labels<Value>): Option<Value>[] =>
  (Object.keys(labels) as Value[]).map(value => ({ value, ...labels[value] }));

export const TASK_TYPE_LABELS = {
  inspection: { label: 'Inspection', icon: 'clipboard', tone: 'teal' },
  inventory_check: { label: 'Inventory check', icon: 'flask', tone: 'amber' },
  other: { label: 'Other', icon: 'construct', tone: 'blue' },
} as const satisfies Labels<TaskType>;

export const TASK_STATUS_LABELS = {
  open: { label: 'Open', tone: 'teal' },
  in_progress: { label: 'In progress', tone: 'blue' },
  done: { label: 'Done', tone: 'green' },
  cancelled: { label: 'Cancelled', tone: 'grey' },
} as const satisfies Labels<TaskStatus>;

export const REPEAT_LABELS = {
  none: { label: 'None' },
  weekly: { label: 'Weekly' },
  monthly: { label: 'Monthly' },
  yearly: { label: 'Yearly' },
} as const satisfies Labels<Repeat>;

export const ATTEMPT_REASON_LABELS = {
  locked: { label: 'Locked', icon: 'lock-closed' },
  in_use: { label: 'In use', icon: 'people' },
  unsafe: { label: 'Unsafe', icon: 'warning' },
  other: { label: 'Other', icon: 'ellipsis-horizontal' },
} as const satisfies Labels<AttemptReason>;

export const SEVERITY_LABELS = {
  low: { label: 'Low', tone: 'grey' },
  medium: { label: 'Medium', tone: 'blue' },
  high: { label: 'High', tone: 'amber' },
  critical: { label: 'Critical', tone: 'red' },
} as const satisfies Labels<Severity>;

export const ISSUE_STATUS_LABELS = {
  open: { label: 'Open', tone: 'teal' },
  in_progress: { label: 'In progress', tone: 'blue' },
  resolved: { label: 'Resolved', tone: 'green' },
  closed: { label: 'Closed', tone: 'grey' },
} as const satisfies Labels<IssueStatus>;

export const ROLE_LABELS = {
  technician: { label: 'Technician', tone: 'blue' },
  manager: { label: 'Manager', tone: 'teal' },
  admin: { label: 'Administrator', tone: 'amber' },
} as const satisfies Labels<Role>;
