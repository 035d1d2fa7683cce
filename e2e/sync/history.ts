// One random history: a manager and two technicians work through every kind of mishap.
import { randomUUID } from 'node:crypto';
import { isUnfinished, mayWork, plusDays, Refusal, type Resource } from '@campus-safety/domain';
import fc from 'fast-check';
import { stalledItems } from '../../apps/mobile/src/services/sync/outbox-item';
import { campusOn } from '../support/campus';
import type { EmptyStandIn, StandIn } from '../support/stand-in';
import { Device } from './device';
import { MISHAPS, type Mishap } from './network';

const WORK = ['inspect', 'begin', 'submit', 'markDone', 'attempt', 'report', 'pour'] as const;
const PLANNING = [
  'reassign',
  'move',
  'cover',
  'withdraw',
  'cancel',
  'skip',
  'stop',
  'catchUp',
  'deleteRoom',
] as const;
const TROUBLE = ['offline', 'mishap', 'repeats', 'powerCut', 'restart', 'expire', 'skew'] as const;
const RECOVERY = ['sync', 'retry', 'discard'] as const;

export const steps = fc.array(
  fc.record({
    kind: fc.constantFrom(...WORK, 'inspect', 'pour', ...PLANNING, ...TROUBLE, ...RECOVERY, 'sync'),
    device: fc.nat(2),
    pick: fc.nat(59),
    flag: fc.boolean(),
    /** What befalls the device's next request. */
    mishap: fc.option(fc.constantFrom(...MISHAPS), { freq: 2, nil: undefined }),
  }),
  { minLength: 10, maxLength: 40, size: 'max' }
);

export type Step = (typeof steps extends fc.Arbitrary<infer Steps> ? Steps : never)[number];

/** A write that the user was told is saved. */
export interface Saved {
  device: Device;
  itemId: string;
  resource: Resource;
  id: string;
  fields: Record<string, unknown> | null;
}

export class History {
  readonly saved: Saved[] = [];
  /** Items that were shown as rejected, or as waiting for one, and then retried or discarded. */
  readonly givenUp = new Set<string>();
  /** Work that finished a task which its device then showed as unfinished. */
  readonly reopened: Saved[] = [];
  private readonly mishaps = new Map<Device, Mishap[]>();
  private readonly finishedHere = new Map<Device, Map<string, Saved>>();
  private amount = 1;

  private constructor(
    readonly campus: ReturnType<typeof campusOn>,
    readonly devices: Device[],
    private readonly server: EmptyStandIn,
    private readonly jpeg: Buffer
  ) {
    for (const device of devices) {
      const mishaps: Mishap[] = [];
      const finished = new Map<string, Saved>();
      this.mishaps.set(device, mishaps);
      this.finishedHere.set(device, finished);
      device.network.mishapFor = () => mishaps.shift();
      device.onSnapshot = () => {
        // Until then the app shows only the first sync's progress.
        if (!device.snapshot.isHomeReady) return;
        // A rejection rightly undoes what the device foresaw.
        if (device.rejected.length > 0) finished.clear();
        for (const [taskId, work] of finished) {
          const task = device.tables.tasks.get(taskId);
          if (task && isUnfinished(task)) this.reopened.push(work);
        }
      };
    }
  }

  /** On an institution of its own, so that one server can hold many histories. */
  static async begin(server: EmptyStandIn, jpeg: Buffer): Promise<History> {
    const institution = await server.addInstitution('Sample University');
    const sessions = [];
    for (const role of ['admin', 'manager', 'technician', 'technician'] as const) {
      const email = `${randomUUID()}@sample.test`;
      sessions.push(await server.addUser(institution, { name: role, email, role }));
    }
    // The administrator only watches, so their session never expires.
    const [manager, ...workers] = sessions;
    const [, technician, other] = workers;
    const campus = campusOn({ ...server, institution, manager, technician } as StandIn);
    const { schedule, room } = await campus.addScienceHall(['204', '205', '206']);
    await schedule({ title: 'A', due_date: plusDays(campus.today, -15) });
    await schedule({ title: 'B', assignee_id: other.user.id, repeat: 'monthly' });
    await schedule({ title: 'C', type: 'other', template_id: null });
    const ethanol = { chemical_name: 'Ethanol', amount: 1, unit: 'L', received_date: campus.today };
    await campus.put('containers', { ...ethanol, room_id: room.id });
    const devices = await Promise.all(workers.map(each => new Device(server, each).start()));
    return new History(campus, devices, server, jpeg);
  }

  async take(step: Step): Promise<void> {
    const isPlanning = (PLANNING as readonly string[]).includes(step.kind);
    const device = this.devices[isPlanning ? 0 : step.device];
    if (step.mishap) this.mishaps.get(device)!.push(step.mishap);
    try {
      await this.act(device, step);
    } catch (error) {
      if (!(error instanceof Refusal) && device.disk.hasPower) throw error;
    }
    await this.revive(device);
  }

  /** The trouble ends, and everyone syncs. */
  async heal(): Promise<void> {
    for (const device of [...this.devices, ...this.devices]) {
      this.mishaps.get(device)!.length = 0;
      device.disk.writesUntilPowerCut = Infinity;
      await this.revive(device);
      await device.sync();
      await this.revive(device);
      await device.network.deliverRepeats();
    }
    for (const device of this.devices) {
      await device.sync();
      while (device.rejected.length > 0) await this.discard(device);
    }
  }

