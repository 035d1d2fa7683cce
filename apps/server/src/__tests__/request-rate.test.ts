import { readSettings } from '../settings';
import { newId, openCampus } from './support/campus';

test('a user past the limit on requests waits for the next minute, and nobody else does', async () => {
  const { call, clock, issue, list, manager, status, technician } = await openCampus({
    requestsPerMinute: 5,
  });
  clock.time = '2027-01-04T15:01:20.000Z';
  for (let sent = 0; sent < 5; sent++) expect(await status(technician, 'GET', '/tasks')).toBe(200);

  const report = [technician, 'PUT', `/issues/${newId()}`, issue()] as const;
  const refused = await call(...report);
  expect(refused.statusCode).toBe(429);
  expect(refused.headers['retry-after']).toBe('40');
  expect(refused.json().message).toBe('Too many requests. Try again in 1 minute.');
  expect(await status(technician, 'GET', '/tasks')).toBe(429);
  expect(await list(manager, 'issues')).toEqual([]);

  clock.time = '2027-01-04T15:02:00.000Z';
  expect(await status(...report)).toBe(200);
});

test('the limit on requests is a setting', () => {
  expect(readSettings({ REQUESTS_PER_MINUTE: '600' }).requestsPerMinute).toBe(600);
  expect(() => readSettings({ REQUESTS_PER_MINUTE: '0' })).toThrow(/^REQUESTS_PER_MINUTE must be/);
});
