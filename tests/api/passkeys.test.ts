import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createAuthenticator, enrol } from '../support/authenticator';
import { createClient } from '../support/client';
import { signIn } from '../support/firm';
import { startTestServer } from '../support/server';

const MINUTE = 60_000;
const CERTIFICATE = Buffer.alloc(32, 0xab);
const FINGERPRINT = Array(32).fill('AB').join(':');

let server, nobody, owner, key;
beforeAll(async () => {
  server = await startTestServer({
    APPLE_APP_IDS: 'TEAM123456.com.example.jobs',
    ANDROID_PACKAGE: 'com.example.jobs',
    ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
  });
  nobody = createClient(server);
});
beforeEach(async () => {
  owner = await signIn(server);
  key = await enrol(server, owner);
});
afterAll(() => server.stop());

const assertion = async (faults?, by = key) => by.get(await nobody.post('/auth/challenge'), faults);
const verify = (passkey, email?) => nobody.send('POST', '/auth/verify', { passkey, email });
const errorOf = async (reply) => (await reply).body.error?.code;
const logTypes = async () => (await owner.get('/me/security-log')).items.map(({ type }) => type);

test('a passkey signs its owner in, with or without their address', async () => {
  expect((await verify(await assertion())).body.user.id).toBe(owner.id);
  expect((await verify(await assertion(), owner.email.toUpperCase())).body.user.id).toBe(owner.id);
  expect(await errorOf(verify(await assertion(), (await signIn(server)).email))).toBe('passkeyRefused');
  expect((await owner.get('/auth/sessions')).items.map(({ method }) => method)).toEqual(['code', 'passkey', 'passkey']);
});

test('it is named, listed and removed, its owner is told each time, and the code still works', async () => {
  await verify(await assertion());
  await owner.patch(`/auth/passkeys/${key.id}`, { name: '  Büro  Mac ' });
  expect((await owner.get('/auth/passkeys')).items).toMatchObject([
    { name: 'Büro Mac', lastUsedAt: expect.any(String) },
  ]);
  await owner.delete(`/auth/passkeys/${key.id}`);

  expect(await errorOf(verify(await assertion()))).toBe('passkeyRefused');
  expect(await logTypes()).toEqual(['passkeyRemoved', 'signedIn', 'passkeyAdded', 'signedIn']);
  const subjects = server.mails.filter(({ to }) => to === owner.email).map(({ subject }) => subject);
  expect(subjects).toEqual(expect.arrayContaining(['A passkey was added', 'A passkey was removed']));
  expect((await signIn(server, owner.email)).id).toBe(owner.id);
});

test('a challenge works once, and for 5 minutes', async () => {
  const [once, late] = [await assertion(), await assertion()];
  const replies = await Promise.all([1, 2, 3, 4].map(() => verify(once)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
  server.advance(5 * MINUTE);
  expect(await errorOf(verify(late))).toBe('passkeyRefused');
});

test.each([
  ['at another origin', { origin: 'https://elsewhere.test' }],
  ['for another domain', { rpId: 'elsewhere.test' }],
  ['without verifying its user', { verified: false }],
  ['by an Android app with another certificate', { origin: 'android:apk-key-hash:AAAA' }],
])('a passkey used %s neither signs in nor is added', async (_how, faults) => {
  expect(await errorOf(verify(await assertion(faults)))).toBe('passkeyRefused');
  const passkey = createAuthenticator(server.url).create(await owner.post('/auth/passkeys/options'), faults);
  expect(await errorOf(owner.send('POST', '/auth/passkeys', { name: 'New', passkey }))).toBe('passkeyRefused');
});

test('a made-up challenge, another key’s signature and a counter that goes back are refused, and logged once', async () => {
  await verify(await assertion({ counter: 5 }));
  const { response } = await assertion({ counter: 6 }, createAuthenticator(server.url));
  const refused = [
    key.get({ challenge: 'bWFkZS11cA', rpId: 'localhost' }, { counter: 6 }),
    { ...(await assertion()), response },
    await assertion({ counter: 5 }),
  ];
  for (const passkey of refused) expect(await errorOf(verify(passkey))).toBe('passkeyRefused');
  expect((await logTypes()).filter((type) => type === 'signInFailed')).toHaveLength(1);
  expect((await verify(await assertion({ counter: 6 }))).status).toBe(200);
});

test('enrolment takes only a challenge made for that session, and no passkey that someone else has', async () => {
  const stranger = await signIn(server);
  const add = (passkey) => stranger.send('POST', '/auth/passkeys', { name: 'New', passkey });
  const open = { ...(await nobody.post('/auth/challenge')), rp: { id: 'localhost' } };
  for (const options of [open, await owner.post('/auth/passkeys/options')]) {
    expect(await errorOf(add(createAuthenticator(server.url).create(options)))).toBe('passkeyRefused');
  }
  expect((await add(key.create(await stranger.post('/auth/passkeys/options')))).status).toBe(409);
  expect((await verify(await assertion())).body.user.id).toBe(owner.id);
});

test('an attestation statement is ignored, so no certificate in it is ever followed', async () => {
  const passkey = createAuthenticator(server.url).create(await owner.post('/auth/passkeys/options'), {
    format: 'android-key',
  });
  expect((await owner.send('POST', '/auth/passkeys', { name: 'Pixel', passkey })).status).toBe(201);
});

test('a user has at most 20', async () => {
  for (let count = 1; count < 20; count++) await enrol(server, owner);
  await expect(enrol(server, owner)).rejects.toThrow('Remove one first');
});

test.each([
  ['code', async ({ email }) => ({ code: await server.codeFor(email, () => nobody.post('/auth/start', { email })) })],
  ['passkey', async (_person, by) => ({ passkey: await assertion({}, by) })],
])(
  'changing passkeys or deleting the account needs the owner’s %s from the last 10 minutes',
  async (_kind, proofOf) => {
    const [stranger, otherDevice] = [await signIn(server), await signIn(server, owner.email)];
    const strangersKey = await enrol(server, stranger);
    server.advance(10 * MINUTE);
    for (const device of [owner, otherDevice]) {
      device.token = (await nobody.post('/auth/refresh', { refreshToken: device.refreshToken })).accessToken;
    }
    const guarded = [
      ['POST', '/auth/passkeys/options'],
      ['DELETE', `/auth/passkeys/${key.id}`],
      ['DELETE', '/me'],
    ];

    expect((await owner.send('POST', '/auth/proof', await proofOf(stranger, strangersKey))).status).toBe(401);
    for (const call of guarded) expect(await errorOf(owner.send(...call))).toBe('freshProofRequired');
    await owner.post('/auth/proof', await proofOf(owner, key));
    for (const call of guarded) expect(await errorOf(otherDevice.send(...call))).toBe('freshProofRequired');
    for (const call of guarded) expect((await owner.send(...call)).status).toBeLessThan(300);
  },
);

test('the phone apps in the settings are published, and their passkeys are accepted', async () => {
  expect(await nobody.get('/.well-known/apple-app-site-association')).toEqual({
    webcredentials: { apps: ['TEAM123456.com.example.jobs'] },
  });
  expect(await nobody.get('/.well-known/assetlinks.json')).toEqual([
    {
      relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
      target: { namespace: 'android_app', package_name: 'com.example.jobs', sha256_cert_fingerprints: [FINGERPRINT] },
    },
  ]);
  for (const origin of ['https://localhost', `android:apk-key-hash:${CERTIFICATE.toString('base64url')}`]) {
    const phone = await enrol(server, owner, 'Phone', origin);
    expect((await verify(await assertion({}, phone))).status).toBe(200);
  }
});
