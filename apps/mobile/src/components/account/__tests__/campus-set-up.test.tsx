// The whole app as a phone runs it, from Sign in to set-up and push, over a canned server.
import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { currentTables } from '@/hooks/useRecords';
import { NoReply } from '@/services/api-client';
import { callApi } from '@/services/api.service';
import { deviceChannel } from '@/services/push/device-channel';
import { signOut } from '@/services/session.service';
import { useAuthStore } from '@/store/auth.store';

jest.mock('@/services/api.service', () => ({ callApi: jest.fn(), onUnauthorized: () => {} }));
jest.mock('@/services/connectivity.service', () => ({ watchConnectivity: () => () => {} }));
jest.mock('@/services/photo-files', () => ({ openPhotoFiles: () => ({ ids: async () => [] }) }));
jest.mock('@/services/push/device-channel', () => {
  const { LocalPushChannel } = jest.requireActual('../../../../test/local-push-channel');
  return { deviceChannel: new LocalPushChannel() };
});

// The first render compiles every route.
jest.setTimeout(240_000);

const id = last => `a0000000-0000-4000-8000-00000000000${last}`;
const at = '2027-01-04T09:00:00.000Z';
const stamp = last => ({ id: id(last), institution_id: id(0), updated_at: at });
const institution = { id: id(0), name: 'Sample University', time_zone: 'UTC', created_at: at };
const issue = {
  ...stamp(2),
  title: 'Gas leak',
  description: '',
  severity: 'critical',
  status: 'open',
  photo_ids: [],
  history: [],
  created_at: at,
};
const notification = {
  ...stamp(3),
  user_id: id(1),
  issue_id: issue.id,
  title: issue.title,
  created_at: at,
  delivered_at: null,
  seen_at: null,
};

const press = async name => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function signInAs(role, changes = []) {
  const user = {
    ...stamp(1),
    name: 'Sam Sample',
    email: 'sam@sample.test',
    role,
    active: true,
    notifications_enabled: true,
    push_token: null,
    phone: null,
    joined_at: at,
  };
  const answers = {
    '/auth/sign-in': { token: 'sample-token', user, institution },
    '/sync/working-set': {
      changes: [{ resource: 'users', record: user }, ...changes],
      next: null,
      as_of: at,
    },
    '/sync/changes': { changes: [], cursor: at, has_more: false, user },
  };
  callApi.mockImplementation(async ({ url }) => answers[url] ?? Promise.reject(new NoReply()));
  renderRouter(path.resolve(__dirname, '../../../app'));
  await type('Server address', ' Safety.Sample.test/app ');
  await type('E-mail', user.email);
  await type('Password', 'sample-password');
  await press('Sign in');
  await screen.findByRole('tab', { name: 'More' }, { timeout: 20_000 });
}

afterEach(async () => {
  await act(signOut);
  await AsyncStorage.clear();
  Object.assign(deviceChannel, { raised: [], timesAsked: 0 });
});

test('a technician names the server, signs in and is asked for no permission', async () => {
  await signInAs('technician');
  expect(useAuthStore.getState().serverUrl).toBe('https://safety.sample.test');
  fireEvent.press(screen.getByRole('tab', { name: 'More' }));
  await press(/Profile/);
  expect(await screen.findByText('sam@sample.test')).toBeOnTheScreen();
  expect(deviceChannel.timesAsked).toBe(0);
});

test('a manager adds a building, its rooms and a template', async () => {
  await signInAs('manager');
  act(() => router.push('/locations'));
  await press('Add building');
  await type('Name', 'Science Hall');
  await type('Code', 'SCI');
  await press('Save');
  await press('Add rooms');
  await type('Rooms', '204\n205');
  await press('Save 2 rooms');
  expect(await screen.findByText('Room 204')).toBeOnTheScreen();

  act(() => router.push('/template-form'));
  await type('Name', 'Eyewash');
  await type('Item 1', 'Runs clear\nPath is clear');
  await press('Move up from place 2');
  await press('Save');
  await waitFor(() =>
    expect(currentTables().templates.all()).toMatchObject([
      { items: [{ text: 'Path is clear' }, { text: 'Runs clear' }] },
    ])
  );
});

test('a critical issue is raised once, and its open event leads to the issue', async () => {
  await signInAs('admin', [
    { resource: 'issues', record: issue },
    { resource: 'notifications', record: notification },
  ]);
  await waitFor(() =>
    expect(currentTables().notifications.get(notification.id).delivered_at).not.toBeNull()
  );
  await waitFor(() =>
    expect(currentTables().users.get(id(1)).push_token).toBe(deviceChannel.token)
  );
  act(() => router.push('/overview'));
  expect(await screen.findByRole('button', { name: 'Critical: 1' })).toBeOnTheScreen();
  expect(deviceChannel.raised).toMatchObject([{ issueId: issue.id }]);

  act(() => deviceChannel.fireOpen(issue.id));
  await waitFor(() => expect(screen).toHavePathname(`/issues/${issue.id}`));
});
