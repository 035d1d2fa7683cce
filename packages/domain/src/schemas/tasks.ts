// Scheduled tasks, the changes that can be made to them, and attempts that came to nothing.
import * as z from 'zod';

import { plusDays } from '../calendar';
import { LIMITS } from '../limits';
import {
  buildingId,
  date,
  flag,
  id,
  optional,
  optionalText,
  requiredText,
  roomId,
  timestamp,
  type Stamped,
} from './fields';

export const TASK_TYPES = ['inspection', 'inventory_check', 'other'] as const;
export const REPEATS = ['none', 'weekly', 'monthly', 'yearly'] as const;
export const TASK_STATUSES = ['open', 'in_progress', 'done', 'cancelled'] as const;
export const ATTEMPT_REASONS = ['locked', 'in_use', 'unsafe', 'other'] as const;
export type TaskType = (typeof TASK_TYPES)[number];
export type Repeat = (typeof REPEATS)[number];
export type TaskStatus = (typeof TASK_STATUSES)[number];
export type AttemptReason = (typeof ATTEMPT_REASONS)[number];

export const taskShape = {
  title: requiredText('Enter a title.'),
  type: z.enum(TASK_TYPES, 'Choose a type.'),
  template_id: optional(id('Choose a template.')),
  building_id: optional(buildingId),
  room_id: optional(roomId),
  assignee_id: id('Choose who will do it.'),
  due_date: date('Choose a due date.'),
  repeat: z.enum(REPEATS, 'Choose how often it repeats.').default('none'),
};

export const taskFields = z
  .object(taskShape)
  .refine(task => task.type !== 'inspection' || task.template_id !== null, {
    path: ['template_id'],
    error: 'An inspection needs a template.',
  })
  .refine(task => task.type !== 'inspection' || task.building_id !== null, {
    path: ['building_id'],
    error: 'An inspection needs a building.',
  });

export type TaskFields = z.output<typeof taskFields>;

const cancelReason = requiredText('Give a reason.', LIMITS.noteLength);

export const skipFields = z
  .object(
    {
      from: date('Choose the first date to skip.'),
      to: date('Choose the last date to skip.'),
      reason: cancelReason,
    },
    'Give the dates to skip and a reason.'
  )
  .superRefine(({ from, to }, context) => {
    if (context.issues.some(issue => issue.path?.[0] !== 'reason')) return;
    const refuse = (message: string) => context.addIssue({ code: 'custom', path: ['to'], message });
    if (to < from) refuse('The last date is before the first.');
    else if (to >= plusDays(from, LIMITS.skipDays)) refuse('Skip at most a year at a time.');
  });

/** The fields that can differ from one repeat to the next. */
export const PLAN_FIELDS = ['due_date', 'assignee_id'] as const;
export type PlanField = (typeof PLAN_FIELDS)[number];

const AHEAD = `Choose one of the next ${LIMITS.repeatsAhead} repeats.`;
const NOTHING_NEW = 'Give the repeat a new date or assignee.';

const repeatChangeFields = z
  .object(
    {
      /** 1 for the repeat after the task that is written to. Skipped dates count. */
      ahead: z.int(AHEAD).min(1, AHEAD).max(LIMITS.repeatsAhead, AHEAD),
      due_date: taskShape.due_date.optional(),
      assignee_id: taskShape.assignee_id.optional(),
    },
    NOTHING_NEW
  )
  .refine(change => PLAN_FIELDS.some(field => change[field] !== undefined), NOTHING_NEW);

/** What a write to a task may ask for beside new values of its fields. */
export const taskActions = z.object({
  status: z.enum(TASK_STATUSES, 'Choose a status.').optional(),
  completed_at: timestamp('Enter when it was done.').nullish(),
  cancel_reason: cancelReason.nullish(),
  /** With a new date or assignee: the next task goes back to the usual ones. */
  only_this_time: flag(false),
  /** With status `cancelled`: no further task is made. */
  stop_repeating: flag(false),
  skip: skipFields.optional(),
  withdraw_skip: z
    .object({ from: skipFields.shape.from, to: skipFields.shape.to }, 'Give the skip’s dates.')
    .optional(),
  /** A new date or assignee for a coming repeat, and unless `only_this_time` for those after it. */
  change_repeat: repeatChangeFields.optional(),
  /** Skips the series' dates before today. */
  catch_up: flag(false),
});

export interface Skip extends z.output<typeof skipFields> {
  user_id: string;
}

/** Held by the repeat's position, so that it stays with that repeat if the series' dates move. */
export interface RepeatChange {
  sequence: number;
  field: PlanField;
  value: string;
  only_this_time: boolean;
}

export interface Task extends Stamped, TaskFields {
  status: TaskStatus;
  created_by: string;
  series_id: string;
  /** Its position in the series, from 0. */
  sequence: number;
  /** Set while the date or assignee differs from the plan for this time only. */
  planned_date: string | null;
  usual_assignee_id: string | null;
  past_assignee_ids: string[];
  /** Date ranges that the series will skip when it reaches them. */
  skips: Skip[];
  /** Changes that wait for a coming repeat. Absent when there are none. */
  repeat_changes?: RepeatChange[];
  completed_at: string | null;
  completed_by: string | null;
  cancelled_at: string | null;
  cancelled_by: string | null;
  cancel_reason: string | null;
  /** The inspection that finished this task, and the series' latest one before it. */
  inspection_id: string | null;
  previous_inspection_id: string | null;
}

export const taskAttemptFields = z.object({
  task_id: id('Choose a task.'),
  reason: z.enum(ATTEMPT_REASONS, 'Choose a reason.'),
  note: optionalText(LIMITS.noteLength),
  at: optional(timestamp('Enter when you tried.')),
});

export interface TaskAttempt extends Stamped, z.output<typeof taskAttemptFields> {
  series_id: string;
  user_id: string;
  at: string;
}
