// Every kind of record, and what can be said of a record whatever its kind.
import type { Asset, AssetCheck } from './schemas/assets';
import type { Container, ContainerEvent } from './schemas/containers';
import type { Incident } from './schemas/incidents';
import type { Inspection } from './schemas/inspections';
import type { Comment, Issue } from './schemas/issues';
import type { Building, Room } from './schemas/places';
import type { Task, TaskAttempt } from './schemas/tasks';
import type { Template } from './schemas/templates';
import type { Notification, User } from './schemas/users';

export interface Records {
  users: User;
  buildings: Building;
  rooms: Room;
  templates: Template;
  tasks: Task;
  task_attempts: TaskAttempt;
  inspections: Inspection;
  containers: Container;
  container_events: ContainerEvent;
  assets: Asset;
  asset_checks: AssetCheck;
  issues: Issue;
  comments: Comment;
  incidents: Incident;
  notifications: Notification;
}

export type Resource = keyof Records;

/** What one record of each resource is called in a message. */
export const RESOURCE_NOUNS: Record<Resource, string> = {
  users: 'person',
  buildings: 'building',
  rooms: 'room',
  templates: 'template',
  tasks: 'task',
  task_attempts: 'attempt',
  inspections: 'inspection',
  containers: 'container',
  container_events: 'container event',
  assets: 'asset',
  asset_checks: 'asset check',
  issues: 'issue',
  comments: 'comment',
  incidents: 'incident',
  notifications: 'notification',
};

export const RESOURCES = Object.keys(RESOURCE_NOUNS) as [Resource, ...Resource[]];

export interface Tombstone {
  id: string;
  updated_at: string;
  deleted_at: string;
}

export type StoredRecord = Records[Resource] | Tombstone;

export type LiveChange = { [R in Resource]: { resource: R; record: Records[R] } }[Resource];

/** A record's new state, with its resource. */
export type Change = LiveChange | { resource: Resource; record: Tombstone };

export const isTombstone = (record: StoredRecord): record is Tombstone => 'deleted_at' in record;

export const isLive = (change: Change): change is LiveChange => !isTombstone(change.record);

/** Pairs a record with its resource, which the compiler cannot do for a generic one. */
export const changeOf = <R extends Resource>(resource: R, record: Records[R] | Tombstone): Change =>
  ({ resource, record }) as Change;

export const recordKey = (resource: Resource, id: string): string => `${resource}/${id}`;

/** The photos that a record, or a write to one, attaches. */
export function photoIdsIn(fields: object): string[] {
  const { photo_ids = [], results = [] } = fields as {
    photo_ids?: string[];
    results?: { photo_ids?: string[] }[];
  };
  return [...photo_ids, ...results.flatMap(result => result.photo_ids ?? [])];
}

/** Names a record in a list of mixed kinds. */
export function labelOf({ resource, record }: LiveChange): string {
  switch (resource) {
    case 'users':
    case 'buildings':
    case 'rooms':
    case 'templates':
      return record.name;
    case 'tasks':
      return `${record.title}, due ${record.due_date}`;
    case 'issues':
    case 'notifications':
      return record.title;
    case 'inspections':
      return record.task_title ?? record.template_name;
    case 'containers':
      return record.chemical_name;
    case 'assets':
      return record.label;
    case 'comments':
      return record.text;
    case 'incidents':
      return `Incident (${record.type.replace('_', ' ')})`;
    default:
      return RESOURCE_NOUNS[resource];
  }
}
