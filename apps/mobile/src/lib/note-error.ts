// Checks a note that is saved without a form, by the domain's own rule.
import { field, LIMITS } from '@campus-safety/domain';

const note = field.optionalText(LIMITS.noteLength);

export const noteError = (text: string): string | undefined =>
  note.safeParse(text).error?.issues[0]?.message;
