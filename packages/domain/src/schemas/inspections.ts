// An inspection: a run through a template's items, first a draft and then a fixed record.
import * as z from 'zod';

import { LIMITS } from '../limits';
import {
  buildingId,
  date,
  id,
  optional,
  optionalText,
  photoIds,
  roomId,
  timestamp,
  type Stamped,
} from './fields';
import { itemId, templateItems, type TemplateItem } from './templates';

export const ANSWERS = ['pass', 'fail', 'na'] as const;
export type Answer = (typeof ANSWERS)[number];

const itemResult = z.object({
  item_id: itemId,
  answer: optional(z.enum(ANSWERS, 'Answer Pass, Fail or N/A.')),
  note: optionalText(LIMITS.noteLength),
  photo_ids: photoIds,
});

export type ItemResult = z.output<typeof itemResult>;

/** Fixed when the run begins. What is left out is taken from the task and the template. */
export const inspectionStartFields = z.object({
  task_id: optional(id('Choose a task.')),
  task_title: optionalText(),
  series_id: optional(id('Choose a series.')),
  due_date: optional(date('Enter the task’s due date.')),
  template_id: optional(id('Choose a template.')),
  template_name: optionalText(),
  items: optional(templateItems),
  building_id: optional(buildingId),
  room_id: optional(roomId),
  started_at: optional(timestamp('Enter when the inspection began.')),
});

export const inspectionWorkFields = z.object({
  results: z
    .array(itemResult, 'Send a list of results.')
    .max(LIMITS.templateItems, `Send at most ${LIMITS.templateItems} results.`)
    .default([]),
  submitted_at: optional(timestamp('Enter when the inspection was submitted.')),
});

/** What a submission did to its task. All but the first are kept as extra records. */
export type InspectionOutcome =
  'finished_task' | 'task_already_done' | 'task_cancelled' | 'task_missing';

export interface Inspection
  extends Stamped, z.output<typeof inspectionStartFields>, z.output<typeof inspectionWorkFields> {
  template_id: string;
  template_name: string;
  items: TemplateItem[];
  started_at: string;
  inspector_id: string;
  received_at: string | null;
  outcome: InspectionOutcome | null;
}
