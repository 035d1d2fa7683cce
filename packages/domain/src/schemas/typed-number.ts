// Numbers as people type them: `0,5`, `1 000`, `1,234.5`.
import * as z from 'zod';

const AMBIGUOUS = /^-?[1-9]\d{0,2},\d{3}$/;
const UNGROUPED = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^(-?[1-9]\d{0,2}([ ,.'\u2019])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

function readNumber(typed: string): number {
  if (UNGROUPED.test(typed)) return Number(typed.replace(',', '.'));
  const [, whole, , fraction = '0'] = GROUPED.exec(typed) ?? [];
  return whole ? Number(`${whole.replace(/[^-\d]/g, '')}.${fraction}`) : NaN;
}

export const typedNumber = (schema: z.ZodNumber) =>
  z.preprocess((value: unknown, context) => {
    if (typeof value !== 'string') return value;
    const typed = value.trim().replace(/\s+/g, ' ').replace('−', '-');
    if (!AMBIGUOUS.test(typed)) return readNumber(typed);
    const readings = `${typed.replace(',', '')} or ${typed.replace(',', '.')}`;
    context.addIssue(`“${typed}” can be read two ways. Type ${readings}.`);
    return z.NEVER;
  }, schema);
