// A small campus in memory, changed only through the domain's own rules.
import { randomUUID } from 'node:crypto';
import { decideNow, RecordSet } from '@campus-safety/domain';
import { tablesOver } from '@/services/sync/table';
import { entriesAround, weekOf } from '../entries';

export function campusOn(today) {
  const records = new RecordSet();
  const institution_id = randomUUID();
  const person = (name, role = 'technician') => {
    const record = { id: randomUUID(), institution_id, name, role, active: true };
    records.put({ resource: 'users', record });
    return record;
  };
  const [actor, ana, ben] = [person('Max', 'manager'), person('Ana'), person('Ben')];
  const clock = { now: `${today}T12:00:00.000Z`, timeZone: 'UTC' };
  const save = (edits, by = actor) => {
    for (const { resource: entity, id: record_id, fields: payload } of edits) {
      const write = { id: randomUUID(), entity, op: 'upsert', record_id, payload };
      const context = { ...clock, actor: by };
      decideNow(write, context, records.answer).changes.forEach(change => records.put(change));
    }
  };
  const add = (resource, fields) => {
    const id = randomUUID();
    save([{ resource, id, fields }]);
    return records.get(resource, id);
  };
  const tables = () => tablesOver(records);
  const series = task => [...tables().tasks.where('series_id', task.series_id)];
  return {
    manager: actor,
    ana,
    ben,
    add,
    save,
    tables,
    deactivate: user => records.put({ resource: 'users', record: { ...user, active: false } }),
    task: (due_date, fields = {}) =>
      add('tasks', {
        title: 'Check',
        type: 'other',
        assignee_id: ana.id,
        repeat: 'weekly',
        due_date,
        ...fields,
      }),
    entriesOn: (...dates) =>
      dates.flatMap(date =>
        entriesAround(tables().tasks.all(), weekOf(date), today).filter(
          entry => entry.date === date
        )
      ),
    /** Finishes the series' open task `times` times, and tells its whole story. */
    story(task, times = 0) {
      for (let time = 0; time < times; time++) {
        const { id } = series(task).find(({ status }) => status === 'open');
        save([{ resource: 'tasks', id, fields: { status: 'done' } }]);
      }
      return series(task)
        .sort((a, b) => a.sequence - b.sequence)
        .map(
          each =>
            `${each.due_date.slice(5)} ${tables().users.get(each.assignee_id).name} ${each.status}`
        );
    },
  };
}
