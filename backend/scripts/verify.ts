import { parseArgs } from 'node:util';
import { OperatorError } from '../core/config';
import { fingerprintOf } from '../core/crypto';
import { entriesOf, wasSigned } from '../modules/proof/audit';
import { affidavitPath } from '../modules/proof/format';
import { verifyPacket, type Expected, type Packet } from '../modules/proof/verify';
import { typedPath } from './arguments';
import { countOf } from '@/domain/text';

const USAGE = 'Usage: process-server-job verify PACKET.zip [--key FINGERPRINT] [--history HASH]';
const MOST_LISTED = 100;
const LINE_CHARS = 400;

/** Copied from paper or a PDF, a hash comes with spaces, colons, line breaks or capitals. */
function typedHash(option: string, typed: string | undefined): string | undefined {
  const hash = typed?.replace(/[\s:-]/g, '').toLowerCase();
  if (hash === undefined || /^[0-9a-f]{64}$/.test(hash)) return hash;
  throw new OperatorError(`${option} takes the 64 hexadecimal digits printed on the affidavit.`);
}

function readArguments(args: string[]): { file: string; key?: string; history?: string } {
  try {
    const options = { key: { type: 'string' }, history: { type: 'string' } } as const;
    const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
    if (positionals.length !== 1) throw new Error('Name one packet.');
    return { ...values, file: typedPath(positionals[0]!) };
  } catch (error) {
    throw new OperatorError(`${(error as Error).message}\n${USAGE}`);
  }
}

/** A packet's own text must not move the cursor, or start a line that reads as ours. */
function print(lines: string[]): void {
  for (const line of lines) console.log(line.slice(0, LINE_CHARS).replace(/[\p{C}\p{Zl}\p{Zp}]/gu, '\ufffd'));
}

function listed(lines: string[]): string[] {
  const rest = lines.length > MOST_LISTED ? [`and ${lines.length - MOST_LISTED} more`] : [];
  return [...lines.slice(0, MOST_LISTED), ...rest].map((line) => `  - ${line}`);
}

function describe(packet: Packet, { keyFingerprint, historyHash }: Expected): string[] {
  const { history, captures } = packet;
  const unsigned = entriesOf(history, 'captured').flatMap(({ seq, event }, place) => {
    const receipt = captures[place]!;
    const how = receipt.signature ? 'a device signature that did not verify' : 'no device signature';
    return wasSigned(receipt) ? [] : `The ${event.kind} at entry ${seq} reached the server with ${how}.`;
  });
  const anchor = history.find(({ hash }) => hash === historyHash);
  return [
    `Job         ${packet.jobId}, exported ${packet.exportedAt}`,
    `Files       ${packet.hashes.size}, all as signed`,
    `History     unbroken to entry ${history.length}${anchor ? `; entry ${anchor.seq} has the hash given` : ''}`,
    `Captures    ${captures.length}, all as received; ${captures.length - unsigned.length} signed on a device`,
    ...listed(unsigned),
    ...entriesOf(history, 'signed').map(
      ({ seq, event }) => `Affidavit   ${affidavitPath(seq)}, SHA-256 ${event.sha256}`,
    ),
    `Server key  ${fingerprintOf(packet.serverKey)}`,
    keyFingerprint
      ? 'Origin      confirmed: that is the key given'
      : 'Origin      unconfirmed: anyone can make a packet. Add --key with the server key on a filed affidavit.',
    '',
    'OK: the packet is whole and unchanged.',
  ];
}

export async function verifyCommand(args: string[]): Promise<number> {
  const { file, key, history } = readArguments(args);
  const expected = { keyFingerprint: typedHash('--key', key), historyHash: typedHash('--history', history) };
  const { faults, packet } = await verifyPacket(file, expected);
  const holds = packet !== null && faults.length === 0;
  print(holds ? describe(packet, expected) : [`FAILED: ${countOf(faults.length, 'fault')}.`, ...listed(faults)]);
  return holds ? 0 : 1;
}
