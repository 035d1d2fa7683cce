// Incident reports and their review.
import * as z from 'zod';

import { LIMITS } from '../limits';
import {
  buildingId,
  optional,
  optionalText,
  photoIds,
  requiredText,
  roomId,
  timestamp,
  type Stamped,
} from './fields';

export const INCIDENT_TYPES = [
  'injury',
  'spill',
  'exposure',
  'fire',
  'near_miss',
  'other',
] as const;
export const INCIDENT_STATUSES = ['submitted', 'under_review', 'closed'] as const;
export type IncidentType = (typeof INCIDENT_TYPES)[number];
export type IncidentStatus = (typeof INCIDENT_STATUSES)[number];

export const incidentFields = z.object({
  type: z.enum(INCIDENT_TYPES, 'Choose a type.'),
  occurred_at: timestamp('Enter when it happened.'),
  building_id: buildingId,
  room_id: optional(roomId),
  description: requiredText('Describe what happened.', LIMITS.textLength),
  people_involved: optionalText(LIMITS.textLength),
  immediate_actions: optionalText(LIMITS.textLength),
  photo_ids: photoIds,
});

export const incidentReviewFields = z
  .object({
    status: z.enum(INCIDENT_STATUSES, 'Choose a status.').default('submitted'),
    review_note: optionalText(LIMITS.textLength),
  })
  .refine(review => review.status !== 'closed' || review.review_note !== null, {
    path: ['review_note'],
    error: 'Write a review note before closing.',
  });

export interface Incident
  extends Stamped, z.output<typeof incidentFields>, z.output<typeof incidentReviewFields> {
  reporter_id: string;
  created_at: string;
  closed_at: string | null;
}
