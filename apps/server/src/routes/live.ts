// The live channel: tells each device which resources changed, and leaves the pulling to it.
import { setTimeout as pause } from 'node:timers/promises';
import type { LiveMessage } from '@campus-safety/domain';
import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyBaseLogger } from 'fastify';
import * as z from 'zod';
import { authenticate } from '../accounts/sessions';
import type { Context } from '../context';
import { resourcesChangedSince } from '../records/pull';
import type { Api } from './api';

const SIGNED_OUT = 4401;
const NO_GREETING = 4408;
const SERVER_ERROR = 1011;
const GREETING_MS = 10_000;
const HEARTBEAT_MS = 25_000;
/** A burst of writes becomes one message. */
const GATHER_MS = 50;

const greeting = z.object({ token: z.string() });

function tokenIn(message: string): string {
  try {
    return greeting.parse(JSON.parse(message)).token;
  } catch {
    return '';
  }
}

function follow(
  socket: WebSocket,
  token: string,
  { database, now }: Context,
  log: FastifyBaseLogger
): void {
  let institutionId: string | undefined;
  let cursor: string | undefined;
  let checking = false;
  let stale = false;
  let answered = true;

  async function tell(): Promise<void> {
    const caller = await authenticate(database.sql, token, now());
    if (!caller) return socket.close(SIGNED_OUT, 'Signed out');
    const message: LiveMessage = {
      resources: cursor ? await resourcesChangedSince(database.sql, caller, cursor) : [],
    };
    if (!cursor || message.resources.length > 0) socket.send(JSON.stringify(message));
    institutionId = caller.institution.id;
    cursor = caller.lastStamp;
  }

  async function check(): Promise<void> {
    stale = true;
    if (checking) return;
    checking = true;
    try {
      while (stale && socket.readyState === socket.OPEN) {
        stale = false;
        await tell();
        await pause(GATHER_MS);
      }
    } catch (err) {
      log.error({ err }, 'The live channel failed');
      socket.close(SERVER_ERROR);
    }
    checking = false;
  }

  const onChange = (changedId: string): void => {
    if (changedId === (institutionId ?? changedId)) void check();
  };
  // Also catches what no announcement brought: an expired token, or the command line's writes.
  const heartbeat = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
    void check();
  }, HEARTBEAT_MS);

  database.events.on('changed', onChange);
  socket.on('pong', () => (answered = true));
  socket.on('close', () => {
    clearInterval(heartbeat);
    database.events.off('changed', onChange);
  });
  void check();
}

export async function addLiveChannel(api: Api, context: Context): Promise<void> {
  await api.register(websocket, {
    options: { maxPayload: 1024 },
    // A device that has lost its signal would never answer a polite close, and delay the stop.
    preClose: async () => api.websocketServer.clients.forEach(client => client.terminate()),
  });
  api.get('/live', { websocket: true }, (socket, { log }) => {
    const deadline = setTimeout(() => socket.close(NO_GREETING, 'Send {token} first'), GREETING_MS);
    socket.on('close', () => clearTimeout(deadline));
    socket.once('message', message => {
      clearTimeout(deadline);
      follow(socket, tokenIn(message.toString()), context, log);
    });
  });
}
