// A device on the live channel, which keeps what it hears.
import { once } from 'node:events';
import WebSocket from 'ws';

export async function connectLive(url, greeting) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  const heard = [];
  socket.on('message', message => heard.push(JSON.parse(message.toString()).resources));
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(typeof greeting === 'string' ? greeting : JSON.stringify({ token: greeting.token }));
  await Promise.race([once(socket, 'message'), closed]);
  return { heard, closed };
}
