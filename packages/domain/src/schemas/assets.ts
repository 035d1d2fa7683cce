// Safety assets and their checks.
import * as z from 'zod';

import { LIMITS } from '../limits';
import {
  buildingId,
  date,
  id,
  optional,
  optionalText,
  requiredText,
  roomId,
  timestamp,
  type Stamped,
} from './fields';
import { typedNumber } from './typed-number';

export const ASSET_TYPES = [
  'extinguisher',
  'eyewash',
  'aed',
  'shower',
  'spill_kit',
  'first_aid',
] as const;
export const CHECK_RESULTS = ['ok', 'needs_attention'] as const;
export type AssetType = (typeof ASSET_TYPES)[number];
export type CheckResult = (typeof CHECK_RESULTS)[number];

const INTERVAL = 'Enter a whole number of days from 1 to 365.';
const checkResult = z.enum(CHECK_RESULTS, 'Choose OK or Needs attention.');

export const assetFields = z.object({
  type: z.enum(ASSET_TYPES, 'Choose a type.'),
  label: requiredText('Enter a label.'),
  building_id: buildingId,
  room_id: optional(roomId),
  location_note: optionalText(500),
  check_interval_days: typedNumber(
    z.number(INTERVAL).int(INTERVAL).min(1, INTERVAL).max(365, INTERVAL)
  ),
  last_checked: optional(date('Choose the date of the last check.')),
  status: checkResult.default('ok'),
});

export interface Asset extends Stamped, z.output<typeof assetFields> {
  created_by: string;
  /** The time of its newest logged check, which a late-arriving older one must not override. */
  last_check_at: string | null;
}

export const assetCheckFields = z.object({
  asset_id: id('Choose an asset.'),
  result: checkResult,
  note: optionalText(LIMITS.noteLength),
  at: optional(timestamp('Enter when it was checked.')),
});

export interface AssetCheck extends Stamped, z.output<typeof assetCheckFields> {
  user_id: string;
  at: string;
}