  private async revive(device: Device): Promise<void> {
    if (!device.disk.hasPower) await device.restart();
    if (!device.wasSignedOut) return;
    device.disk.writesUntilPowerCut = Infinity;
    await device.signInAs(device.session);
  }

  private async discard(device: Device): Promise<void> {
    for (const item of stalledItems(device.snapshot.outbox)) this.givenUp.add(item.id);
    await device.engine.discard(device.rejected[0].id);
  }

  private async save(device: Device, resource: Resource, id: string, fields: Saved['fields']) {
    const changes = await device.save(resource, id, fields);
    if (changes.length > 0)
      this.saved.push({ device, itemId: device.lastId, resource, id, fields });
  }

  /** The work that was saved last finished this task. */
  private noteFinished(device: Device, taskId: string): void {
    if (device.rejected.length > 0) return;
    this.finishedHere.get(device)!.set(taskId, this.saved.at(-1)!);
  }

  private async submit(device: Device, id: string, hasPhoto: boolean): Promise<void> {
    const { task_id } = device.tables.inspections.get(id)!;
    const photo_ids = hasPhoto ? [device.takePhoto(this.jpeg)] : [];
    await device.submitRun(id, photo_ids);
    const fields = { photo_ids };
    this.saved.push({ device, itemId: device.lastId, resource: 'inspections', id, fields });
    this.noteFinished(device, task_id!);
  }

  private async act(device: Device, { kind, pick, flag }: Step): Promise<unknown> {
    const { tables, session } = device;
    const among = <Item>(items: readonly Item[], keyOf: (item: Item) => string) =>
      [...items].sort((a, b) => keyOf(a).localeCompare(keyOf(b)))[pick % items.length];
    const open = tables.tasks
      .all()
      .filter(each => isUnfinished(each) && mayWork(session.user, each));
    const task = among(open, each => each.title);
    const room = among(tables.rooms.all(), each => each.name);
    const change = (fields: Saved['fields']) => task && this.save(device, 'tasks', task.id, fields);
    const canInspect = task?.type === 'inspection' && tables.templates.get(task.template_id);
    const day = plusDays(this.campus.today, pick - 20);

    switch (kind) {
      case 'inspect':
        return canInspect && this.submit(device, await device.beginRun(task.id), flag && pick < 20);
      case 'begin':
        return canInspect && device.beginRun(task.id);
      case 'submit': {
        const drafts = tables.inspections
          .all()
          .filter(run => !run.submitted_at && run.inspector_id === session.user.id);
        const draft = among(drafts, run => run.started_at);
        return draft && this.submit(device, draft.id, false);
      }
      case 'markDone': {
        const chore = open.find(each => each.type === 'other');
        if (!chore) return;
        await this.save(device, 'tasks', chore.id, { status: 'done' });
        return this.noteFinished(device, chore.id);
      }
      case 'attempt': {
        const attempt = { task_id: task?.id, reason: 'locked' };
        return this.save(device, 'task_attempts', randomUUID(), attempt);
      }
      case 'report': {
        const issue = { title: 'Leak', severity: flag ? 'critical' : 'low', room_id: room?.id };
        return this.save(device, 'issues', randomUUID(), issue);
      }
      case 'pour': {
        const [container] = tables.containers.all();
        return (
          container && this.save(device, 'containers', container.id, { amount: ++this.amount })
        );
      }
      case 'reassign':
        return change({
          assignee_id: this.devices[pick % 3].session.user.id,
          only_this_time: flag,
        });
      case 'move':
        return change({ due_date: day, only_this_time: flag });
      case 'cover': {
        const cover = {
          ahead: 1 + (pick % 2),
          assignee_id: this.devices[pick % 3].session.user.id,
        };
        return change({ change_repeat: cover, only_this_time: flag });
      }
      case 'withdraw':
        return task?.skips[0] && change({ withdraw_skip: task.skips[0] });
      case 'cancel':
        return change({ status: 'cancelled', cancel_reason: 'Closed' });
      case 'skip':
        return change({ skip: { from: day, to: plusDays(day, 14), reason: 'Break' } });
      case 'stop':
        return flag && change({ status: 'cancelled', cancel_reason: 'Gone', stop_repeating: true });
      case 'catchUp':
        return change({ catch_up: true });
      case 'deleteRoom':
        return room && this.save(device, 'rooms', room.id, null);
      case 'offline':
        return device.setOnline(false);
      case 'mishap':
        return this.mishaps.get(device)!.push('lost-reply', 'lost-reply');
      case 'repeats':
        return device.network.deliverRepeats();
      case 'powerCut':
        return (device.disk.writesUntilPowerCut = pick % 8);
      case 'restart':
        return device.restart();
      case 'expire':
        return this.server.call(session, 'POST', '/auth/sign-out');
      case 'skew':
        return (device.clockSkewMs = (pick - 30) * 3 * 3_600_000);
      case 'sync':
        return device.sync();
      case 'retry': {
        const [item] = device.rejected;
        if (item) this.givenUp.add(item.id);
        return item && device.engine.retry(item.id);
      }
      case 'discard':
        return device.rejected.length > 0 && this.discard(device);
    }
  }
}
