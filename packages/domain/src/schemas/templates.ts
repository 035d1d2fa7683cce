// Inspection templates: a name and ordered items.
import * as z from 'zod';

import { LIMITS } from '../limits';
import { flag, requiredText, type Stamped } from './fields';

export const itemId = requiredText('Each item needs an id.', 64);

export interface TemplateItem {
  id: string;
  text: string;
  order: number;
}

export const templateItems = z
  .array(
    z.object({
      id: itemId,
      text: requiredText('Say what to check.', LIMITS.templateItemLength),
      order: z.int('Give the order as a whole number.').optional(),
    }),
    'Add at least one item.'
  )
  .min(1, 'Add at least one item.')
  .max(LIMITS.templateItems, `Use at most ${LIMITS.templateItems} items.`)
  .refine(items => new Set(items.map(item => item.id)).size === items.length, {
    error: 'Two items have the same id.',
  })
  .transform((items): TemplateItem[] =>
    items
      .map((item, index) => ({ ...item, order: item.order ?? index }))
      .sort((a, b) => a.order - b.order)
  );

export const templateFields = z.object({
  name: requiredText('Enter the template’s name.'),
  archived: flag(false),
  items: templateItems,
});

export interface Template extends Stamped, z.output<typeof templateFields> {}
