// The live channel: the server says when something has changed, and the device pulls it.
import type { LiveMessage } from '@campus-safety/domain';

const RECONNECT_MS = [1_000, 2_000, 5_000, 15_000, 30_000];

interface Listener {
  onChange(): void;
  onStatus(isLive: boolean): void;
}

/** Returns the function that closes it. */
export function openLiveChannel(serverUrl: string, token: string, listener: Listener): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let failures = 0;

  function connect(): void {
    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/live`);
    // The token travels in a message, as addresses end up in proxies' logs.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      failures = 0;
      listener.onStatus(true);
      if ((JSON.parse(data as string) as LiveMessage).resources.length > 0) listener.onChange();
    };
    socket.onclose = () => {
      listener.onStatus(false);
      timer = setTimeout(connect, RECONNECT_MS[Math.min(failures++, RECONNECT_MS.length - 1)]);
    };
  }

  connect();
  return () => {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
