// The words, icons and colours of incidents.
import type { IncidentStatus, IncidentType } from '@campus-safety/domain';
import type { Labels } from '@/lib/labels';

export const INCIDENT_TYPE_LABELS = {
  injury: { label: 'Injury', icon: 'bandage' },
  spill: { label: 'Spill', icon: 'water' },
  exposure: { label: 'Exposure', icon: 'nuclear' },
  fire: { label: 'Fire', icon: 'flame' },
  near_miss: { label: 'Near miss', icon: 'flash' },
  other: { label: 'Other', icon: 'alert-circle' },
} as const satisfies Labels<IncidentType>;

export const INCIDENT_STATUS_LABELS = {
  submitted: { label: 'Submitted', tone: 'teal' },
  under_review: { label: 'Under review', tone: 'blue' },
  closed: { label: 'Closed', tone: 'grey' },
} as const satisfies Labels<IncidentStatus>;
