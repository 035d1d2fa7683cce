// Who may see and do what. The rules enforce these, and screens ask them what to offer.
import { isLive, type Change } from './resources';
import type { Asset } from './schemas/assets';
import { ISSUE_STATUSES, type Issue, type IssueStatus } from './schemas/issues';
import type { Task } from './schemas/tasks';
import type { User } from './schemas/users';

export type Actor = Pick<User, 'id' | 'institution_id' | 'role'>;

export const isManager = (user: Pick<User, 'role'>): boolean => user.role !== 'technician';

export const isAdmin = (user: Pick<User, 'role'>): boolean => user.role === 'admin';

/** The few who may see a record that is not for the whole institution. */
export interface Audience {
  user_id: string;
  managers: boolean;
}

export function audienceOf(change: Change): Audience | null {
  if (!isLive(change)) return null;
  const { resource, record } = change;
  if (resource === 'incidents') return { user_id: record.reporter_id, managers: true };
  if (resource === 'notifications') return { user_id: record.user_id, managers: false };
  return null;
}

const isInAudience = (actor: Actor, audience: Audience | null): boolean =>
  audience === null || audience.user_id === actor.id || (audience.managers && isManager(actor));

/** A record of the actor's institution as they may see it, or null if they may not. */
export function viewFor(actor: Actor, change: Change): Change | null {
  if (!isInAudience(actor, audienceOf(change))) return null;
  if (isLive(change) && change.resource === 'users' && change.record.id !== actor.id) {
    return { resource: 'users', record: { ...change.record, push_token: null } };
  }
  return change;
}

export const mayWork = (actor: Pick<Actor, 'id' | 'role'>, task: Task): boolean =>
  isManager(actor) || task.assignee_id === actor.id || task.past_assignee_ids.includes(actor.id);

export const mayEditIssue = (actor: Actor, issue: Issue): boolean =>
  isManager(actor)
    ? issue.status !== 'closed'
    : issue.reporter_id === actor.id && issue.status === 'open';

/** The statuses to which the actor may move an issue, in order. */
export function issueMovesFor(actor: Actor, issue: Issue): IssueStatus[] {
  const ahead = ISSUE_STATUSES.slice(ISSUE_STATUSES.indexOf(issue.status) + 1);
  if (isManager(actor)) return ahead;
  const isTheirs = issue.reporter_id === actor.id || issue.assignee_id === actor.id;
  return isTheirs ? ahead.filter(status => status !== 'closed') : [];
}

export const mayDeleteAsset = (actor: Actor, asset: Asset): boolean =>
  isManager(actor) || asset.created_by === actor.id;
