/** The two WebAuthn ceremonies. Passkeys are discoverable, so no call has to say which ones an address has. */
import type { PasskeyRow } from './tables';
import { randomSecret, seal, unseal } from './tokens';
import type { Config } from '@/backend/core/config';
import type { Context, Tx } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import { bit } from '@/backend/core/schema';
import {
  AUTH,
  type PasskeyAssertion,
  type PasskeyAttestation,
  type PasskeyCreation,
  type PasskeyRequest,
} from '@/domain/auth';
import type { Me } from '@/domain/people';

/** Loaded at first use: it is slow to load, and the server should start quickly. */
const library = (): Promise<typeof import('@simplewebauthn/server')> => import('@simplewebauthn/server');

/** ES256 and RS256, which between them every authenticator has. */
const ALGORITHMS = [-7, -257];
const FOR_ANYONE = 'anyone';

export const passkeyDomain = (config: Config): string => new URL(config.publicUrl).hostname;

/** Sealed and not stored, so that asking for a challenge writes nothing. Only a spent one gets a row. */
function newChallenge(ctx: Context, holder: string): string {
  const expiry = String(ctx.now().getTime() + AUTH.challengeMs);
  return Buffer.from(seal(ctx, 'challenge', [randomSecret(), holder, expiry])).toString('base64url');
}

export async function spendChallenge({ db, now }: Tx, nonce: string): Promise<void> {
  const first = await db
    .insertInto('spentChallenges')
    .values({ nonce, spentAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('nonce')
    .executeTakeFirst();
  if (!first) throw new AppError('passkeyRefused');
}

interface Expectations {
  nonce: string;
  expectedChallenge: string;
  expectedOrigin: string[];
  expectedRPID: string;
  requireUserVerification: true;
}

/** Throws unless the response answers a live challenge that was made for `holder`. */
function expectationsOf(ctx: Context, clientDataJSON: string, holder: string): Expectations {
  const { challenge } = JSON.parse(Buffer.from(clientDataJSON, 'base64url').toString()) as { challenge: string };
  const [nonce, madeFor, expiry] =
    unseal(ctx, 'challenge', Buffer.from(String(challenge), 'base64url').toString()) ?? [];
  if (!nonce || madeFor !== holder || Number(expiry) <= ctx.now().getTime()) throw new Error('Not a live challenge.');
  // An Android app's origin is its signing certificate. An iOS app's is the domain, as a browser's is.
  const androidOrigins = ctx.config.androidCertSha256.map(
    (hex) => `android:apk-key-hash:${Buffer.from(hex.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  const domain = passkeyDomain(ctx.config);
  const appleOrigins = ctx.config.appleAppIds.length > 0 ? [`https://${domain}`] : [];
  return {
    nonce,
    expectedChallenge: challenge,
    expectedOrigin: [ctx.config.publicUrl, ...appleOrigins, ...androidOrigins],
    expectedRPID: domain,
    requireUserVerification: true,
  };
}

export function requestOptions(ctx: Context): PasskeyRequest {
  return {
    challenge: newChallenge(ctx, FOR_ANYONE),
    rpId: passkeyDomain(ctx.config),
    userVerification: 'required',
    timeout: AUTH.challengeMs,
  };
}

export function creationOptions(ctx: Context, user: Me, sessionId: string, held: PasskeyRow[]): PasskeyCreation {
  return {
    challenge: newChallenge(ctx, sessionId),
    rp: { id: passkeyDomain(ctx.config), name: 'Process Server Job' },
    user: { id: Buffer.from(user.authSubject).toString('base64url'), name: user.email, displayName: user.displayName },
    pubKeyCredParams: ALGORITHMS.map((alg) => ({ type: 'public-key', alg })),
    excludeCredentials: held.map(({ credentialId }) => ({ type: 'public-key', id: credentialId })),
    authenticatorSelection: { residentKey: 'required', requireResidentKey: true, userVerification: 'required' },
    attestation: 'none',
    timeout: AUTH.challengeMs,
  };
}

type Enrolment = Pick<PasskeyRow, 'credentialId' | 'publicKey' | 'counter' | 'synced'> & { nonce: string };

export async function checkAttestation(ctx: Context, sessionId: string, given: PasskeyAttestation): Promise<Enrolment> {
  const { verifyRegistrationResponse } = await library();
  try {
    const { nonce, ...expected } = expectationsOf(ctx, given.response.clientDataJSON, sessionId);
    const { registrationInfo } = await verifyRegistrationResponse({
      ...expected,
      response: { ...given, response: await withoutCertificates(given.response), clientExtensionResults: {} },
      supportedAlgorithmIDs: ALGORITHMS,
    });
    if (!registrationInfo) throw new Error('Not verified.');
    const { id, publicKey, counter } = registrationInfo.credential;
    return {
      nonce,
      credentialId: id,
      publicKey: Buffer.from(publicKey).toString('base64url'),
      counter,
      synced: bit(registrationInfo.credentialBackedUp),
    };
  } catch (cause) {
    throw new AppError('passkeyRefused', 'That passkey could not be added. Try again.', { cause });
  }
}

/** We ask for no attestation. Given one anyway, the library would fetch whatever addresses its certificates name. */
async function withoutCertificates(response: PasskeyAttestation['response']): Promise<PasskeyAttestation['response']> {
  const { isoCBOR } = await import('@simplewebauthn/server/helpers');
  type Fields = Extract<Parameters<typeof isoCBOR.encode>[0], Map<unknown, unknown>>;
  const fields = isoCBOR.decodeFirst<Fields>(new Uint8Array(Buffer.from(response.attestationObject, 'base64url')));
  const bare = isoCBOR.encode(fields.set('fmt', 'none').set('attStmt', new Map()));
  return { ...response, attestationObject: Buffer.from(bare).toString('base64url') };
}

/** Null unless this passkey signed a live challenge, at our origin, having verified its user. */
export async function checkAssertion(
  ctx: Context,
  { credentialId, publicKey, counter }: PasskeyRow,
  given: PasskeyAssertion,
): Promise<{ nonce: string; counter: number } | null> {
  const { verifyAuthenticationResponse } = await library();
  try {
    const { nonce, ...expected } = expectationsOf(ctx, given.response.clientDataJSON, FOR_ANYONE);
    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      ...expected,
      response: { ...given, response: { ...given.response, userHandle: undefined }, clientExtensionResults: {} },
      credential: { id: credentialId, publicKey: new Uint8Array(Buffer.from(publicKey, 'base64url')), counter },
    });
    return verified ? { nonce, counter: authenticationInfo.newCounter } : null;
  } catch {
    return null;
  }
}
