/** A device that signs its captures as the app does, for tests that talk to the API. */
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { attemptFields, COURTHOUSE } from './firm';
import { fingerprintOf, publicKeyHexOf, sha256, signText } from '@/backend/core/crypto';
import { captureInputs } from '@/domain/capture';
import { captureStatement } from '@/domain/signing';

export function newKey() {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const publicKey = publicKeyHexOf(privateKey);
  return { publicKey, fingerprint: fingerprintOf(publicKey), sign: (text) => signText(privateKey, text) };
}

const hereAndNow = () => ({
  id: randomUUID(),
  at: new Date().toISOString(),
  timeZone: 'America/New_York',
  lat: COURTHOUSE.lat,
  lng: COURTHOUSE.lng,
  accuracyM: 8,
});

export function deviceOf(user, key = newKey()) {
  function signed(kind, job, fields) {
    const input = captureInputs[kind].parse({ ...hereAndNow(), ...fields });
    const signature = key.sign(captureStatement(kind, user.id, job.id, input));
    return { sentAt: new Date().toISOString(), ...input, signerId: user.id, publicKey: key.publicKey, signature };
  }
  return {
    key,
    signed,
    attempt: (job, fields?) => user.post(`/jobs/${job.id}/attempts`, signed('attempt', job, attemptFields(fields))),
    scan: (job, fields?) =>
      user.post(`/jobs/${job.id}/scans`, signed('scan', job, { code: 'ABC123', format: 'qr', ...fields })),
    evidence(job, bytes, fields?) {
      const content = { source: 'camera', fileName: 'door.jpg', sha256: sha256(bytes), ...fields };
      const { at, ...input } = signed('evidence', job, content);
      return user.upload('/evidence', { ...input, jobId: job.id, takenAt: at }, { bytes });
    },
  };
}
