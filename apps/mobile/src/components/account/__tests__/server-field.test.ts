// The server's address as people type it.
import { serverAddress } from '../server-field';

test.each([
  'safety.sample.test',
  ' Safety.Sample.TEST/ ',
  'HTTPS://safety.sample.test',
  'https:/safety.sample.test',
  'https//safety.sample.test',
  'https://safety.sample.test/app/set-password?token=abc',
])('%j is the same server, over https', typed => {
  expect(serverAddress.parse(typed)).toBe('https://safety.sample.test');
});

test('a port is kept, and http only when it is asked for', () => {
  expect(serverAddress.parse('sample.test:8443')).toBe('https://sample.test:8443');
  expect(serverAddress.parse('http://sample.test:8080/')).toBe('http://sample.test:8080');
});

test.each(['', 'my server', 'tess@sample.test', 'ftp://sample.test', 'https://'])(
  '%j is refused',
  typed => {
    expect(serverAddress.safeParse(typed).error.issues[0].message).toMatch(/server’s address/);
  }
);
