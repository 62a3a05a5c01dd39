/** Reads a ZIP that anyone may have made. Nothing is written to disk, and every size has a limit. */
import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { openPromise, type Entry, type ZipFile } from 'yauzl';
import type { Hashes } from './format';

const MIB = 2 ** 20;

export const PACKET_LIMITS = {
  files: 50_000,
  fileBytes: 128 * MIB,
  /** All files together may unpack to this many times the ZIP's size, and `unpackedSlackBytes` more. */
  unpackedRatio: 20,
  unpackedSlackBytes: 256 * MIB,
  nameChars: 200,
  /** The manifest, SHA256SUMS and an affidavit's facts. */
  documentBytes: 8 * MIB,
  lines: 50_000,
  lineChars: MIB,
} as const;

/** The most that may lie between two files: a ZIP64 data descriptor, which is too short to hide another file. */
const DESCRIPTOR_BYTES = 24;
const PLAIN_NAME = new RegExp(`^[\\w./-]{1,${PACKET_LIMITS.nameChars}}$`);
/** Unix file types: none given, a folder, a regular file. */
const PLAIN_TYPES = [0, 0o4, 0o10];

export interface Archive {
  hashes: Hashes;
  read(path: string, mostBytes: number): Promise<Buffer>;
}

async function listEntries(zip: ZipFile): Promise<Entry[]> {
  if (zip.entryCount > PACKET_LIMITS.files) throw new Error(`It holds more than ${PACKET_LIMITS.files} files.`);
  const entries = new Map<string, Entry>();
  let room = zip.fileSize * PACKET_LIMITS.unpackedRatio + PACKET_LIMITS.unpackedSlackBytes;
  for await (const entry of zip.eachEntry()) {
    const { fileName: name, uncompressedSize: size } = entry;
    if (!PLAIN_NAME.test(name)) throw new Error(`No packet has a file named "${name}".`);
    if (entries.has(name)) throw new Error(`${name} is in it twice.`);
    if (!PLAIN_TYPES.includes(entry.externalFileAttributes >>> 28)) throw new Error(`${name} is not a plain file.`);
    if (size > PACKET_LIMITS.fileBytes) throw new Error(`${name} is over ${PACKET_LIMITS.fileBytes / MIB} MiB.`);
    if ((room -= size) < 0) throw new Error('It unpacks to far more than its own size.');
    entries.set(name, entry);
  }
  return [...entries.values()];
}

/** Some tools read a ZIP from its start and some from its index. Both kinds must find the files that we checked. */
async function checkLayout(zip: ZipFile, entries: Entry[], indexStart: number): Promise<void> {
  let end = 0;
  const expectNext = (start: number): void => {
    if (start < end || start > end + DESCRIPTOR_BYTES) throw new Error('It has overlapping files or hidden data.');
  };
  for (const entry of entries.toSorted((a, b) => a.relativeOffsetOfLocalHeader - b.relativeOffsetOfLocalHeader)) {
    expectNext(entry.relativeOffsetOfLocalHeader);
    const header = await zip.readLocalFileHeaderPromise(entry);
    const agrees =
      header.fileName.toString() === entry.fileName &&
      header.compressionMethod === entry.compressionMethod &&
      // A streamed file's header has no size yet, and a ZIP64 one has it elsewhere.
      [0, 0xffffffff, entry.compressedSize].includes(header.compressedSize);
    if (!agrees) throw new Error(`The ZIP describes ${entry.fileName} in two ways.`);
    end = header.fileDataStart + entry.compressedSize;
  }
  expectNext(indexStart);
}

async function index(zip: ZipFile): Promise<Archive> {
  const indexStart = Number(zip.readEntryCursor);
  const entries = await listEntries(zip);
  await checkLayout(zip, entries, indexStart);

  const isFolder = (entry: Entry): boolean => entry.fileName.endsWith('/') && entry.uncompressedSize === 0;
  const files = new Map(entries.filter((entry) => !isFolder(entry)).map((entry) => [entry.fileName, entry]));
  const hashes = new Map<string, string>();
  for (const [path, entry] of files) {
    const hash = createHash('sha256');
    try {
      for await (const chunk of await zip.openReadStreamPromise(entry)) hash.update(chunk as Buffer);
    } catch (error) {
      throw new Error(`${path} cannot be unpacked: ${(error as Error).message}`);
    }
    hashes.set(path, hash.digest('hex'));
  }

  return {
    hashes,
    async read(path, mostBytes) {
      const entry = files.get(path);
      if (!entry) throw new Error('It is missing.');
      if (entry.uncompressedSize > mostBytes) throw new Error(`It is over ${mostBytes} bytes.`);
      return buffer(await zip.openReadStreamPromise(entry));
    },
  };
}

/** Rejects with the reason if the file is not a ZIP within the limits. */
export async function withArchive<Result>(
  file: string,
  examine: (archive: Archive) => Promise<Result>,
): Promise<Result> {
  const zip = await openPromise(file, { autoClose: false, strictFileNames: true });
  try {
    return await examine(await index(zip));
  } finally {
    zip.close();
  }
}
