import { hash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished } from 'vitest';
import { multipart } from '../support/client';
import { pdfOfSize } from '../support/pictures';
import { runCommand } from '../support/process';

export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'psj-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function forThisTest(starting) {
  const started = await starting;
  onTestFinished(() => started.stop());
  return started;
}

/** The fields and the file of a new piece of evidence. */
export const newPdf = (job, sizeBytes = 20_000): [any, any] => [
  { id: randomUUID(), jobId: job.id, caption: 'Return', takenAt: new Date().toISOString() },
  { bytes: pdfOfSize(sizeBytes), name: 'return.pdf', type: 'application/pdf' },
];

/** Sends half of an upload, once the server has taken the request up. `finish` sends the rest and gives the reply. */
export async function startUpload(server, { token }, [fields, file]) {
  const { bytes, contentType } = multipart(fields, file);
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': contentType,
    'content-length': bytes.length,
    expect: '100-continue',
  };
  const request = http.request(`${server.url}/evidence`, { method: 'POST', headers });
  const reply = once(request, 'response').then(
    ([response]) => json(response),
    (error) => ({ error }),
  );
  await once(request, 'continue');
  await new Promise((sent) => request.write(bytes.subarray(0, bytes.length >> 1), sent));
  return {
    finish() {
      request.end(bytes.subarray(bytes.length >> 1));
      return reply;
    },
  };
}

/** Every file of the job downloads with its recorded hash, and its proof packet verifies. Gives the job. */
export async function expectWholeRecord(client, jobId) {
  const job = await client.get(`/jobs/${jobId}`);
  const files = [
    ...job.evidence.filter((item) => !item.deletedAt).map((item) => [`/evidence/${item.id}/file`, item.sha256]),
    ...job.affidavits.filter((item) => item.sha256).map((item) => [`/affidavits/${item.id}/file`, item.sha256]),
  ];
  for (const [url, sha256] of files) expect(hash('sha256', (await client.send('GET', url)).bytes)).toBe(sha256);
  const packet = path.join(scratchFolder(), 'packet.zip');
  writeFileSync(packet, (await client.send('GET', `/jobs/${jobId}/proof`)).bytes);
  const { code, output } = await runCommand(['verify', packet]);
  expect(code, output).toBe(0);
  return job;
}
