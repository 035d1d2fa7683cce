// A server on a data folder or PostgreSQL database, and everything that its administrator can read.
import { RESOURCES } from '@campus-safety/domain';
import { buildApp, type DatabaseLocation, openDatabase } from '../..';
import { DEMO_PASSWORD, DEMO_SIGN_INS } from '../../demo/setting';

export async function openServer(location: DatabaseLocation, now = () => new Date()) {
  const database = await openDatabase(location);
  const app = await buildApp({ database, now });
  const callWith = token => (method, url, body?) =>
    app.inject({ method, url, body, headers: { authorization: `Bearer ${token}` } });

  async function signIn() {
    const body = { email: DEMO_SIGN_INS.admin.email, password: DEMO_PASSWORD };
    return (await app.inject({ method: 'POST', url: '/auth/sign-in', body })).json().token;
  }

  async function contents() {
    const call = callWith(await signIn());
    const records = {};
    for (const resource of RESOURCES) {
      records[resource] = (await call('GET', `/${resource}?limit=5000`)).json().items;
    }
    const photos = {};
    for (const { id } of await database.sql.selectFrom('photos').select('id').execute()) {
      const { statusCode, rawPayload } = await call('GET', `/photos/${id}`);
      expect(statusCode).toBe(200);
      photos[id] = rawPayload.toString('base64');
    }
    return { records, photos };
  }

  const close = () => app.close().then(database.close);
  return { database, callWith, signIn, contents, close };
}
