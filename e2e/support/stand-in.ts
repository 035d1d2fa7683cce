// The stand-in for tests: the real server on an in-memory database, with one fixed user per role.
import { type Institution, type Role, ROLES, type Session } from '@campus-safety/domain';
import {
  type AppOptions,
  buildApp,
  createInstitution,
  createSetUpLink,
  createUser,
  type Database,
  hashPassword,
  openDatabase,
  startSession,
  WEB_BUILD,
} from '@campus-safety/server';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';
import { type FaultRule, FaultSwitch } from './faults';
import { createTestDatabase } from './test-database';

export const PASSWORD = 'sample-password';

export const FIXED_USERS = {
  admin: {
    id: 'a0000000-0000-4000-8000-000000000001',
    name: 'Ada Sample',
    email: 'admin@sample.test',
    role: 'admin',
  },
  manager: {
    id: 'a0000000-0000-4000-8000-000000000002',
    name: 'Max Sample',
    email: 'manager@sample.test',
    role: 'manager',
  },
  technician: {
    id: 'a0000000-0000-4000-8000-000000000003',
    name: 'Tess Sample',
    email: 'technician@sample.test',
    role: 'technician',
  },
} as const;

export interface StandInOptions extends Omit<AppOptions, 'database'> {
  /** Listens on a free port of 127.0.0.1, and serves the web build. */
  listen?: boolean;
  /** The campus's zone: UTC unless given. */
  timeZone?: string;
}

export interface EmptyStandIn {
  app: FastifyInstance;
  database: Database;
  /** The server's address, where it listens. */
  url: string;
  now(): Date;
  /** Calls the API without a socket. Faults apply, and a dropped connection rejects. */
  call(
    as: Pick<Session, 'token'> | null,
    method: InjectOptions['method'],
    url: string,
    body?: InjectOptions['body'],
    headers?: InjectOptions['headers']
  ): Promise<LightMyRequestResponse>;
  /** Holds until it is set again; `undefined` restores normal service. */
  setFault(rule: FaultRule, options?: { slowMs: number }): void;
  setUpLink(): Promise<string>;
  addInstitution(name: string, timeZone?: string): Promise<Institution>;
  /** Adds a user whose password is `PASSWORD`, and signs them in. */
  addUser(
    institution: Institution,
    user: { id?: string; name: string; email: string; role: Role }
  ): Promise<Session>;
  close(): Promise<void>;
}

/** Each role holds a signed-in session of its fixed user. */
export interface StandIn extends EmptyStandIn, Record<Role, Session> {
  institution: Institution;
}

let sharedPasswordHash: Promise<string> | undefined;

/** With no institution yet. It runs on PostgreSQL when TEST_DATABASE_URL is set. */
export async function startEmptyStandIn({
  listen,
  timeZone = 'UTC',
  ...options
}: StandInOptions = {}): Promise<EmptyStandIn> {
  const { now = () => new Date() } = options;
  const faults = new FaultSwitch();
  const testDatabase = await createTestDatabase();
  const database = await openDatabase(testDatabase);
  const app = await buildApp({
    webRoot: listen ? WEB_BUILD : undefined,
    ...options,
    database,
    extend: instance => {
      faults.install(instance);
      return options.extend?.(instance);
    },
  });
  const url = listen ? await app.listen({ host: '127.0.0.1', port: 0 }) : 'http://localhost';

  return {
    app,
    database,
    url,
    now,
    call: (as, method, path, body, headers) =>
      app.inject({
        method,
        url: path,
        body,
        headers: { ...(as && { authorization: `Bearer ${as.token}` }), ...headers },
      }),
    setFault: (rule, { slowMs } = faults) => void Object.assign(faults, { rule, slowMs }),
    setUpLink: () => createSetUpLink(database.sql, { publicUrl: url, now: now() }),
    addInstitution: (name, time_zone = timeZone) =>
      createInstitution(database.sql, { name, time_zone }, now()),
    addUser: async (institution, user) => {
      const passwordHash = await (sharedPasswordHash ??= hashPassword(PASSWORD));
      return database.write(institution.id, async journal => {
        const { id } = await createUser(journal, { ...user, passwordHash }, now());
        return startSession(journal.sql, id, now());
      });
    },
    close: async () => {
      const closed = app.close();
      // A browser's idle connections would otherwise hold the server open.
      const sweeper = setInterval(() => app.server.closeAllConnections(), 20);
      await closed.finally(() => clearInterval(sweeper));
      await database.close();
      await testDatabase.drop();
    },
  };
}

export async function startStandIn(options: StandInOptions = {}): Promise<StandIn> {
  const standIn = await startEmptyStandIn(options);
  const institution = await standIn.addInstitution('Sample University');
  const sessions = {} as Record<Role, Session>;
  for (const role of ROLES) sessions[role] = await standIn.addUser(institution, FIXED_USERS[role]);
  return { ...standIn, ...sessions, institution };
}
