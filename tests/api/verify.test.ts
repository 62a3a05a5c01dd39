/** The offline check, with no server. The fixture is a packet from the first release, and is never made again. */
import fc from 'fast-check';
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { newKey } from '../support/device';
import {
  faultsIn,
  inFolder,
  mendedChain,
  recordsOf,
  resealed,
  unzip,
  verifyBytes,
  withRecords,
  withSumsMended,
  zip,
} from '../support/packets';
import { CLI } from '../support/process';
import { PACKET_LIMITS } from '@/backend/modules/proof/archive';

const PACKET = readFileSync('tests/fixtures/proof-packet-1.zip');
const FINGERPRINT = 'c9409f5e51da515cf46b839ff0e294464dd30a79af71a80a06563c73e219169c';
const TRUE_KEY = { keyFingerprint: FINGERPRINT };

const files = await unzip(PACKET);
const manifest = JSON.parse(String(files['manifest.json']));
const forger = newKey();

test('a packet from the first release verifies, also when another tool has packed it again', async () => {
  expect((await verifyBytes(PACKET, TRUE_KEY)).faults).toEqual([]);
  const backwards = Object.fromEntries(Object.entries(files).reverse());
  const repacked = await zip(backwards, (archive) => archive.addEmptyDirectory('records'));
  expect((await verifyBytes(repacked, TRUE_KEY)).faults).toEqual([]);
});

describe('tampering', () => {
  const anyPath = fc.constantFrom(...Object.keys(files).filter((path) => path !== 'SHA256SUMS'));
  const otherDigit = (digit) => String((Number(digit) + 1) % 6);
  const userIds = recordsOf(files, 'people').map(({ id }) => id);
  const VALUES = [
    [/-?\d\d\.\d{5}/g, (coordinate) => coordinate.replace(/\d$/, otherDigit)],
    [/\d{4}-\d\d-\d\dT\d\d:\d\d/g, (time) => time.replace(/\d$/, otherDigit)],
    [new RegExp(userIds.join('|'), 'g'), (userId) => userIds.find((id) => id !== userId)],
  ];

  /** Each alteration is what it says of itself, and the files that it leaves. */
  const alteration = (what, altered) => ({ altered, [fc.toStringMethod]: () => what });

  const valueEdits = VALUES.map(([pattern, change]: any) =>
    Object.keys(files)
      .filter((path) => /\.(jsonl?|csv|html)$/.test(path))
      .flatMap((path) => {
        const text = String(files[path]);
        return [...text.matchAll(pattern)].map(({ 0: value, index }) => {
          const edited = text.slice(0, index) + change(value) + text.slice(index + value.length);
          return alteration(`${value} at ${index} of ${path}`, { ...files, [path]: Buffer.from(edited) });
        });
      }),
  );

  const anyAlteration = fc.oneof(
    ...valueEdits.map((edits) => fc.constantFrom(...edits)),
    fc.tuple(anyPath, fc.nat(), fc.nat(7)).map(([path, place, bit]) => {
      const bytes = Buffer.from(files[path]);
      bytes[place % bytes.length] ^= 1 << bit;
      return alteration(`bit ${bit} of byte ${place % bytes.length} of ${path}`, { ...files, [path]: bytes });
    }),
    anyPath.map((path) => {
      const { [path]: removed, ...rest } = files;
      return alteration(`without ${path}`, rest);
    }),
    anyPath.map((path) => alteration(`with a copy of ${path}`, { ...files, [`${path}.2`]: files[path] })),
    fc
      .uniqueArray(anyPath, { minLength: 2, maxLength: 2 })
      .map(([a, b]) => alteration(`${a} and ${b} swapped`, { ...files, [a]: files[b], [b]: files[a] })),
    fc
      .tuple(
        fc.constantFrom('history', 'captures', 'devices', 'people'),
        fc.constantFrom('removed', 'doubled', 'moved'),
        fc.nat(),
      )
      .map(([name, how, pick]) => {
        const records = recordsOf(files, name);
        const place = pick % records.length;
        const [record] = how === 'doubled' ? [records[place]] : records.splice(place, 1);
        if (how !== 'removed') records.splice(place === 0 ? 1 : place - 1, 0, record);
        return alteration(`record ${place} of ${name} ${how}`, withRecords(files, name, records));
      }),
  );

  test('any one change fails: as it is, with SHA256SUMS mended, and signed again with another key', async () => {
    const failsEveryWay = fc.asyncProperty(anyAlteration, async ({ altered }) => {
      expect(await faultsIn(altered)).not.toEqual([]);
      expect(await faultsIn(withSumsMended(altered))).not.toEqual([]);
      expect(await faultsIn(resealed(altered, forger, manifest), TRUE_KEY)).not.toEqual([]);
    });
    await fc.assert(failsEveryWay, { seed: 5, numRuns: 80 });
    expect(await faultsIn(withSumsMended(files))).toEqual([]);
  });

  test('the chain and the device’s signature each name a moved coordinate, whoever signs the packet', async () => {
    const [first, ...rest] = recordsOf(files, 'captures');
    const moved = { ...first, statement: first.statement.replace('42.35945', '42.35946') };
    const attempt = `The attempt ${JSON.parse(first.statement).id} (history entry 4)`;
    expect(await faultsIn(resealed(withRecords(files, 'captures', [moved, ...rest]), forger))).toEqual(
      expect.arrayContaining([
        `${attempt} is not what the history recorded.`,
        `${attempt} does not match its device’s signature.`,
      ]),
    );
  });

  test.each([
    ['a missing entry', 'history', (all) => all.toSpliced(1, 1), /entry 3 does not follow/],
    ['a history cut short', 'history', (all) => all.slice(0, -1), /does not end with its head/],
    ['a changed time', 'history', (all) => all.with(0, { ...all[0], at: '2020' }), /entry 1 does not match its hash/],
    ['another author', 'history', (all) => all.with(3, { ...all[3], byUserId: 'x' }), /same item, job and person/],
    ['a missing capture', 'captures', (all) => all.slice(0, -1), /holds 6 records, and the history 7/],
    ['another’s key', 'devices', (all) => all.map((key) => ({ ...key, userId: 'x' })), /not its author’s/],
    ['a field nobody checks', 'people', (all) => all.with(0, { ...all[0], note: 'x' }), /line 1: .* canonical/],
  ])('%s is named', async (_, name, change, fault) => {
    const altered = withRecords(files, name, change(recordsOf(files, name)));
    expect(await faultsIn(resealed(altered, forger))).toContainEqual(expect.stringMatching(fault));
  });

  test('a packet forged from end to end holds together, and fails against what an affidavit prints', async () => {
    const original = recordsOf(files, 'history');
    const receipts = recordsOf(files, 'captures');
    const signing = original.findIndex(({ event }) => event.type === 'signed');
    function forge(entries) {
      const history = mendedChain(entries, receipts, forger);
      const { seq, hash } = history.at(-1);
      return resealed(withRecords(files, 'history', history), forger, { ...manifest, historyHead: { seq, hash } });
    }
    const forged = forge(original.slice(0, signing));
    expect(await faultsIn(forged)).toEqual([]);
    expect(await faultsIn(forged, TRUE_KEY)).toEqual([expect.stringContaining(forger.fingerprint)]);
    expect(await faultsIn(forged, { historyHash: original[signing - 1].hash })).toHaveLength(1);
    expect((await faultsIn(forge(original))).join()).toMatch(/over another history.*another server’s key/);
  });
});

