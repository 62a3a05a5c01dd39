/** Sign-in and sessions on the phone's own screens, keychain and storage, against the real server. */
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createAuthenticator } from '../support/authenticator';
import { addMember, assignedJob, foundFirm } from '../support/firm';
import { spawnServer } from '../support/process';
import { withSmtp } from '../support/smtp';
import { allSent, keptFiles, outboxView, queueAttempt, queueFile } from './support/outbox';
import { phone, until } from './support/phone';

const CERTIFICATE = Buffer.alloc(32, 0xab);
const APP_ORIGIN = { ios: 'https://localhost', android: `android:apk-key-hash:${CERTIFICATE.toString('base64url')}` };
const CANCELLED = {
  ios: { code: 'ERR_USER_CANCELLED', message: 'The operation couldn’t be completed.' },
  android: { code: 'Passkey Get', message: 'UserCancelled' },
};

let server, dispatcher, sam, job, passkeyModule;

beforeAll(async () => {
  const ANDROID_CERT_SHA256 = Array(32).fill('AB').join(':');
  server = await withSmtp(spawnServer, { APPLE_APP_IDS: 'TEAM.app', ANDROID_CERT_SHA256 });
  dispatcher = await foundFirm(server);

  const core = phone.load('expo-modules-core');
  for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const others = core[lookUp];
    core[lookUp] = (name) => (name === 'ReactNativePasskeys' ? passkeyModule : others(name));
  }
  process.env.EXPO_PUBLIC_PASSKEY_DOMAIN = 'localhost';
});
beforeEach(async () => {
  passkeyModule = null;
  sam = await addMember(server, dispatcher, 'server', 'Sam Okafor');
  job = await assignedJob({ dispatcher, server: sam });
});
afterAll(() => server.stop());

const session = () => phone.load('@/services/session').session;
const state = () => session().store.getState();
const press = async (name) => fireEvent.press((await screen.findAllByLabelText(name)).at(-1));
const type = async (name, text) => fireEvent.changeText(await screen.findByLabelText(name), text);
const storedKeys = (pattern) => [...phone.storage.keys()].filter((key) => pattern.test(key));
const deviceCount = async () => (await sam.get('/auth/sessions')).items.length;
const attempts = async () => (await dispatcher.get(`/jobs/${job.id}`)).attempts;

function show(name, options?) {
  const Component = phone.load(`@/components/auth/${name}`)[name];
  phone.render(<Component />, options);
}

test('from an invite link to the jobs; then a cold start with no signal shows them, and capture works', async () => {
  phone.renderApp(`/auth?server=${encodeURIComponent(server.url)}`);
  await screen.findByText(`From the link: ${server.url}`);
  expect([state().serverUrl, phone.network.requests]).toEqual(['', []]);
  await press('Connect');
  await type('E-mail address', sam.email);
  expect(screen.getByText(server.url)).toBeOnTheScreen();
  const code = await server.codeFor(sam.email, () => press('Send code'));
  await screen.findByText('Check your e-mail');
  await until(() => phone.storage.get('session.awaitedCode').includes(sam.email));

  await phone.relaunch();
  phone.renderApp();
  await press('Enter the code we sent');
  await type('6-digit code', code);
  await screen.findByText(job.recipientName);
  expect((await sam.get('/auth/sessions')).items[1].deviceName).toMatch(/iPhone 15|Pixel 8/);
  expect([...phone.keychain.items.values()].join()).toContain('refreshToken');
  expect([...phone.storage.values()].join()).not.toMatch(/refreshToken|eyJhbGci/);

  await until(() => storedKeys(/^cache\/.*"list"/).length > 0);
  phone.goOffline();
  await phone.relaunch();
  phone.renderApp();
  await screen.findByText(job.recipientName);
  const { id } = await queueAttempt(job);
  phone.goOnline();
  await allSent();
  expect(await attempts()).toMatchObject([{ id, byUserId: sam.id, flags: [] }]);
});

