// The phone's push channel, against a mock of expo-notifications.
import * as Notifications from 'expo-notifications';
import { deviceChannel } from '../device-channel';

const tapOn = issueId => ({ notification: { request: { content: { data: { issueId } } } } });

test('the token holds from one registration to the next, and a denial gives null', async () => {
  const token = await deviceChannel.register();
  expect(token).toEqual(expect.any(String));
  expect(await deviceChannel.register()).toBe(token);
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await deviceChannel.register()).toBeNull();
});

test('a tap on a raised notification names its issue, as does the tap that started the app', async () => {
  const opened = [];
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn('earlier'));
  deviceChannel.onOpen(({ issueId }) => opened.push(issueId));
  await deviceChannel.raise({ id: 'message', issueId: 'leak', title: 'Gas leak', body: '' });

  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener({ notification: { request } });
  expect(opened).toEqual(['earlier', 'leak']);
});
