import { once } from 'node:events';
import { WebSocket } from 'ws';

/** Opens /ws as this client. `next` gives the first frame of a type not yet taken; `closed` gives the close code. */
export async function openSocket(server, client, options = {}) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`, ['bearer', client.token], options);
  const frames = [];
  socket.on('message', (text) => frames.push(JSON.parse(String(text))));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  const connection = {
    socket,
    frames,
    closed,
    send: (type, data?) => socket.send(JSON.stringify({ type, data })),
    async next(type, matches = (_data) => true) {
      const signal = AbortSignal.timeout(15_000);
      for (;;) {
        const index = frames.findIndex((frame) => frame.type === type && matches(frame.data));
        if (index >= 0) return frames.splice(index, 1)[0].data;
        await once(socket, 'message', { signal });
      }
    },
    /** Waits until all that the server has sent so far is in `frames`. */
    async settle() {
      connection.send('ping');
      await connection.next('pong');
    },
  };
  return connection;
}
