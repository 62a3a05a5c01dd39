/** Unpacks, alters and repacks proof packets. A packet's files are an object of Buffers by path. */
import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { fromBufferPromise } from 'yauzl';
import { ZipFile } from 'yazl';
import { sha256 } from '@/backend/core/crypto';
import { keyToPem, signatureToDer } from '@/backend/modules/proof/opensslForms';
import { verifyPacket } from '@/backend/modules/proof/verify';
import { canonicalJson } from '@/domain/canonical';
import { CHAIN_START, countersignedText, historyLink } from '@/domain/history';

export async function unzip(bytes) {
  const files: Record<string, Buffer> = {};
  const archive = await fromBufferPromise(bytes);
  for await (const entry of archive.eachEntry())
    files[entry.fileName] = await buffer(await archive.openReadStreamPromise(entry));
  return files;
}

/** `addMore` is given the yazl ZipFile. */
export function zip(files, addMore = (_archive) => {}) {
  const archive = new ZipFile();
  for (const [name, bytes] of Object.entries<Buffer>(files)) archive.addBuffer(bytes, name, { compress: false });
  addMore(archive);
  archive.end();
  return buffer(archive.outputStream);
}

/** Writes the files into a folder that lasts as long as `use`. */
export async function inFolder(files, use) {
  const folder = mkdtempSync(path.join(tmpdir(), 'psj-packet-'));
  try {
    for (const [name, bytes] of Object.entries<Buffer>(files)) {
      mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
      writeFileSync(path.join(folder, name), bytes);
    }
    return await use(folder);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

export const verifyBytes = (bytes, expected?) =>
  inFolder({ 'packet.zip': bytes }, (folder) => verifyPacket(path.join(folder, 'packet.zip'), expected));

export const faultsIn = async (files, expected?) => (await verifyBytes(await zip(files), expected)).faults;

export const recordsOf = (files, name) =>
  String(files[`records/${name}.jsonl`])
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));

export const withRecords = (files, name, records) => ({
  ...files,
  [`records/${name}.jsonl`]: Buffer.from(records.map((record) => `${canonicalJson(record)}\n`).join('')),
});

export function withSumsMended({ SHA256SUMS, ...files }) {
  const lines = Object.entries<Buffer>(files).map(([name, bytes]) => `${sha256(bytes)}  ${name}\n`);
  return { ...files, SHA256SUMS: Buffer.from(lines.join('')) };
}

/** Lists the files as they now are, and signs that with `key`. */
export function resealed(given, key, about = JSON.parse(String(given['manifest.json']))) {
  const { SHA256SUMS, 'manifest.json': oldManifest, 'manifest.sig': oldSignature, ...files } = given;
  files['server-key.pem'] = Buffer.from(keyToPem(key.publicKey));
  const hashes = Object.fromEntries(Object.entries<Buffer>(files).map(([name, bytes]) => [name, sha256(bytes)]));
  const manifest = JSON.stringify({ ...about, files: hashes });
  const signature = Buffer.from(signatureToDer(key.sign(manifest)));
  return withSumsMended({ ...files, 'manifest.json': Buffer.from(manifest), 'manifest.sig': signature });
}

/** The history with every digest and hash made to fit `receipts`; with `key`, the countersignatures too. */
export function mendedChain(history, receipts, key?) {
  const digests = receipts.map((receipt) => sha256(canonicalJson(receipt)));
  let previousHash = CHAIN_START;
  return history.map((entry, place) => {
    const event = { ...entry.event };
    if (event.type === 'captured') event.digest = digests.shift() ?? sha256(randomUUID());
    if (event.type === 'captured' && key)
      event.countersignature = key.sign(countersignedText(event.digest, previousHash));
    const link = { ...entry, seq: place + 1, event, previousHash };
    previousHash = sha256(historyLink(link));
    return { ...link, hash: previousHash };
  });
}
