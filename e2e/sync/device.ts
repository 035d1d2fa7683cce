// A phone without its screens: the app's real sync code over a disk, a clock and a network that a
// test controls.
import { randomUUID } from 'node:crypto';
import type { Change, Resource, Session } from '@campus-safety/domain';
import { startSession } from '@campus-safety/server';
import { createApiClient } from '../../apps/mobile/src/services/api-client';
import { SyncEngine } from '../../apps/mobile/src/services/sync/engine';
import { checkFormat } from '../../apps/mobile/src/services/sync/format';
import { EMPTY_SNAPSHOT } from '../../apps/mobile/src/services/sync/snapshot';
import { createSyncApi } from '../../apps/mobile/src/services/sync/sync-api';
import type { EmptyStandIn } from '../support/stand-in';
import { Disk } from './disk';
import { Network } from './network';

export class Device {
  readonly disk = new Disk();
  readonly photos = new Map<string, Map<string, Buffer>>();
  readonly network: Network;
  engine!: SyncEngine;
  snapshot = EMPTY_SNAPSHOT;
  onSnapshot = () => {};
  clockSkewMs = 0;
  lastId = '';
  wasSignedOut = false;
  private isOnline = true;
  private running = new AbortController();

  constructor(
    private readonly server: EmptyStandIn,
    public session: Session
  ) {
    this.network = new Network(server);
  }

  get tables() {
    return this.snapshot.tables;
  }

  get rejected() {
    return this.snapshot.outbox.filter(item => item.rejection);
  }

  now(): string {
    return new Date(this.server.now().getTime() + this.clockSkewMs).toISOString();
  }

  /** Opens the app as far as Home, with no syncing yet. */
  async open(): Promise<this> {
    this.running = new AbortController();
    const { user, institution, token } = this.session;
    const storage = this.disk.powerOn();
    const photos = this.ownPhotos();
    const call = createApiClient({
      baseUrl: () => '',
      token: () => token,
      onUnauthorized: () => (this.wasSignedOut ||= token === this.session.token),
      adapter: this.network.adapter,
    });
    await checkFormat(storage);
    const ports = {
      user,
      institution,
      storage,
      api: createSyncApi(call, this.running.signal),
      photos: {
        ids: async () => [...photos.keys()],
        part: async id => (photos.has(id) ? new Blob([photos.get(id)]) : null),
        remove: async id => void photos.delete(id),
      },
      now: () => this.now(),
      newId: () => (this.lastId = randomUUID()),
    };
    this.engine = new SyncEngine(ports, snapshot => {
      this.snapshot = snapshot;
      this.session = { ...this.session, user: snapshot.user! };
      if (this.disk.hasPower) this.onSnapshot();
    });
    await this.engine.open();
    this.engine.setOnline(this.isOnline);
    return this;
  }

  async start(): Promise<this> {
    await this.open();
    await this.engine.start();
    return this;
  }

  /** Ends the app at once: whatever it was about to write is lost. */
  async kill(): Promise<void> {
    this.disk.cutPower();
    this.running.abort();
    await this.engine.close({ isSignOut: false });
  }

  async restart(): Promise<void> {
    await this.kill();
    await this.start();
  }

  async signInAs({ user }: Session): Promise<void> {
    this.running.abort();
    await this.engine.close({ isSignOut: true });
    const { database, now } = this.server;
    this.session = await database.write(user.institution_id, ({ sql }) =>
      startSession(sql, user.id, now())
    );
    this.wasSignedOut = false;
    await this.start();
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.network.isDown = !isOnline;
    this.engine.setOnline(isOnline);
  }

  /** Sends and pulls until nothing is left to do. */
  async sync(): Promise<void> {
    this.setOnline(true);
    await this.engine.syncNow();
    await this.engine.syncNow();
  }

  save(resource: Resource, id: string, fields: object | null): Promise<Change[]> {
    return this.engine.save([{ resource, id, fields }]);
  }

  takePhoto(jpeg: Buffer): string {
    const id = randomUUID();
    this.ownPhotos().set(id, jpeg);
    return id;
  }

  /** Begins a run as the app does, with its own copy of the place and the template. */
  async beginRun(taskId: string): Promise<string> {
    const task = this.tables.tasks.get(taskId)!;
    const { name, items } = this.tables.templates.get(task.template_id)!;
    const { series_id, due_date, template_id, building_id, room_id } = task;
    const id = randomUUID();
    await this.save('inspections', id, {
      ...{ task_id: taskId, series_id, due_date, template_id, building_id, room_id },
      ...{ template_name: name, items, started_at: this.now() },
    });
    return id;
  }

  submitRun(id: string, photo_ids: string[] = []): Promise<Change[]> {
    const results = this.tables.inspections.get(id)!.items.map((item, index) => ({
      item_id: item.id,
      answer: 'pass',
      photo_ids: index === 0 ? photo_ids : [],
    }));
    return this.save('inspections', id, { results, submitted_at: this.now() });
  }

  async inspect(taskId: string, photoIds: string[] = []): Promise<string> {
    const id = await this.beginRun(taskId);
    await this.submitRun(id, photoIds);
    return id;
  }

  private ownPhotos(): Map<string, Buffer> {
    const { id } = this.session.user;
    if (!this.photos.has(id)) this.photos.set(id, new Map());
    return this.photos.get(id)!;
  }
}
