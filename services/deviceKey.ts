import { captureInputs, type CaptureInput, type Envelope } from '@/domain/capture';
import { captureStatement } from '@/domain/signing';
import type { CaptureKind } from '@/domain/vocabulary';
import { loadKey } from '@/services/deviceKey/keys';
import type { DeviceKey } from '@/services/deviceKey/keys.types';

const keys = new Map<string, Promise<DeviceKey | null>>();

/** Null while the key store refuses; the next call asks it again. */
export function deviceKeyOf(userId: string): Promise<DeviceKey | null> {
  const key =
    keys.get(userId) ??
    loadKey(userId).catch(() => {
      keys.delete(userId);
      return null;
    });
  keys.set(userId, key);
  return key;
}

/** A key store that refuses must not cost a capture: it goes without a signature, and the server flags that. */
export async function signCapture(
  kind: CaptureKind,
  userId: string,
  jobId: string,
  input: CaptureInput,
): Promise<Envelope> {
  const statement = captureStatement(kind, userId, jobId, captureInputs[kind].parse(input));
  const key = (await deviceKeyOf(userId)) ?? (await deviceKeyOf(userId));
  return { signerId: userId, ...(key && { publicKey: key.publicKey, signature: await key.sign(statement) }) };
}
