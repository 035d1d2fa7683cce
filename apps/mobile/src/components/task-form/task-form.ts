// What the forms for a new task and for an edit have in common.
import type { taskFields, TaskFields } from '@campus-safety/domain';
import type { UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

export type TaskValues = z.input<typeof taskFields>;

export type TaskForm = UseFormReturn<TaskValues, unknown, TaskFields>;

/** The form remembers a template while another type is tried, but only an inspection keeps it. */
export const withoutUnusedTemplate = (fields: TaskFields): TaskFields =>
  fields.type === 'inspection' ? fields : { ...fields, template_id: null };
