// A template while it is edited: rows that may be blank, each keeping its item's id.
import { field, LIMITS, templateFields, templateItems } from '@campus-safety/domain';
import { newId } from '@/lib/new-id';
import * as z from 'zod';

export interface DraftItem {
  id: string;
  text: string;
}

export const templateDraft = z.object({
  name: templateFields.shape.name,
  items: z
    .array(z.object({ id: z.string(), text: field.text(LIMITS.templateItemLength) }))
    .transform((rows): z.input<typeof templateItems> => rows.filter(row => row.text !== ''))
    .pipe(templateItems),
});

export const newItem = (text = ''): DraftItem => ({ id: newId(), text });

const LIST_MARK = /^\s*([-–•*☐□]|\d{1,3}[.)])\s+/;

/**
 * The rows that one row becomes. A line break, typed or pasted, begins the next item. The id
 * stays with the first words, so that a break before them doesn't cut the item from its history.
 */
export function splitItem({ id }: DraftItem, typed: string): DraftItem[] {
  const lines = typed.split(/\r\n?|\n/);
  if (lines.length === 1) return [{ id, text: typed }];
  const filled = lines.map(line => line.trim()).filter(Boolean);
  const isPaste = lines.length > 2 || filled.every(line => LIST_MARK.test(line));
  const texts =
    isPaste && filled.length > 1
      ? filled.map(line => line.replace(LIST_MARK, ''))
      : lines.map(line => line.trim());
  const keeper = Math.max(texts.findIndex(Boolean), 0);
  return texts.map((text, index) => (index === keeper ? { id, text } : newItem(text)));
}

export function moved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}
