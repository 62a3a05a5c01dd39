/** The app's one socket, on the real clock and network. */
import { clock } from './clock';
import { link } from '@/services/link';
import { api } from './api';
import { transport } from './auth/transport';
import { checkConnection, networkStore } from './network';
import { SocketMachine } from './socketMachine';

export const socket = new SocketMachine({
  // A refused handshake does not say why. An ordinary call does, and so refreshes the token or ends the session.
  token: () =>
    api.authorized(async (accessToken) => {
      await transport({ method: 'GET', url: api.url('/me'), accessToken });
      return accessToken;
    }),
  dial(token, events) {
    const line = new WebSocket(api.url('/ws').replace(/^http/, 'ws'), ['bearer', token]);
    line.onopen = () => events.opened();
    line.onmessage = ({ data }) => events.received(data);
    line.onclose = () => events.closed();
    return line;
  },
  ...clock,
});

export function onFrame<Data>(type: string, listener: (data: Data) => void): () => void {
  return socket.listen({ onFrame: (frame) => frame.type === type && listener(frame.data as Data) });
}

/** Whatever was sent before this moment has been missed. */
export function onOpen(listener: () => void): () => void {
  return socket.listen({ onState: (state) => state === 'open' && listener() });
}

/** Tries at once if the socket is down, and says whether it is open. */
export function connectNow(): Promise<boolean> {
  if (socket.state === 'waiting') socket.check();
  if (socket.state !== 'connecting') return Promise.resolve(socket.state === 'open');
  return new Promise((resolve) => {
    const stop = socket.listen({
      onState(state) {
        stop();
        resolve(state === 'open');
      },
    });
  });
}

/** Keeps the socket open until the returned function is called. */
export function stayConnected(): () => void {
  const stops = [
    link.onChange((connected) => {
      socket.drop();
      if (connected) socket.check();
    }),
    link.onVisibility((inFront) => inFront && socket.check()),
    networkStore.subscribe(({ online }, before) => online && !before.online && socket.check()),
    socket.listen({ onState: (state) => state === 'waiting' && void checkConnection() }),
    () => socket.stop(),
  ];
  socket.start();
  return () => stops.forEach((stop) => stop());
}
