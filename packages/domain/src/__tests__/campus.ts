// A sample campus in memory, changed only through the rules.
import { randomUUID } from 'node:crypto';
import { decideNow, isUnfinished, RecordSet, Refusal } from '..';

export const ITEMS = ['A', 'B', 'C'].map((id, order) => ({ id, text: `Check ${id}`, order }));

export const passes = (items = ITEMS) => items.map(({ id }) => ({ item_id: id, answer: 'pass' }));

/** The status and body with which a write is refused. */
export function refusalOf(write) {
  try {
    write();
  } catch (error) {
    if (error instanceof Refusal) return { status: error.status, ...error.body };
    throw error;
  }
  throw new Error('The write was accepted.');
}

export class Campus {
  records = new RecordSet();
  institution_id = randomUUID();
  now = '2027-01-04T12:00:00.000Z';
  timeZone = 'UTC';
  admin = this.person('Ada', 'admin');
  manager = this.person('Max', 'manager');
  ana = this.person('Ana');
  ben = this.person('Ben');
  building = this.add('buildings', { name: 'Science Hall', code: 'SCI' });
  room = this.add('rooms', { building_id: this.building.id, name: '204' });
  template = this.add('templates', { name: 'Eyewash', items: ITEMS });

  person(name, role = 'technician') {
    const profile = { name, phone: null, push_token: null, notifications_enabled: true };
    const record = {
      id: randomUUID(),
      institution_id: this.institution_id,
      role,
      active: true,
      ...profile,
    };
    this.records.put({ resource: 'users', record });
    return record;
  }

  decide(write, actor) {
    const context = { actor, now: this.now, timeZone: this.timeZone };
    const decision = decideNow({ id: randomUUID(), ...write }, context, this.records.answer);
    for (const change of decision.changes) this.records.put(change);
    return decision;
  }

  put(entity, { id }, payload, actor = this.manager, at = undefined) {
    this.decide({ entity, op: 'upsert', record_id: id, payload, at }, actor);
    return this.records.get(entity, id);
  }

  add(entity, payload, actor = this.manager, at = undefined) {
    return this.put(entity, { id: randomUUID() }, payload, actor, at);
  }

  delete(entity, { id }, actor = this.manager) {
    this.decide({ entity, op: 'delete', record_id: id, payload: {} }, actor);
    return this.records.get(entity, id);
  }

  all(resource) {
    return this.records.live(resource);
  }

  current(resource, { id }) {
    return this.records.get(resource, id);
  }

  /** Ana's weekly task, due today. */
  task(fields = {}) {
    const task = { title: 'Rounds', type: 'other', due_date: '2027-01-04', repeat: 'weekly' };
    return this.add('tasks', { ...task, assignee_id: this.ana.id, ...fields });
  }

  inspectionTask(fields = {}) {
    return this.task({
      type: 'inspection',
      template_id: this.template.id,
      room_id: this.room.id,
      ...fields,
    });
  }

  submit(task, actor = this.ana, fields = {}) {
    const run = { task_id: task.id, results: passes(), submitted_at: this.now };
    return this.add('inspections', { ...run, ...fields }, actor);
  }

  issue(fields = {}, actor = this.ana) {
    return this.add(
      'issues',
      { title: 'Leak', severity: 'low', room_id: this.room.id, ...fields },
      actor
    );
  }

  incident(fields = {}, actor = this.ana) {
    const report = { type: 'spill', occurred_at: this.now, description: 'Acetone on the floor' };
    return this.add('incidents', { ...report, room_id: this.room.id, ...fields }, actor);
  }

  container(fields = {}) {
    const ethanol = { chemical_name: 'Ethanol', amount: 1, unit: 'L', received_date: '2026-06-01' };
    return this.add('containers', { ...ethanol, room_id: this.room.id, ...fields }, this.ana);
  }

  asset(fields = {}, actor = this.ana) {
    const asset = { type: 'aed', label: 'AED 1', check_interval_days: 30 };
    return this.add('assets', { ...asset, room_id: this.room.id, ...fields }, actor);
  }

  series({ series_id }) {
    return this.all('tasks')
      .filter(task => task.series_id === series_id)
      .sort((a, b) => a.sequence - b.sequence);
  }

  unfinished(task) {
    return this.series(task).find(isUnfinished);
  }

  /** Marks the series' unfinished task done, so many times over. */
  finish(task, times = 1) {
    for (let time = 0; time < times; time++)
      this.put('tasks', this.unfinished(task), { status: 'done' });
  }

  /** Each task of the series as "01-04 Ana done". */
  story(task) {
    return this.series(task).map(({ due_date, assignee_id, status }) =>
      [due_date.slice(5), this.records.get('users', assignee_id).name, status].join(' ')
    );
  }
}

/** Two devices' writes, in each order in which they can reach the server. */
export const BOTH_ORDERS = [
  ['as made', (first, second) => [first(), second()]],
  ['reversed', (first, second) => [second(), first()].reverse()],
];
