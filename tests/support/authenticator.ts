import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

const sha256 = (data) => createHash('sha256').update(data).digest();
const hex = (text) => Buffer.from(text, 'hex');
const cborText = (text) => Buffer.concat([Buffer.of(0x60 + text.length), Buffer.from(text)]);
const encoded = (fields) =>
  Object.fromEntries(Object.entries<Buffer>(fields).map(([name, bytes]) => [name, bytes.toString('base64url')]));

const [PRESENT, VERIFIED, WITH_KEY] = [0x01, 0x04, 0x40];

/** One passkey in software, used at `home`. A ceremony's second argument makes it misbehave. */
export function createAuthenticator(home) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const rawId = randomBytes(16);
  const identity = { id: rawId.toString('base64url'), rawId: rawId.toString('base64url'), type: 'public-key' };

  // Like a synced passkey, it counts nothing unless told to.
  function observed(type, challenge, domain, flags, { origin = home, rpId = domain, verified = true, counter = 0 }) {
    return {
      clientDataJSON: Buffer.from(JSON.stringify({ type, challenge, origin })),
      head: Buffer.concat([sha256(rpId), Buffer.of(flags | PRESENT | (verified ? VERIFIED : 0), 0, 0, 0, counter)]),
    };
  }

  return {
    create({ challenge, rp }, { format = 'none', ...faults } = {}) {
      const { clientDataJSON, head } = observed('webauthn.create', challenge, rp.id, WITH_KEY, faults);
      const { x, y } = publicKey.export({ format: 'jwk' });
      const coseKey = [
        hex('a5010203262001215820'),
        Buffer.from(x, 'base64url'),
        hex('225820'),
        Buffer.from(y, 'base64url'),
      ];
      const authData = Buffer.concat([head, Buffer.alloc(16), Buffer.of(0, rawId.length), rawId, ...coseKey]);
      const attestationObject = Buffer.concat([
        hex('a3'),
        ...['fmt', format, 'attStmt'].map(cborText),
        hex('a0'),
        cborText('authData'),
        Buffer.of(0x58, authData.length),
        authData,
      ]);
      return { ...identity, response: encoded({ clientDataJSON, attestationObject }) };
    },
    get({ challenge, rpId }, faults = {}) {
      const { clientDataJSON, head } = observed('webauthn.get', challenge, rpId, 0, faults);
      const signature = sign('sha256', Buffer.concat([head, sha256(clientDataJSON)]), privateKey);
      return { ...identity, response: encoded({ clientDataJSON, authenticatorData: head, signature }) };
    },
  };
}

/** Adds a passkey to a signed-in client's account, and gives its authenticator with the stored record's `id`. */
export async function enrol(server, client, name = 'Laptop', origin = server.url) {
  const authenticator = createAuthenticator(origin);
  const passkey = authenticator.create(await client.post('/auth/passkeys/options'));
  const { id } = await client.post('/auth/passkeys', { name, passkey });
  return { ...authenticator, id };
}
