/**
 * A phone may be updated with work unsent. Each folder in tests/fixtures/queues was written by a release of the app,
 * and is never edited: a new stored format adds a folder.
 */
import fs from 'node:fs';
import path from 'node:path';
import { assignedJob } from '../support/firm';
import { keptFiles, outbox, outboxView } from './support/outbox';
import { phone } from './support/phone';
import { withServer } from './support/server';
import { verifyText } from '@/backend/core/crypto';
import { captureInputs } from '@/domain/capture';
import { captureStatement } from '@/domain/signing';

const FIXTURES = 'tests/fixtures/queues';
const world = withServer();

test.each(fs.readdirSync(FIXTURES))('a queue stored as %s opens and is sent', async (name) => {
  const folder = path.resolve(FIXTURES, name);
  const { userId, jobId, port, storage } = JSON.parse(fs.readFileSync(path.join(folder, 'phone.json'), 'utf8'));
  const entries = storage.map(([, text]) => JSON.parse(text));
  for (const { kind, input } of entries.filter(({ sealed }) => sealed)) {
    const statement = captureStatement(kind, userId, jobId, captureInputs[kind].parse(input));
    expect(verifyText(input.publicKey, statement, input.signature)).toBe(true);
  }

  // This server has its own port and its own id for the user, which is why the signatures are checked above.
  const here = (text) =>
    text.replaceAll(userId, world.firm.server.id).replaceAll(`_3a${port}`, `_3a${world.server.env.PORT}`);
  await assignedJob(world.firm, { id: jobId });
  await phone.signIn(world.server, world.firm.server);
  phone.kill();
  for (const [key, text] of storage) phone.storage.set(here(key), here(text));
  for (const { file } of entries.filter(({ file, receipt }) => file && !receipt))
    fs.cpSync(path.join(folder, path.basename(file.path)), path.join(phone.disk.documents, 'outbox', here(file.path)));

  await phone.relaunch();
  await outbox().drain();
  expect(outboxView()).toMatchObject({ unreadable: 0, unsent: [{ state: 'failed' }] });
  await outbox().retry(outboxView().unsent[0].id);

  const { attempts, scans, evidence } = await world.firm.dispatcher.get(`/jobs/${jobId}`);
  const facts = ({ id, at, lat, notes, code, caption, sha256 }) => [id, [at, lat, notes || code || caption, sha256]];
  expect(Object.fromEntries([...attempts, ...scans, ...evidence].map(facts))).toEqual(
    Object.fromEntries(entries.filter(({ receipt }) => !receipt).map(({ input }) => facts(input))),
  );
  expect([outboxView().sent.length, keptFiles()]).toEqual([entries.length, []]);
});
