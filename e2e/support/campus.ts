// Sets up and inspects a test's campus through the API.
import { randomUUID } from 'node:crypto';
import {
  dateIn,
  type ListAnswer,
  type Records,
  type Resource,
  type Session,
} from '@campus-safety/domain';
import type { StandIn } from './stand-in';

export const EYEWASH_ITEMS = ['Path is clear', 'Water runs clear', 'Dust covers are on'];

export function campusOn(server: StandIn) {
  /** Creates a record, or changes the one whose `id` is given. A refusal throws. */
  async function put<R extends Resource>(
    resource: R,
    { id = randomUUID(), ...fields }: Record<string, unknown>,
    as: Session = server.manager
  ): Promise<Records[R]> {
    const answer = await server.call(as, 'PUT', `/${resource}/${id}`, fields);
    if (answer.statusCode >= 300) throw new Error(`PUT /${resource} was refused: ${answer.body}`);
    return answer.json();
  }

  /** Every record that is not deleted, oldest change first. */
  async function list<R extends Resource>(
    resource: R,
    as: Session = server.manager
  ): Promise<Records[R][]> {
    const records: Records[R][] = [];
    for (let query = ''; ;) {
      const answer = await server.call(as, 'GET', `/${resource}${query}`);
      const page: ListAnswer<Records[R]> = answer.json();
      records.push(...page.items.filter(record => !('deleted_at' in record)));
      if (!page.has_more) return records;
      query = `?updated_since=${page.cursor}`;
    }
  }

  const today = dateIn(server.now().getTime(), server.institution.time_zone);

  /** Science Hall with these rooms, and an eyewash template of three items. */
  async function addScienceHall(roomNames: string[] = ['204']) {
    const building = await put('buildings', { name: 'Science Hall', code: 'SCI' });
    const rooms: Records['rooms'][] = [];
    for (const name of roomNames)
      rooms.push(await put('rooms', { building_id: building.id, name }));
    const items = EYEWASH_ITEMS.map((text, order) => ({ id: `item-${order}`, text, order }));
    const template = await put('templates', { name: 'Eyewash', items });

    /** A weekly inspection of the first room, due today, for the technician, unless told otherwise. */
    const schedule = (fields: Record<string, unknown> = {}) =>
      put('tasks', {
        title: 'Eyewash check',
        type: 'inspection',
        template_id: template.id,
        room_id: rooms[0]?.id,
        assignee_id: server.technician.user.id,
        due_date: today,
        repeat: 'weekly',
        ...fields,
      });
    return { building, rooms, room: rooms[0]!, template, schedule };
  }

  return { put, list, today, addScienceHall };
}

export type Campus = ReturnType<typeof campusOn>;
