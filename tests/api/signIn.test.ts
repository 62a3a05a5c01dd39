import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { enrol } from '../support/authenticator';
import { createClient } from '../support/client';
import { foundFirm, signIn, uniqueEmail } from '../support/firm';
import { startTestServer } from '../support/server';
import { withSmtp } from '../support/smtp';

const MINUTE = 60_000;

let server, nobody;
beforeAll(async () => {
  server = await withSmtp(startTestServer, { TRUST_PROXY: '1' });
  nobody = createClient(server);
});
afterAll(() => server.stop());

const from = (address) => ({ 'x-forwarded-for': address });
const start = (email, headers?) => nobody.send('POST', '/auth/start', { email }, headers);
const verify = (email, code, headers?) => nobody.send('POST', '/auth/verify', { email, code }, headers);
const codeFor = (email) => server.codeFor(email, () => nobody.post('/auth/start', { email }));
const other = (code, step = 1) => String((Number(code) + step) % 1e6).padStart(6, '0');
const times = (count, call) => Promise.all(Array.from({ length: count }, (_, at) => call(at)));
const withStatus = (replies, wanted) => replies.filter(({ status }) => status === wanted);

describe('a code', () => {
  test('comes as text and HTML, and signs in once', async () => {
    const email = uniqueEmail();
    const code = await codeFor(email);
    const [mail] = server.smtp.to(email);
    expect(mail.html).toContain(`>${code}<`);
    expect(mail.subject).not.toContain(code);

    const replies = await times(8, () => verify(email, code));
    expect(withStatus(replies, 200)).toMatchObject([{ body: { expiresIn: 600, user: { email, orgId: null } } }]);
    expect(withStatus(replies, 401)).toHaveLength(7);
  });

  test('is stored only as a keyed hash, under no readable address', async () => {
    const email = uniqueEmail();
    const code = await codeFor(email);
    const rows = await Promise.all(
      ['signInCodes', 'signInTallies', 'users'].map((table) => server.ctx.db.selectFrom(table).selectAll().execute()),
    );
    expect(rows[0]).not.toEqual([]);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`\\b${code}\\b|${email}`));
  });

  test('works as people type it, and only for its own address', async () => {
    const [email, stranger] = [uniqueEmail(), uniqueEmail()];
    const [code] = await Promise.all([codeFor(`  ${email.toUpperCase()} `), codeFor(stranger)]);
    expect((await verify(stranger, code)).status).toBe(401);
    const fullWidth = code.replace(/\d/g, (digit) => String.fromCharCode(0xff10 + Number(digit)));
    expect((await verify(email, ` ${fullWidth.slice(0, 3)}-${code.slice(3)} `)).body.user.email).toBe(email);
  });

  test('lasts 10 minutes', async () => {
    const [early, late] = [uniqueEmail(), uniqueEmail()];
    const codes = await Promise.all([early, late].map(codeFor));
    server.advance(9 * MINUTE);
    expect((await verify(early, codes[0])).status).toBe(200);
    server.advance(MINUTE);
    expect((await verify(late, codes[1])).body.error.code).toBe('codeExpired');
  });

  test('takes five guesses, even when they arrive together', async () => {
    const [patient, rushed] = [uniqueEmail(), uniqueEmail()];
    const codes = await Promise.all([patient, rushed].map(codeFor));
    await times(4, () => verify(patient, other(codes[0])));
    expect((await verify(patient, codes[0])).status).toBe(200);

    const replies = await times(30, (at) => verify(rushed, other(codes[1], at + 1)));
    expect(replies.filter(({ body }) => body.error.code === 'wrongCode')).toHaveLength(5);
    expect(await verify(rushed, codes[1])).toMatchObject({
      status: 401,
      body: { error: { message: 'Too many wrong tries. Ask for a new code.' } },
    });
  });

  test('gets the same answers for a known address as for an unknown one', async () => {
    async function answers(email) {
      let started;
      const code = await server.codeFor(email, async () => (started = await start(email)));
      const replies = [started, await verify(email, other(code))];
      return replies.map(({ status, body, headers }) => ({ status, body, headers: { ...headers, date: null } }));
    }
    expect(await answers((await signIn(server)).email)).toEqual(await answers(uniqueEmail()));
  });

  test('that cannot be mailed is reported, and leaves the last one working', async () => {
    const email = uniqueEmail();
    const code = await codeFor(email);
    const logged = vi.spyOn(server.ctx.log, 'error').mockReturnThis();
    server.smtp.refusing = true;
    const reply = await start(email);
    server.smtp.refusing = false;
    expect(reply).toMatchObject({ status: 503, body: { error: { code: 'mailUnavailable' } } });
    expect(logged).toHaveBeenCalledOnce();
    logged.mockRestore();
    expect((await verify(email, code)).status).toBe(200);
  });

  test.each(['', 'nobody', 'a@example.test, b@example.test', 'a@example.test\r\nBcc: b@example.test'])(
    'is not sent to %j',
    async (email) => expect((await start(email)).body.error.fields).toEqual({ email: 'Enter a valid e-mail address.' }),
  );
});

