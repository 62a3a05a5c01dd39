import type { Generated } from 'kysely';
import type { Bit } from '@/backend/core/schema';
import type { SecurityEvent, SignInMethod } from '@/domain/auth';

export interface PasskeyRow {
  id: string;
  userId: string;
  credentialId: string;
  publicKey: string;
  counter: number;
  name: string;
  synced: Bit;
  createdAt: string;
  lastUsedAt: string | null;
}

declare module '@/backend/core/schema' {
  interface SessionsTable {
    method: Generated<SignInMethod>;
    /** Of the one refresh token that is not spent yet. */
    refreshHash: string | null;
  }

  interface Database {
    /** `codeHashes` is newest first. The older ones only tell someone that they typed a replaced code. */
    signInCodes: { addressHash: string; codeHashes: string; guesses: number; clientHash: string; askedAt: string };
    signInTallies: { kind: string; subject: string; minute: number; count: number };
    passkeys: PasskeyRow;
    spentChallenges: { nonce: string; spentAt: string };
    securityEvents: Omit<SecurityEvent, 'userName' | 'byUserName'>;
  }
}
