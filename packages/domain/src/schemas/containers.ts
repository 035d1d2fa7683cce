// Containers of hazardous material and their history.
import * as z from 'zod';

import { LIMITS } from '../limits';
import { date, optional, optionalText, requiredText, roomId, type Stamped } from './fields';
import { typedNumber } from './typed-number';

export const UNITS = ['mL', 'L', 'g', 'kg'] as const;
export type Unit = (typeof UNITS)[number];

/** The nine GHS pictograms, which the form offers. Other classes are stored as they come. */
export const HAZARD_CLASSES = [
  'explosive',
  'flammable',
  'oxidizer',
  'gas under pressure',
  'corrosive',
  'acute toxicity',
  'irritant',
  'health hazard',
  'environmental hazard',
] as const;

/** Reads a CAS number as it is pasted from a data sheet: labelled, bracketed or with any dash. */
export const normaliseCas = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[\u200b-\u200d\ufeff]/g, '')
    .trim()
    .replace(/^cas[\s-]*(n[or]\.?|number|rn|#)?\s*:?\s*/i, '')
    .replace(/^[[(]\s*|\s*[\])]$/g, '')
    .replace(/[\s\u00ad\u2010-\u2015\u2212-]+/g, '-')
    .replace(/^0+(?=\d{2})/, '');

function hasValidCheckDigit(cas: string): boolean {
  const [check, ...digits] = [...cas.replaceAll('-', '')].map(Number).reverse();
  return digits.reduce((sum, digit, index) => sum + digit * (index + 1), 0) % 10 === check;
}

const CAS_FORM = 'Enter the CAS number as digits-digits-digit, such as 64-17-5.';

const cas = z
  .string(CAS_FORM)
  .overwrite(normaliseCas)
  .regex(/^\d{2,7}-\d{2}-\d$/, { error: CAS_FORM, abort: true })
  .refine(hasValidCheckDigit, 'This CAS number’s check digit is wrong. Compare it with the label.');

const AMOUNT_ABOVE_ZERO = 'Enter an amount greater than 0.';

export const containerFields = z.object({
  chemical_name: requiredText('Enter the chemical’s name.'),
  cas: optional(cas),
  amount: typedNumber(z.number(AMOUNT_ABOVE_ZERO).positive(AMOUNT_ABOVE_ZERO)),
  unit: z.enum(UNITS, 'Choose a unit.'),
  hazard_classes: z
    .array(requiredText('Name the hazard class.', 60).toLowerCase(), 'Choose hazard classes.')
    .max(20, 'Choose at most 20 hazard classes.')
    .transform(classes => [...new Set(classes)])
    .default([]),
  room_id: roomId,
  received_date: date('Choose the date it was received.'),
  expiry_date: optional(date('Choose the expiry date.')),
});

export const disposalFields = z
  .object({
    status: z.enum(['active', 'disposed'], 'Choose a status.').default('active'),
    disposal_reason: optionalText(LIMITS.noteLength),
  })
  .refine(disposal => disposal.status === 'active' || disposal.disposal_reason !== null, {
    path: ['disposal_reason'],
    error: 'Give a reason for the disposal.',
  });

export interface Container
  extends Stamped, z.output<typeof containerFields>, z.output<typeof disposalFields> {}

export interface Quantity {
  amount: number;
  unit: Unit;
}

export type ContainerHappening =
  | { kind: 'created'; detail: Quantity & { room_id: string } }
  | { kind: 'moved'; detail: { from_room_id: string; to_room_id: string } }
  | { kind: 'amount_changed'; detail: { from: Quantity; to: Quantity } }
  | { kind: 'disposed'; detail: { reason: string | null } };

export type ContainerEvent = Stamped &
  ContainerHappening & { container_id: string; user_id: string; at: string };
