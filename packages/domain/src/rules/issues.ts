// Issues move forward only, keep their history, and tell every manager when they turn critical.
import { isManager, issueMovesFor, mayEditIssue } from '../access';
import { conflict, forbidden } from '../refusal';
import { isTombstone } from '../resources';
import {
  commentFields,
  ISSUE_STATUSES,
  issueFields,
  issueHandlingFields,
  type Issue,
  type IssueStatus,
} from '../schemas/issues';
import {
  appendOnly,
  checkAssignee,
  checkLink,
  differs,
  readFields,
  readPlacedFields,
  requireManager,
  type Rules,
} from './common';
import { derivedId, type Ledger, type Steps } from './ledger';

function moved(ledger: Ledger, issue: Issue, status: IssueStatus): Issue {
  if (status === issue.status) return issue;
  if (status === 'closed') requireManager(ledger, 'close an issue');
  if (ISSUE_STATUSES.indexOf(status) < ISSUE_STATUSES.indexOf(issue.status)) {
    throw conflict(`This issue is already ${issue.status.replace('_', ' ')}.`);
  }
  if (!issueMovesFor(ledger.actor, issue).includes(status)) {
    throw forbidden('Only its reporter, its assignee or a manager can move an issue on.');
  }
  const change = { status, user_id: ledger.actor.id, at: ledger.at };
  return { ...issue, status, history: [...issue.history, change] };
}

function* tellManagers(ledger: Ledger, issue: Issue): Steps<void> {
  for (const user of yield* ledger.query({ resource: 'users' })) {
    if (isTombstone(user) || !user.active || !isManager(user)) continue;
    ledger.put('notifications', {
      ...ledger.stamp(derivedId(`critical/${issue.id}/${user.id}/${ledger.write.id}`)),
      user_id: user.id,
      issue_id: issue.id,
      title: issue.title,
      created_at: ledger.now,
      delivered_at: null,
      seen_at: null,
    });
  }
}

export const issueRules: Rules<'issues'> = {
  *upsert(ledger, existing) {
    const { actor, at } = ledger;
    const fields = yield* readPlacedFields(ledger, issueFields, existing);
    if (existing && differs(fields, existing) && !mayEditIssue(actor, existing)) {
      if (isManager(actor)) throw conflict('This issue is closed, and can’t be changed.');
      throw forbidden('You can edit only your own issues, while they are open.');
    }
    yield* checkLink(ledger, 'assets', 'asset_id', fields, existing);
    yield* checkLink(ledger, 'containers', 'container_id', fields, existing);
    yield* checkLink(ledger, 'inspections', 'inspection_id', fields, existing);

    const { status, assignee_id } = readFields(ledger, issueHandlingFields, existing);
    if (assignee_id !== (existing?.assignee_id ?? null)) requireManager(ledger, 'assign an issue');
    yield* checkAssignee(ledger, { assignee_id }, existing);

    const origin = existing ?? {
      ...ledger.stamp(),
      status: 'open' as const,
      reporter_id: actor.id,
      created_at: at,
      history: [{ status: 'open' as const, user_id: actor.id, at }],
    };
    const issue = moved(ledger, { ...origin, ...fields, assignee_id }, status);
    ledger.put('issues', issue);
    if (issue.severity === 'critical' && existing?.severity !== 'critical') {
      yield* tellManagers(ledger, issue);
    }
  },
};

export const commentRules = appendOnly('comments', commentFields, function* (ledger, comment) {
  yield* ledger.linked('issues', comment.issue_id, 'issue_id');
  ledger.put('comments', { ...ledger.stamp(), ...comment });
});
