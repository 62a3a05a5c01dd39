import { expect, onTestFinished, test, vi } from 'vitest';
import { signIn } from '../support/firm';
import { startTestServer } from '../support/server';
import { openSocket } from '../support/socket';

test('a socket whose session ended unannounced is closed at the next heartbeat, and no other', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const server = await startTestServer();
  onTestFinished(() => (vi.useRealTimers(), server.stop()));
  const [leaver, stayer] = [await signIn(server), await signIn(server)];
  const [staying, leaving] = [await openSocket(server, stayer), await openSocket(server, leaver)];

  await server.ctx.write(({ db, now }) =>
    db.updateTable('sessions').set({ endedAt: now }).where('userId', '=', leaver.id).execute(),
  );
  vi.advanceTimersByTime(30_000);

  expect(await leaving.closed).toBe(4401);
  await staying.settle();
  expect(staying.socket.readyState).toBe(staying.socket.OPEN);
});
