import { randomUUID } from 'node:crypto';
import { viewFor } from '..';
import { Campus, refusalOf } from './campus';

let campus;
beforeEach(() => {
  campus = new Campus();
});

describe('an issue', () => {
  const change = (issue, fields, actor) => campus.put('issues', issue, fields, actor);
  const refused = (...write) => refusalOf(() => change(...write)).status;

  test('is edited by a technician only while it is their own and open', () => {
    const issue = campus.issue();
    expect(refused(issue, { title: 'Drip' }, campus.ben)).toBe(403);
    expect(change(issue, { title: 'Drip' }, campus.ana).title).toBe('Drip');
    change(issue, { status: 'in_progress' }, campus.ana);
    expect(refused(issue, { title: 'Flood' }, campus.ana)).toBe(403);
    expect(change(issue, { title: 'Flood' }, campus.manager).title).toBe('Flood');
  });

  test('moves forward by its reporter or assignee, and is assigned and closed by a manager', () => {
    const { ana, ben, manager } = campus;
    const issue = campus.issue();
    expect(refused(issue, { status: 'in_progress' }, ben)).toBe(403);
    expect(refused(issue, { assignee_id: ben.id }, ana)).toBe(403);
    change(issue, { assignee_id: ben.id }, manager);
    change(issue, { status: 'in_progress' }, ben);
    change(issue, { status: 'resolved' }, ana);
    expect(refused(issue, { status: 'open' }, manager)).toBe(409);
    expect(refused(issue, { status: 'closed' }, ana)).toBe(403);
    expect(change(issue, { status: 'closed' }, manager).history).toMatchObject([
      { status: 'open', user_id: ana.id },
      { status: 'in_progress', user_id: ben.id },
      { status: 'resolved', user_id: ana.id },
      { status: 'closed', user_id: manager.id },
    ]);
    expect(refused(issue, { title: 'Drip' }, manager)).toBe(409);
  });

  test('takes anyone’s comment', () => {
    const comment = campus.add(
      'comments',
      { issue_id: campus.issue().id, text: ' Seen ' },
      campus.ben
    );
    expect(comment).toMatchObject({ text: 'Seen', user_id: campus.ben.id });
  });

  test('that turns critical is told once to each active manager, and to them alone', () => {
    campus.put('users', campus.person('Gone', 'manager'), { active: false }, campus.admin);
    const issue = campus.issue({ severity: 'high' });
    expect(campus.all('notifications')).toEqual([]);
    change(issue, { severity: 'critical' }, campus.ana);
    change(issue, { title: 'Flood' }, campus.ana);
    const told = campus.all('notifications');
    expect(told.map(each => each.user_id)).toEqual([campus.admin.id, campus.manager.id]);
    expect(viewFor(campus.manager, { resource: 'notifications', record: told[0] })).toBeNull();
  });
});

describe('an incident', () => {
  const change = (incident, fields, actor?) => campus.put('incidents', incident, fields, actor);
  const refused = (...write) => refusalOf(() => change(...write));

  test('is moved on by a manager only, never back, and closes only with a note', () => {
    const incident = campus.incident();
    expect(refused(incident, { status: 'under_review' }, campus.ana).status).toBe(403);
    expect(refusalOf(() => campus.incident({ status: 'closed', review_note: 'Mine' })).status).toBe(
      403
    );
    change(incident, { status: 'under_review' });
    expect(refused(incident, { description: 'Water' }, campus.ana).status).toBe(403);
    expect(refused(incident, { status: 'submitted' }).status).toBe(409);
    expect(refused(incident, { status: 'closed', review_note: ' ' }).fields).toHaveProperty(
      'review_note'
    );
    expect(change(incident, { status: 'closed', review_note: 'Cleaned' }).closed_at).toBe(
      campus.now
    );
    expect(refused(incident, { review_note: 'Reworded' }).status).toBe(409);
  });

  test('up to five minutes ahead is taken as now, and a later one is refused', () => {
    expect(campus.incident({ occurred_at: '2027-01-04T12:05:00Z' }).occurred_at).toBe(campus.now);
    expect(
      refusalOf(() => campus.incident({ occurred_at: '2027-01-04T12:05:01Z' })).fields
    ).toHaveProperty('occurred_at');
  });

  test('is seen by its reporter and managers, and is not found by anyone else', () => {
    const record = campus.incident();
    const readers = campus
      .all('users')
      .filter(user => viewFor(user, { resource: 'incidents', record }));
    expect(readers.map(user => user.name)).toEqual(['Ada', 'Max', 'Ana']);
    expect(refused(record, { description: 'Water' }, campus.ben).status).toBe(404);
  });
});

test.each(['issue', 'incident'])('an %s takes five photos and no more', kind => {
  const photo_ids = Array.from({ length: 6 }, () => randomUUID());
  expect(refusalOf(() => campus[kind]({ photo_ids })).fields).toHaveProperty('photo_ids');
  expect(campus[kind]({ photo_ids: photo_ids.slice(1) }).photo_ids).toHaveLength(5);
});
