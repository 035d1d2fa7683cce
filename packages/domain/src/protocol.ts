// What the app and the server say to each other beside plain records.
import * as z from 'zod';

import { canonicalTimeZone } from './calendar';
import { LIMITS } from './limits';
import type { RefusalBody } from './refusal';
import { RESOURCES, type Change, type Resource } from './resources';
import { id, optionalText, requiredText, timestamp, tooLong } from './schemas/fields';
import type { Institution, User } from './schemas/users';

const EMAIL_FORM = 'Enter an e-mail address, such as name@university.edu.';

/** Also takes `Name <address>`, as mail programs copy it. */
const email = z
  .string(EMAIL_FORM)
  .max(320, { error: EMAIL_FORM, abort: true })
  .overwrite(typed => (/<([^<>]*)>\s*$/.exec(typed)?.[1] ?? typed).trim().toLowerCase())
  .pipe(z.email(EMAIL_FORM));

const password = (message: string, min: number) =>
  z.string(message).min(min, message).max(LIMITS.passwordLength, tooLong(LIMITS.passwordLength));

const newPassword = password(
  `Use at least ${LIMITS.passwordMinLength} characters.`,
  LIMITS.passwordMinLength
);

const linkToken = requiredText('This link is incomplete. Open it again from the message.');

const TIME_ZONE = 'Choose a time zone, such as America/Chicago.';
const timeZone = requiredText(TIME_ZONE).transform(canonicalTimeZone).pipe(z.string(TIME_ZONE));

export const signInRequest = z.object({ email, password: password('Enter your password.', 1) });

export const setUpRequest = z.object({
  token: linkToken,
  institution_name: requiredText('Enter the institution’s name.'),
  time_zone: timeZone,
  name: requiredText('Enter your name.'),
  email,
  password: newPassword,
});

export const setPasswordRequest = z.object({ token: linkToken, password: newPassword });

export const resetRequest = z.object({ email });

export const inviteRequest = z.object({
  email,
  role: z.enum(['technician', 'manager'], 'Choose technician or manager.'),
  name: optionalText(),
});

export interface Session {
  token: string;
  user: User;
  institution: Institution;
}

export interface InviteAnswer {
  user: User;
  invite_url: string;
  /** False when no mail server is set, or it refused: the link must be handed over. */
  mailed: boolean;
}

export const recordId = id('The id must be a UUID.');

const NEEDS_ID = 'Each item needs an id.';

export const writeSchema = z.object({
  /** The idempotency key. Record ids derive from it, which needs well-formed text. */
  id: z
    .string(NEEDS_ID)
    .trim()
    .min(1, NEEDS_ID)
    .max(LIMITS.nameLength, tooLong(LIMITS.nameLength))
    .regex(/^[ -~]*$/, 'Use plain ASCII in an id.'),
  entity: z.enum(RESOURCES, 'There is no such resource.'),
  op: z.enum(['upsert', 'delete'], 'The op must be upsert or delete.'),
  record_id: recordId,
  payload: z.record(z.string(), z.unknown(), 'Send the fields as a JSON object.'),
  /** When the user did it, by the device's clock. */
  at: timestamp('Enter when the change was made.').optional(),
  /** The device meant to change a record that it knew, and not to create one. */
  existing: z.boolean().optional(),
});

export type Write = z.output<typeof writeSchema>;

export const pushRequest = z.object({
  items: z
    .array(writeSchema, 'Send a list of items.')
    .max(LIMITS.itemsPerPush, `Send at most ${LIMITS.itemsPerPush} items at a time.`),
});

export type PushResult =
  { id: string; changes: Change[] } | { id: string; status: number; refusal: RefusalBody };

/** One result for each item, in order, ending at the first refusal. */
export interface PushAnswer {
  results: PushResult[];
}

export interface ChangesAnswer {
  changes: Change[];
  cursor: string;
  has_more: boolean;
  user: User;
}

export type WorkingSetPart = 'home' | 'rest';

export interface WorkingSetAnswer {
  changes: Change[];
  /** The `after` of the next page, or null on the last. */
  next: string | null;
  /** The cursor from which every change since this page can be pulled. */
  as_of: string;
  /** About how many records the part holds; sent with its first page. */
  total?: number;
}

export interface ListAnswer<Item> {
  items: Item[];
  cursor: string | null;
  has_more: boolean;
}

export interface LiveMessage {
  resources: Resource[];
}
