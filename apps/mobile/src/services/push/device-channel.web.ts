// The browser's push channel: its own notifications, for as long as the app has a tab.
import { deviceToken } from './device-token';
import type { OpenHandler, PushChannel } from './push-channel';

const handlers = new Set<OpenHandler>();

// Safari on an iPhone has no notifications in a tab.
const isOffered = 'Notification' in globalThis;

export const deviceChannel: PushChannel = {
  async register() {
    const isGranted = isOffered && (await Notification.requestPermission()) === 'granted';
    return isGranted ? deviceToken() : null;
  },

  onOpen(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },

  async raise({ id, issueId, title, body }) {
    if (!isOffered || Notification.permission !== 'granted') return;
    const notification = new Notification(title, { body, tag: id, requireInteraction: true });
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      handlers.forEach(handler => handler({ issueId }));
    });
  },
};
