// A campus with one room, and phones to work it with. Each test gets its own.
import type { Session } from '@campus-safety/domain';
import { campusOn } from '../support/campus';
import { startStandIn, type StandInOptions } from '../support/stand-in';
import { Device } from './device';
import { holdTimers, smallJpeg } from './set-up';

const cleanUps: (() => Promise<unknown>)[] = [];

afterEach(async () => {
  jest.useRealTimers();
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

export async function startField(options?: StandInOptions) {
  const server = await startStandIn(options);
  cleanUps.push(() => server.close());
  holdTimers();
  const campus = campusOn(server);
  const hall = await campus.addScienceHall(['204', '205']);

  /** Signed in with a session of its own, and synced. */
  async function phoneOf(session: Session = server.technician): Promise<Device> {
    const device = await new Device(server, session).open();
    cleanUps.push(() => device.kill());
    await device.signInAs(session);
    return device;
  }
  const issue = (fields = {}) => ({
    title: 'Leak',
    severity: 'low',
    room_id: hall.room.id,
    ...fields,
  });
  return { server, campus, ...hall, phoneOf, issue, jpeg: await smallJpeg() };
}

export const callsTo = (device: Device, path: string): string[] =>
  device.network.requests.filter(request => request.startsWith(path));
