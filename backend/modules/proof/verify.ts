/** Checks a proof packet with nothing but the packet. */
import * as z from 'zod';
import { PACKET_LIMITS, withArchive, type Archive } from './archive';
import { audit, entriesOf, printedReferences, type Audited } from './audit';
import {
  factsPath,
  manifestSchema,
  PATHS,
  RECORD_LINES,
  recordPath,
  sumsLines,
  type Hashes,
  type Manifest,
  type RecordName,
  type Records,
} from './format';
import { keyFromPem, signatureFromDer } from './opensslForms';
import { fingerprintOf, verifyText } from '@/backend/core/crypto';
import { canonicalJson } from '@/domain/canonical';

const KEY_FILE_BYTES = 1024;

/** What a filed affidavit prints under "Record references". */
export interface Expected {
  keyFingerprint?: string;
  historyHash?: string;
}

export type Packet = Audited & Manifest;

export interface Verdict {
  /** Empty only if all of the packet holds. */
  faults: string[];
  /** Null if it could not be read to the end. */
  packet: Packet | null;
}

function reasonOf(error: unknown): string {
  const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
  return issue ? `${issue.message} (at "${issue.path.join('.')}")` : (error as Error).message;
}

async function readAs<Value>(
  archive: Archive,
  path: string,
  parse: (bytes: Buffer) => Value,
  mostBytes: number = PACKET_LIMITS.documentBytes,
): Promise<Value> {
  try {
    return parse(await archive.read(path, mostBytes));
  } catch (error) {
    throw new Error(`${path}: ${reasonOf(error)}`);
  }
}

/** Only the canonical form passes, so a line cannot say one thing here and another to a person reading it. */
function parseLines(text: string, schema: z.ZodType): unknown[] {
  const lines = text.split('\n', PACKET_LIMITS.lines + 2);
  if (lines.length > PACKET_LIMITS.lines + 1) throw new Error(`It has more than ${PACKET_LIMITS.lines} lines.`);
  if (lines.pop() !== '') throw new Error('Its last line is cut short.');
  return lines.map((line, place) => {
    try {
      if (line.length > PACKET_LIMITS.lineChars) throw new Error('It is too long.');
      const record = schema.parse(JSON.parse(line));
      if (canonicalJson(record) !== line) throw new Error('It is not in canonical form.');
      return record;
    } catch (error) {
      throw new Error(`line ${place + 1}: ${reasonOf(error)}`);
    }
  });
}

async function readRecords(archive: Archive): Promise<Records & Pick<Audited, 'affidavits'>> {
  const read = <Name extends RecordName>(name: Name): Promise<Records[Name]> => {
    const parse = (bytes: Buffer): Records[Name] => parseLines(String(bytes), RECORD_LINES[name]) as Records[Name];
    return readAs(archive, recordPath(name), parse, PACKET_LIMITS.fileBytes);
  };
  const history = await read('history');
  const affidavits = [];
  for (const path of new Set(entriesOf(history, 'signed').map(({ seq }) => factsPath(seq)))) {
    affidavits.push(await readAs(archive, path, (bytes) => printedReferences.parse(JSON.parse(String(bytes)))));
  }
  return {
    history,
    affidavits,
    captures: await read('captures'),
    devices: await read('devices'),
    people: await read('people'),
  };
}

function* listingFaults(hashes: Hashes, { files }: Manifest, sums: string): Iterable<string> {
  const unlisted: string[] = [PATHS.manifest, PATHS.signature, PATHS.sums];
  for (const [path, hash] of Object.entries(files)) {
    if (!hashes.has(path)) yield `${path} is missing.`;
    else if (hashes.get(path) !== hash) yield `${path} has changed since the packet was signed.`;
  }
  for (const path of hashes.keys()) {
    if (!Object.hasOwn(files, path) && !unlisted.includes(path)) yield `${path} was added after the packet was signed.`;
  }
  const inOrder = (lines: string[]): string => lines.sort().join('');
  if (inOrder(sums.split(/(?<=\n)/, hashes.size)) !== inOrder(sumsLines(hashes)))
    yield `${PATHS.sums} does not match the files.`;
}

/** Adds to `faults` as it goes, so that those found before an unreadable file are still named. */
async function examine(archive: Archive, expected: Expected, faults: Set<string>): Promise<Packet> {
  const { hashes } = archive;
  const [manifestText, manifest] = await readAs(
    archive,
    PATHS.manifest,
    (bytes) => [String(bytes), manifestSchema.parse(JSON.parse(String(bytes)))] as const,
  );
  for (const fault of listingFaults(hashes, manifest, await readAs(archive, PATHS.sums, String))) faults.add(fault);

  const serverKey = await readAs(archive, PATHS.serverKey, keyFromPem, KEY_FILE_BYTES);
  const signature = await readAs(archive, PATHS.signature, signatureFromDer, KEY_FILE_BYTES);
  if (!verifyText(serverKey, manifestText, signature))
    faults.add(`${PATHS.manifest} does not match the server’s signature in ${PATHS.signature}.`);
  if (expected.keyFingerprint && expected.keyFingerprint !== fingerprintOf(serverKey))
    faults.add(`The packet was signed with the key ${fingerprintOf(serverKey)}, not with the one given.`);

  const packet = { ...manifest, ...(await readRecords(archive)), serverKey, hashes };
  for (const fault of await audit(packet)) faults.add(fault);
  if (expected.historyHash && !packet.history.some(({ hash }) => hash === expected.historyHash))
    faults.add('The history has no entry with the hash given.');
  return packet;
}

/** Never rejects: whatever is wrong with the file is a fault. */
export async function verifyPacket(file: string, expected: Expected = {}): Promise<Verdict> {
  const faults = new Set<string>();
  const packet = await withArchive(file, (archive) => examine(archive, expected, faults)).catch((error: unknown) => {
    faults.add(`The packet cannot be read. ${reasonOf(error)}`);
    return null;
  });
  return { faults: [...faults], packet };
}