describe('a hostile ZIP', () => {
  const CENTRAL = { signature: 'PK\x01\x02', size: 24, offset: 42, name: 46 };
  const renamed = (bytes, from, to) => Buffer.from(bytes.toString('latin1').replaceAll(from, to), 'latin1');
  const withFile = (name, options?) => zip(files, (archive) => archive.addBuffer(Buffer.alloc(999), name, options));

  /** A ZIP of compressed files whose entries in its index have a number changed. */
  async function claiming(field, value, names = ['a']) {
    const bytes = await zip({}, (archive) => names.forEach((name) => archive.addBuffer(Buffer.alloc(999), name)));
    for (let at = 0; (at = bytes.indexOf(CENTRAL.signature, at + 1, 'latin1')) > 0;)
      bytes.writeUInt32LE(value, at + field);
    return bytes;
  }

  async function withFileCount(count) {
    const bytes = await zip(files);
    bytes.writeUInt16LE(count, bytes.length - 12);
    return bytes;
  }

  const withHistory = (text) => zip({ ...files, 'records/history.jsonl': Buffer.from(text) });

  test.each([
    ['an empty file', () => Buffer.alloc(0), /not a zip file/],
    ['a cut download', () => PACKET.subarray(0, -100), /truncated/],
    ['a path out of the folder', async () => renamed(await withFile('up/x'), 'up/x', '../x'), /invalid relative path/],
    ['control codes in a name', () => withFile('a\u001b[2Jb'), /No packet has a file named/],
    ['a name that objects inherit', () => withFile('__proto__'), /__proto__ was added/],
    ['one name twice', () => withFile('summary.html'), /summary.html is in it twice/],
    ['a link', () => withFile('link', { mode: 0o120777 }), /link is not a plain file/],
    [
      'a file with another name in its own header',
      async () =>
        Buffer.from((await zip(files)).toString('latin1').replace('history.jsonl', 'mystery.jsonl'), 'latin1'),
      /in two ways/,
    ],
    ['a file left out of the index', () => withFileCount(Object.keys(files).length - 1), /hidden data/],
    ['files that share their bytes', () => claiming(CENTRAL.offset, 0, ['a', 'b']), /overlapping/],
    ['too many files', () => withFileCount(PACKET_LIMITS.files + 1), /more than 50000 files/],
    ['a huge file', () => claiming(CENTRAL.size, PACKET_LIMITS.fileBytes + 1), /over 128 MiB/],
    [
      'many large files',
      () => claiming(CENTRAL.size, PACKET_LIMITS.fileBytes, ['a', 'b', 'c']),
      /far more than its own size/,
    ],
    ['a file larger than it says', () => claiming(CENTRAL.size, 10), /a cannot be unpacked: too many bytes/],
    ['deep nesting', () => withHistory(`${'['.repeat(200_000)}${']'.repeat(200_000)}\n`), /history.jsonl: line 1/],
    ['an endless line', () => withHistory(`${' '.repeat(PACKET_LIMITS.lineChars + 1)}\n`), /too long/],
    ['endless lines', () => withHistory('\n'.repeat(PACKET_LIMITS.lines + 1)), /more than 50000 lines/],
    ['a later format', () => zip(resealed(files, forger, { ...manifest, packetFormat: 2 })), /Try a newer one/],
  ])('%s is refused, with the reason', async (_, make, reason) => {
    expect((await verifyBytes(await make())).faults.join('\n')).toMatch(reason);
  });

  test('damage anywhere in the ZIP gets a verdict, and passes only if every file is still as it was', async () => {
    const headers = [...PACKET.toString('latin1').matchAll(/PK(\x01\x02|\x03\x04|\x05\x06)/g)].map(
      ({ index }) => index,
    );
    const inHeader = fc.tuple(fc.constantFrom(...headers), fc.nat(60)).map(([start, offset]) => start + offset);
    const splash = fc.tuple(
      fc.oneof(inHeader, inHeader, fc.nat(PACKET.length)),
      fc.uint8Array({ minLength: 1, maxLength: 4 }),
    );
    const getsVerdict = fc.asyncProperty(fc.array(splash, { minLength: 1, maxLength: 3 }), async (splashes) => {
      const bytes = Buffer.from(PACKET);
      for (const [place, noise] of splashes) Buffer.from(noise).copy(bytes, place);
      const { faults } = await verifyBytes(bytes, TRUE_KEY);
      if (faults.length === 0)
        expect(String(withSumsMended(await unzip(bytes)).SHA256SUMS)).toBe(String(files.SHA256SUMS));
    });
    await fc.assert(getsVerdict, { seed: 5, numRuns: 150 });
  });
});