describe('limits', () => {
  test('resend, then the first code: the message points to the newest mail, and guesses count over a rolling hour', async () => {
    const email = uniqueEmail();
    const first = await codeFor(email);
    const second = await codeFor(email);
    expect((await verify(email, first)).body.error.message).toMatch(/newest e-mail/);
    await times(4, () => verify(email, other(second)));

    server.advance(40 * MINUTE);
    for (let round = 0; round < 2; round++) {
      const code = await codeFor(email);
      expect(withStatus(await times(5, () => verify(email, other(code))), 401)).toHaveLength(5);
    }
    await server.restart();
    const refused = await verify(email, await codeFor(email));
    expect(refused.status).toBe(429);
    expect(Number(refused.headers['retry-after']) / 60).toBeOneOf([19, 20, 21]);

    // Only the first five have rolled out of the hour.
    server.advance(22 * MINUTE);
    expect((await verify(email, await codeFor(email))).status).toBe(200);
    const code = await codeFor(email);
    await times(5, () => verify(email, other(code)));
    expect((await verify(email, await codeFor(email))).status).toBe(429);
  });

  test('an address has 40 wrong guesses in a day, and they cost its owner neither passkey nor sessions', async () => {
    const owner = await signIn(server);
    const authenticator = await enrol(server, owner);
    let compared = 0;
    for (let round = 0; round < 9; round++) {
      server.advance(31 * MINUTE);
      const code = await codeFor(owner.email);
      compared += withStatus(await times(5, () => verify(owner.email, other(code))), 401).length;
    }
    expect(compared).toBe(40);

    await nobody.post('/auth/refresh', { refreshToken: owner.refreshToken });
    const passkey = authenticator.get(await nobody.post('/auth/challenge'));
    expect((await nobody.post('/auth/verify', { passkey })).user.id).toBe(owner.id);
  });

  test('an address gets ten codes in 10 minutes', async () => {
    const email = uniqueEmail();
    const replies = await times(14, () => start(email));
    expect(withStatus(replies, 429)).toHaveLength(4);
    expect(server.smtp.to(email)).toHaveLength(10);
    server.advance(11 * MINUTE);
    expect((await start(email)).status).toBe(200);
  });

  test('a client, as the proxy names it, has 300 unused codes and 300 wrong guesses', async ({ onTestFinished }) => {
    const codes = new Map();
    const sending = vi.spyOn(server.ctx.mail, 'send');
    sending.mockImplementation(async ({ to, highlight }) => void codes.set(to, highlight));
    onTestFinished(() => sending.mockRestore());
    // What a client puts before the proxy's own entry is its own claim, and one subscriber has a whole IPv6 range.
    const office = (at = 0) => from(`192.0.2.${at % 250}, 2001:db8::${at + 1}`);

    expect(withStatus(await times(305, (at) => start(uniqueEmail(), office(at))), 429)).toHaveLength(5);
    const [[email, code], ...others] = [...codes];
    expect((await start(uniqueEmail(), from('198.51.100.7'))).status).toBe(200);
    await verify(email, code, office());
    expect((await start(uniqueEmail(), office())).status).toBe(200);

    const guesses = await times(305, (at) => verify(others[at % 299][0], other(others[at % 299][1]), office(at)));
    expect(withStatus(guesses, 429)).toHaveLength(5);
  });
});

describe('mail', () => {
  test('a scanner opens every link in it, and code and invite still work', async () => {
    const email = uniqueEmail();
    const invite = await (await foundFirm(server)).post('/invites', { email, role: 'server' });
    const code = await codeFor(email);
    await expect.poll(() => server.smtp.to(email), { timeout: 15_000 }).toHaveLength(2);

    const links = server.smtp
      .to(email)
      .flatMap(({ text, html }) => `${text} ${html}`.match(/https?:[^\s<"]*[\w/]/g) ?? []);
    expect(links).not.toEqual([]);
    for (const link of links) {
      expect(new URL(link).origin).toBe(server.url);
      await fetch(link);
    }

    const { accessToken } = (await verify(email, code)).body;
    const joined = await createClient(server, accessToken).send('POST', `/invites/${invite.id}/accept`, {});
    expect(joined.status).toBeLessThan(300);
  });

  test('tells the owner of each device after the first, and shows its name as text', async () => {
    const { email } = await signIn(server);
    await signIn(server, email, '<a href="x">Pixel</a>');
    const notices = () => server.smtp.to(email).filter(({ subject }) => /new device/.test(subject));
    await expect.poll(notices, { timeout: 15_000 }).toHaveLength(1);
    expect(notices()[0].text).toContain('<a href="x">Pixel</a>');
    expect(notices()[0].html).not.toContain('<a ');
  });
});
