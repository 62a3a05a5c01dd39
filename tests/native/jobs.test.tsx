import { act as inApp, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { addMember, assign, assignedJob, attemptFields } from '../support/firm';
import { jobAt, STAGES } from '../support/jobStages';
import { phone, until } from './support/phone';
import { withServer } from './support/server';
import { ACTION_LOOK } from '@/components/jobs/actionLook';

const world = withServer();

const press = async (label) => fireEvent.press(await screen.findByLabelText(label));
const tap = async (text) => fireEvent.press(await screen.findByText(text));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const showsChip = (text) => until(() => within(screen.getByTestId('job-status')).getByText(text));
const read = ({ id }) => world.firm.dispatcher.get(`/jobs/${id}`);

async function openAs(person, url = '/') {
  await phone.signIn(world.server, person);
  return phone.renderApp(url);
}

test('a dispatcher’s half-typed job outlives a kill, and is created and assigned', async () => {
  await openAs(world.firm.dispatcher, '/jobs/new');
  await type('Case number', ' 24-001 ');
  await press('Save job');
  await screen.findByText('Court is required.');
  await until(() => [...phone.storage.values()].some((text) => text.includes('24-001')));

  await phone.relaunch();
  phone.renderApp('/jobs/new');
  for (const label of ['Court', 'Plaintiff', 'Defendant', 'Recipient name']) await type(label, `The ${label}`);
  await type('Service address', '56 federal st\nsalem ma');
  await press('Due date: Choose a date');
  fireEvent(screen.UNSAFE_getByType('DatePicker'), 'change', { type: 'set' }, new Date(2099, 2, 8, 23, 30));
  await tap('Rush');
  await press('Save job');
  await press('Assign');
  await tap('Sam Okafor');
  await showsChip('Assigned');

  const { items } = await world.firm.server.get('/jobs?q=24-001');
  expect(items).toMatchObject([
    { caseNumber: '24-001', priority: 'rush', pinPrecision: 'city', dueDate: '2099-03-08' },
  ]);
});

test('Job detail draws a button for just what the server allows, in each state', async () => {
  const stages = Object.keys(STAGES).filter((stage) => STAGES[stage].server);
  const jobs = await Promise.all(
    stages.map((stage) => jobAt(world.firm, stage, world.firm.server, { instructions: `It is ${stage}.` })),
  );
  await openAs(world.firm.server, `/jobs/${jobs[0].id}`);
  await showsChip('Assigned');
  for (const [at, stage] of stages.entries()) {
    const job = jobs[at];
    inApp(() => router.replace(`/jobs/${job.id}`));
    await screen.findByText(job.instructions);
    const drawn = Object.keys(ACTION_LOOK).filter((action) => screen.queryByText(ACTION_LOOK[action].label));
    const guarded = screen.queryByText(/^Needs 3 attempts/);
    if (guarded) expect(guarded).toBeDisabled();
    expect([stage, drawn.sort()]).toEqual([
      stage,
      [...STAGES[stage].server, ...(guarded ? ['markNonServed'] : [])].sort(),
    ]);
  }
});

test('after a cold start with no signal, any of 52 unopened jobs can be found, read and attempted', async () => {
  const { dispatcher, otherServer } = world.firm;
  const busy = await addMember(world.server, dispatcher, 'server', 'Bea Busy');
  const firm = { dispatcher, server: busy };
  const [taken] = await Promise.all(Array.from({ length: 52 }, () => assignedJob(firm)));
  const last = await assignedJob(firm, {
    recipientName: 'Zoë Last',
    dueDate: '2099-12-31',
    instructions: 'Gate code 4471',
  });
  const saved = () => [...phone.storage.keys()].filter((key) => key.includes('"detail"'));
  await openAs(busy);
  await until(() => saved().length === 53);
  await assign(dispatcher, taken, otherServer);
  await until(() => saved().length === 52 && !saved().join().includes(taken.id));

  phone.goOffline();
  await phone.relaunch();
  phone.renderApp();
  await screen.findByText(/^Last synced/);
  await type('Search jobs', 'zoe');
  await tap('Zoë Last');
  await screen.findByText('Gate code 4471');
  await tap('Log attempt');
  await press('Bad address');
  await press('Save attempt');
  await showsChip('1 to send');

  // Asked while the attempt is still queued: it is sent first, and is no conflict.
  await tap('Mark non-served');
  phone.goOnline();
  await press('Mark non-served');
  await showsChip('Non-served');
  expect((await read(last)).attempts).toMatchObject([
    { outcome: 'badAddress', byUserId: busy.id, lat: phone.gps.lat, flags: [] },
  ]);
});

test('a draft never doubles a saved attempt, and one left from another visit gets a new id', async () => {
  const job = await assignedJob(world.firm);
  const sent = await world.firm.server.post(`/jobs/${job.id}/attempts`, attemptFields());
  await openAs(world.firm.server, `/jobs/${job.id}`);
  async function openWithDraft(id, touchedAt) {
    await showsChip('In progress');
    const values = { outcome: 'other', notes: 'Left over' };
    await phone.load('@/services/drafts').drafts.write(`attempt/${job.id}`, { id, values, touchedAt });
    await press('Log attempt');
    return screen.findByLabelText('Notes');
  }

  expect(await openWithDraft(sent.id, Date.now())).toHaveDisplayValue('');
  await press('Back');

  const { id: oldId } = attemptFields();
  await openWithDraft(oldId, Date.now());
  await press('Start over');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Other')).not.toBeChecked();
  await press('Back');

  const elsewhere = attemptFields();
  await openWithDraft(elsewhere.id, Date.now());
  await world.firm.server.post(`/jobs/${job.id}/attempts`, elsewhere);
  await screen.findByText('Attempt 2', { includeHiddenElements: true });
  await press('Save attempt');
  await screen.findByText(/saved once already/);
  await press('Back');

  await openWithDraft(oldId, Date.now() - 86_400_000);
  const save = screen.getByLabelText('Save attempt');
  fireEvent.press(save);
  fireEvent.press(save);
  await screen.findByText('Attempt 3');
  expect((await read(job)).attempts).toMatchObject([
    sent,
    elsewhere,
    { id: expect.not.stringMatching(oldId), notes: 'Left over' },
  ]);
});

test('a decline chosen before someone else’s edit is refused once, and keeps its reason', async () => {
  const job = await assignedJob(world.firm);
  const app = await openAs(world.firm.server, `/jobs/${job.id}`);
  await tap('Decline');
  await type('Reason (optional)', 'Too far');
  await world.firm.dispatcher.patch(`/jobs/${job.id}`, { version: job.version, address: '9 Elm St, Salem, MA' });
  const confirm = () => fireEvent(screen.getByLabelText('Reason (optional)'), 'submitEditing');
  confirm();
  await screen.findByText('Job changed by someone else');
  confirm();
  await until(() => app.pathname() === '/');
  expect((await read(job)).history.at(-1).event).toMatchObject({ to: 'Unassigned', reason: 'Too far' });
});

test('a dispatcher reopens a job only with a reason, and cancels it after a question', async () => {
  const job = await jobAt(world.firm, 'completed');
  await openAs(world.firm.dispatcher, `/jobs/${job.id}`);
  await tap('Reopen');
  await press('Reopen');
  await screen.findByText('Reason is required.');
  await type('Reason', 'Misspelt name');
  await press('Reopen');
  await showsChip('Served');
  await tap('Cancel job');
  await press('Cancel job');
  await showsChip('Cancelled');
  expect(screen.getByText('Reason: Misspelt name')).toBeOnTheScreen();
});