describe('the verify command', () => {
  const run = (bytes, ...args) =>
    inFolder({ 'my packet.zip': bytes }, (cwd) => {
      const { status, stdout, stderr } = spawnSync(process.execPath, [CLI, 'verify', 'my packet.zip', ...args], {
        cwd,
        env: {},
      });
      expect(readdirSync(cwd)).toEqual(['my packet.zip']);
      return { status, output: `${stdout}${stderr}` };
    });
  const ending = (status, pattern) => ({ status, output: expect.stringMatching(pattern) });

  test('says that the origin is unconfirmed until it is given the key, however that is typed', async () => {
    expect(await run(PACKET)).toEqual(ending(0, /no device signature[^]*Origin +unconfirmed[^]*^OK/m));
    const asTyped = FINGERPRINT.toUpperCase().replace(/.{4}/g, '$& ');
    const confirmed = await run(PACKET, '--key', asTyped, '--history', manifest.historyHead.hash);
    expect(confirmed).toEqual(ending(0, /has the hash given[^]*Origin +confirmed/));
  });

  test('fails on another key, and on a key that is empty', async () => {
    expect(await run(PACKET, '--key', forger.fingerprint)).toEqual(ending(1, /FAILED[^]*not with the one given/));
    expect(await run(PACKET, '--key', '')).toEqual(ending(1, /--key takes the 64/));
  });

  test('names what fails, and prints nothing of a packet’s that could pass for its own verdict', async () => {
    const listing = JSON.stringify({ ...manifest, files: { ...manifest.files, '\u001b[2J\nOK: fine': FINGERPRINT } });
    const altered = { ...files, 'attempts.csv': Buffer.from('x'), 'manifest.json': Buffer.from(listing) };
    const { status, output } = await run(await zip(altered));
    expect({ status, output }).toEqual(ending(1, /attempts.csv has changed/));
    expect(output).not.toMatch(/\u001b|^OK/m);
  });
});
