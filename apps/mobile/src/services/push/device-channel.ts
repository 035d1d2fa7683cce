// The phone's push channel: local notifications, with no vendor's service behind them.
import * as Notifications from 'expo-notifications';
import { deviceToken } from './device-token';
import type { PushChannel } from './push-channel';

const ANDROID_CHANNEL = 'critical-issues';

// Without this, a phone shows nothing while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const deviceChannel: PushChannel = {
  async register() {
    // Android asks for permission only once the app has a channel.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
      name: 'Critical issues',
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? deviceToken() : null;
  },

  onOpen(handler) {
    function open(response: Notifications.NotificationResponse | null): void {
      const issueId = response?.notification.request.content.data?.issueId;
      if (typeof issueId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      handler({ issueId });
    }
    // A tap that started the app came before anything listened.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  async raise({ id, issueId, title, body }) {
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { issueId } },
      trigger: { channelId: ANDROID_CHANNEL },
    });
  },
};
