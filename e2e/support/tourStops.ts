/** Where the tour goes, and the firm's work that it finds there. */
import { say } from '@/tests/support/chat';
import { deviceOf } from '@/tests/support/device';
import { assignedJob, signAffidavit, uniqueEmail } from '@/tests/support/firm';
import { cornersPicture } from '@/tests/support/pictures';

/** `typed(text)` is what goes into each field that holds free text. */
export async function furnish(server, firm, typed = (text) => text) {
  const phone = deviceOf(firm.server);
  const picture = await cornersPicture();
  const jobFor = (recipientName, town) =>
    assignedJob(firm, {
      recipientName: typed(recipientName),
      caseNumber: typed('2684CV00417'),
      court: typed('Suffolk Superior Court'),
      plaintiff: typed('Northgate Supply Co.'),
      defendant: typed('Marlow Builders LLC'),
      address: `${typed('3 Court Square')}, ${town}`,
      instructions: typed('Evenings are best.'),
      documents: typed('Summons'),
      expectedBarcode: 'ABC123',
    });

  for (const person of [firm.dispatcher, firm.server]) await person.patch('/me', { displayName: typed(person.name) });
  await firm.dispatcher.post('/invites', { email: uniqueEmail('noor'), role: 'server' });
  const open = await jobFor('Jordan Marlow', 'Boston, MA 02108');
  const served = await jobFor('Renée Castellanos', 'Worcester, MA');
  const completed = await jobFor('Wen Zhao', 'Worcester, MA');
  await phone.attempt(open, { notes: typed('Lights on, no answer.'), accuracyM: 140 });
  await phone.scan(open);
  const photo = await phone.evidence(open, picture, { caption: typed('Front door') });
  for (const job of [served, completed]) await phone.attempt(job, { outcome: 'servedPersonally' });
  await signAffidavit(firm.server, completed);

  const image = await firm.server.upload(`/conversations/${open.id}/images`, {}, { bytes: picture });
  await say(server, firm.server, open, { imageId: image.id, text: 'Nobody at this one.' });
  await say(server, firm.dispatcher, open, typed('Try the side door.'));
  return { open, served, completed, photo };
}

/**
 * For each person in the firm, the screens that they are shown: the `file` in app/, its `path`, the typed texts that it
 * `shows`, and the buttons that it has for a sheet or dialog. A list of buttons `opens` one over another.
 */
export const stopsFor = ({ open, served, completed, photo }): Record<string, any[]> => ({
  server: [
    { file: '(tabs)/index', path: '/', shows: ['Jordan Marlow', '2684CV00417', '3 Court Square'], opens: ['Status'] },
    { file: '(tabs)/map', path: '/map', opens: ['Jordan Marlow', '2 jobs'] },
    { file: '(tabs)/messages', path: '/messages', shows: ['Try the side door.'], opens: ['New message'] },
    { file: '(tabs)/settings', path: '/settings', shows: ['Sam Okafor'], opens: ['Sign out'] },
    {
      file: 'jobs/[id]/index',
      path: `/jobs/${open.id}`,
      shows: ['Jordan Marlow', '3 Court Square', 'Evenings are best.', 'Lights on, no answer.', 'Front door'],
      opens: ['Void this attempt', 'Sam Okafor'],
    },
    { file: 'jobs/[id]/attempt', path: `/jobs/${open.id}/attempt` },
    { file: 'jobs/[id]/scan', path: `/jobs/${open.id}/scan` },
    { file: 'jobs/[id]/evidence/index', path: `/jobs/${open.id}/evidence`, opens: ['Camera'] },
    {
      file: 'jobs/[id]/evidence/[itemId]',
      path: `/jobs/${open.id}/evidence/${photo.id}`,
      shows: ['Front door'],
      opens: ['View full screen', 'Delete file'],
    },
    { file: 'jobs/[id]/pin', path: `/jobs/${open.id}/pin` },
    {
      file: 'jobs/[id]/affidavit',
      path: `/jobs/${served.id}/affidavit`,
      shows: ['Renée Castellanos'],
      opens: ['Optional facts'],
    },
    { file: 'notifications', path: '/notifications', shows: ['Dana Whitfield', 'Wen Zhao', 'Try the side door.'] },
    {
      file: 'chat/[id]',
      path: `/chat/${open.id}`,
      shows: ['Dana Whitfield', 'Try the side door.'],
      opens: ['Photo from'],
    },
    { file: 'outbox', path: '/outbox' },
    { file: 'settings/profile', path: '/settings/profile' },
    { file: 'settings/notifications', path: '/settings/notifications' },
    { file: 'settings/locations', path: '/settings/locations', shows: ['Wen Zhao'] },
    { file: 'settings/devices', path: '/settings/devices', opens: ['Sign out all other devices'] },
    { file: 'settings/passkeys', path: '/settings/passkeys', opens: ['Add a passkey'] },
    { file: 'settings/delete-account', path: '/settings/delete-account', opens: ['Delete my account'] },
    { file: '+not-found', path: '/no/such/page' },
  ],
  dispatcher: [
    { file: 'jobs/new', path: '/jobs/new' },
    { file: 'jobs/[id]/edit', path: `/jobs/${open.id}/edit` },
    { file: 'jobs/[id]/index', path: `/jobs/${open.id}`, opens: ['Assign$', 'Cancel job'] },
    { file: 'jobs/[id]/affidavit', path: `/jobs/${completed.id}/affidavit` },
    {
      file: 'jobs/[id]/index',
      path: `/jobs/${completed.id}`,
      shows: ['Suffolk Superior Court', 'Northgate Supply Co.', 'Marlow Builders LLC', 'Summons', 'Sam Okafor'],
    },
    {
      file: 'settings/team',
      path: '/settings/team',
      shows: ['Sam Okafor'],
      opens: ['Invite someone', ['Sam Okafor', 'End sessions']],
    },
    { file: 'settings/security-log', path: '/settings/security-log' },
  ],
});
