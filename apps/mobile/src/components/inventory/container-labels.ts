// The words and colours of containers.
import { HAZARD_CLASSES, type ExpiryFlag, type Quantity } from '@campus-safety/domain';
import type { Option } from '@/components/ui/options';
import { capitalised } from '@/lib/format';
import type { Labels } from '@/lib/labels';

export const EXPIRY_LABELS = {
  near_expiry: { label: 'Near expiry', tone: 'amber' },
  expired: { label: 'Expired', tone: 'red' },
} as const satisfies Labels<ExpiryFlag>;

/** Never grouped, so that it reads back as it is written. */
export const quantityLabel = ({ amount, unit }: Quantity): string => `${amount} ${unit}`;

export const hazardLabel = capitalised;

export const hazardsLabel = (hazards: readonly string[]): string =>
  hazards.map(hazardLabel).join(', ');

/** The usual classes, and then any others that are in use. */
export const hazardOptions = (inUse: Iterable<string>): Option[] =>
  [...new Set([...HAZARD_CLASSES, ...inUse])].map(value => ({ value, label: hazardLabel(value) }));