test('a link never switches the server by itself, and a release refuses plain HTTP', async () => {
  await session().start();
  await session().setServerUrl(server.url);
  show('SignInScreen', { url: `/?server=${encodeURIComponent('http://localhost@elsewhere.test')}` });
  await screen.findByText('From the link: http://elsewhere.test');
  await press(/^Keep localhost/);
  fireEvent.press(await screen.findByText(server.url));

  const development = jest.replaceProperty(globalThis as any, '__DEV__', false);
  await type('Server address', 'elsewhere.test');
  await press('Connect');
  await screen.findByText(/^Can't connect/);
  await type('Server address', server.url);
  await press('Connect');
  await screen.findByText(/^Plain HTTP is not safe/).finally(() => development.restore());
  expect(state().serverUrl).toBe(server.url);
});

test('a passkey is offered once and signs in, backing out is no error, and no other server may ask for it', async () => {
  const authenticator = createAuthenticator(APP_ORIGIN[Platform.OS]);
  passkeyModule = {
    isSupported: () => true,
    create: async (options) => authenticator.create(options),
    get: jest.fn(async (options) => authenticator.get(options)),
  };
  await phone.signIn(server, sam);
  show('PasskeyOffer');
  await press('Add passkey');
  await until(() => storedKeys(/passkeyOffered/).length === 1);
  await session().signOut();

  await phone.relaunch();
  show('SignInScreen');
  passkeyModule.get.mockRejectedValueOnce(Object.assign(new Error(), CANCELLED[Platform.OS]));
  await press('Use a passkey');
  const mutations = phone.load('@/services/queryCache').queryClient.getMutationCache();
  await until(() => expect(mutations.getAll()).toMatchObject([{ state: { status: 'success', data: false } }]));
  await until(() => expect(screen.getByLabelText('Use a passkey')).toBeEnabled());
  await press('Use a passkey');
  await until(() => state().user.id === sam.id);
  expect(phone.load('@/services/auth/passkeys').passkeysWorkWith('https://elsewhere.test', 'localhost')).toBe(false);
});

test('sign-out counts 2 unsent items and cancelling keeps them; in airplane mode it leaves no cached jobs', async () => {
  await phone.signIn(server, sam);
  phone.load('@/services/jobs').storeJob(await sam.get(`/jobs/${job.id}`));
  await until(() => storedKeys(/^cache\//).length > 0);
  show('AccountRows');
  phone.goOffline();
  await Promise.all([queueAttempt(job), queueFile(job)]);
  const [row] = await screen.findAllByText('Sign out');
  fireEvent.press(row);
  await screen.findByText(/holds 2 unsent items/);
  expect(screen.getByLabelText('Send now')).toBeOnTheScreen();
  await press('Cancel');
  expect([state().status, outboxView().unsent.length]).toEqual(['signedIn', 2]);

  fireEvent.press(row);
  await press('Discard and sign out');
  await until(() => expect([storedKeys(/^(cache|outbox)\//), keptFiles()]).toEqual([[], []]));
  await phone.relaunch();
  expect([state().status, state().lapsed, await deviceCount()]).toEqual(['signedOut', null, 2]);
  phone.goOnline();
  phone.toForeground();
  await until(async () => (await deviceCount()) === 1);
});

test('a locked keychain deletes nothing, and tokens that outlive a reinstall are discarded', async () => {
  await phone.signIn(server, sam);
  phone.keychain.locked = true;
  await phone.relaunch();
  await expect(session().accessToken()).rejects.toThrow('Unlock this device');
  phone.keychain.locked = false;
  expect((await phone.load('@/services/api').api.get('/me')).id).toBe(sam.id);

  await phone.reinstall();
  await session().start();
  expect(state().status).toBe('signedOut');
  await until(() => !phone.keychain.items.has('session.credentials'));
  expect(await deviceCount()).toBe(1);
});

test('the token is unreadable but a queue exists: it waits for its owner, who can save it out while deactivated', async () => {
  await phone.signIn(server, sam);
  phone.goOffline();
  const { id } = await queueAttempt(job);
  phone.kill();
  phone.keychain.items.set('session.credentials', '\u0000garbled');
  phone.goOnline();
  await phone.relaunch();
  show('SignInScreen');
  await screen.findByText('1 unsent item on this device');
  expect(screen.queryByText('Save copies')).toBeNull();

  await dispatcher.patch(`/users/${sam.id}`, { active: false });
  await expect(phone.signIn(server, sam)).rejects.toThrow('deactivated');
  await screen.findByText('Your account is deactivated');
  expect(screen.getByText('Save copies')).toBeOnTheScreen();

  await dispatcher.patch(`/users/${sam.id}`, { active: true });
  await phone.signIn(server, sam);
  await allSent();
  expect(await attempts()).toMatchObject([{ id, byUserId: sam.id, late: true }]);
});
