// Issues and the comments on them.
import * as z from 'zod';

import { LIMITS } from '../limits';
import {
  buildingId,
  id,
  optional,
  photoIds,
  requiredText,
  roomId,
  text,
  timestamp,
  type Stamped,
} from './fields';
import { itemId } from './templates';

export const SEVERITIES = ['low', 'medium', 'high', 'critical'] as const;
export const ISSUE_STATUSES = ['open', 'in_progress', 'resolved', 'closed'] as const;
export type Severity = (typeof SEVERITIES)[number];
export type IssueStatus = (typeof ISSUE_STATUSES)[number];

export const issueFields = z.object({
  title: requiredText('Enter a title.'),
  description: text(LIMITS.textLength).default(''),
  severity: z.enum(SEVERITIES, 'Choose a severity.'),
  building_id: buildingId,
  room_id: optional(roomId),
  asset_id: optional(id('Choose an asset.')),
  container_id: optional(id('Choose a container.')),
  inspection_id: optional(id('Choose an inspection.')),
  /** The inspection's item that failed. */
  item_id: optional(itemId),
  photo_ids: photoIds,
});

export const issueHandlingFields = z.object({
  status: z.enum(ISSUE_STATUSES, 'Choose a status.').default('open'),
  assignee_id: optional(id('Choose who will handle it.')),
});

export interface IssueStatusChange {
  status: IssueStatus;
  user_id: string;
  at: string;
}

export interface Issue
  extends Stamped, z.output<typeof issueFields>, z.output<typeof issueHandlingFields> {
  reporter_id: string;
  created_at: string;
  history: IssueStatusChange[];
}

export const commentFields = z.object({
  issue_id: id('Choose an issue.'),
  text: requiredText('Write a comment.', LIMITS.textLength),
  at: optional(timestamp('Enter when it was written.')),
});

export interface Comment extends Stamped, z.output<typeof commentFields> {
  user_id: string;
  at: string;
}
