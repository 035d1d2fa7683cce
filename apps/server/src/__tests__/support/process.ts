// The server as real processes, on a database that outlives them.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTestDatabase } from '../../../../../e2e/support/test-database';
import { closedAfterTest, eventually, PASSWORD, tokenOf } from './campus';

const CLI = path.resolve(__dirname, '../../cli.ts');

export const ADMIN_EMAIL = 'admin@sample.test';

export async function request(url, as, method, route, body?) {
  const isJson = body && !(body instanceof FormData);
  const response = await fetch(url + route, {
    method,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(as && { authorization: `Bearer ${as.token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
  });
  const isPhoto = response.headers.get('content-type') === 'image/jpeg';
  return {
    status: response.status,
    body: await (isPhoto ? response.arrayBuffer() : response.json()),
  };
}

export async function newInstallation() {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'campus-data-'));
  const { databaseUrl, drop } = await createTestDatabase();
  const started = [];

  function run(args, settings = {}) {
    const env = {
      PATH: process.env.PATH,
      PORT: '0',
      DATA_DIR: dataDir,
      DATABASE_URL: databaseUrl,
      ...settings,
    };
    const child = spawn(process.execPath, ['--import', 'tsx', CLI, ...args], { env });
    const output = { stdout: '', stderr: '' };
    for (const name of ['stdout', 'stderr'])
      child[name].on('data', chunk => (output[name] += chunk));
    const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
    const kill = signal => {
      child.kill(signal);
      return ended;
    };
    started.push(kill);
    return { output, ended, kill };
  }

  async function serve() {
    const server = run(['serve']);
    const printed = pattern =>
      eventually(() => {
        expect(server.output.stdout + server.output.stderr).toMatch(pattern);
        return pattern.exec(server.output.stdout)[1];
      });
    const url = await printed(/running at (\S+)\n/);
    async function setUp() {
      const token = tokenOf(await printed(/(\S+token=\S+)\n/));
      const form = {
        token,
        institution_name: 'Sample U',
        time_zone: 'UTC',
        name: 'Ada',
        email: ADMIN_EMAIL,
        password: PASSWORD,
      };
      return (await request(url, null, 'POST', '/auth/set-up', form)).body;
    }
    return { ...server, url, setUp };
  }

  async function close() {
    await Promise.all(started.map(kill => kill('SIGKILL')));
    rmSync(dataDir, { recursive: true });
    await drop();
  }

  return closedAfterTest({ run, serve, close });
}
