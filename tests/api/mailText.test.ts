import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { enrol } from '../support/authenticator';
import { AWKWARD_TEXT } from '../support/chat';
import { foundFirm, signIn, uniqueEmail } from '../support/firm';
import { startTestServer } from '../support/server';
import { withSmtp } from '../support/smtp';

let server;
beforeAll(async () => {
  server = await withSmtp(startTestServer);
});
afterAll(() => server.stop());

const typed = (word) => `${word} ${AWKWARD_TEXT}`;
const mailTo = (email, about) =>
  vi.waitUntil(() => server.smtp.to(email).find(({ subject }) => about.test(subject)), 15_000);

function expectAsTyped({ text, html }, words) {
  const onScreen = html.replace(/<[^>]*>/g, '').replace(/&#(\d+);/g, (_, code) => String.fromCodePoint(code));
  expect(text).toContain(words);
  expect(onScreen).toContain(words);
}

test('an invite shows the names of the firm and the inviter as typed', async () => {
  const dispatcher = await foundFirm(server, { name: typed('Firm') });
  await dispatcher.patch('/me', { displayName: typed('Dana') });
  const email = uniqueEmail();
  await dispatcher.post('/invites', { email, role: 'server' });

  const mail = await mailTo(email, /^Join/);
  expect(mail.subject).toContain(typed('Firm'));
  expectAsTyped(mail, typed('Firm'));
  expectAsTyped(mail, typed('Dana'));
});

test('a security notice shows the name of a device or passkey as typed', async () => {
  const { email } = await foundFirm(server);
  await enrol(server, await signIn(server, email, typed('Phone')), typed('Key'));

  expectAsTyped(await mailTo(email, /new device/), typed('Phone'));
  expectAsTyped(await mailTo(email, /passkey/), typed('Key'));
});
