import { screen } from '@testing-library/react-native';
import { assignedJob, attemptFields } from '../support/firm';
import { phone } from './support/phone';
import { withServer } from './support/server';

const world = withServer();

test('an attempt saved offline shows in the Outbox after a kill, and is sent on reconnecting', async () => {
  const job = await assignedJob(world.firm);
  await phone.signIn(world.server, world.firm.server);
  phone.goOffline();
  const input = attemptFields();
  await phone.load('@/services/queue').outbox.add({ kind: 'attempt', jobId: job.id, input, sealed: true });

  await phone.relaunch();
  const { OutboxScreen } = phone.load('@/components/outbox/OutboxScreen');
  phone.render(<OutboxScreen />);
  await screen.findByText('Safe on this device');
  expect(screen.getByText('Attempt: Nobody home')).toBeOnTheScreen();

  phone.goOnline();
  await screen.findByText('Everything is sent');
  const { attempts } = await world.firm.dispatcher.get(`/jobs/${job.id}`);
  expect(attempts).toMatchObject([{ id: input.id, byUserId: world.firm.server.id, flags: [] }]);
});

test('the whole app opens on the Outbox, also after a relaunch', async () => {
  await phone.signIn(world.server, world.firm.server);
  for (const _launch of [1, 2]) {
    const app = phone.renderApp('/outbox');
    await screen.findByText('Nothing to send');
    expect(app.pathname()).toBe('/outbox');
    await phone.relaunch();
  }
});
