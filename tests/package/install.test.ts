/** Installs the package outside the checkout: the packed tarball, or PACKAGE_SOURCE, such as a git URL. */
import { execFile } from 'node:child_process';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { expectWholeRecord, forThisTest, newPdf, scratchFolder } from '../operations/support';
import { createClient } from '../support/client';
import { assignedJob, buildFirm, logAttempt, signAffidavit } from '../support/firm';
import { spawnServer } from '../support/process';

const npm = (args, cwd?) => promisify(execFile)('npm', args, { cwd });

test(
  'the installed command serves the web app and takes a job to a signed affidavit',
  { timeout: 900_000 },
  async () => {
    const folder = scratchFolder();
    if (!process.env.PACKAGE_SOURCE) await npm(['pack', '--pack-destination', folder]);
    const source = process.env.PACKAGE_SOURCE ?? `./${readdirSync(folder)[0]}`;
    writeFileSync(path.join(folder, 'package.json'), '{}');
    await npm(['install', '--prefer-offline', source], folder);
    const installed = (name) => path.join(folder, 'node_modules', name);
    expect(['expo', 'react-native', 'react', 'typescript'].filter((name) => existsSync(installed(name)))).toEqual([]);

    const server = await forThisTest(spawnServer({}, [installed('.bin/process-server-job'), 'serve']));
    const fetched = (url) => createClient(server).send('GET', url);
    const listed = String((await fetched('/app/service-worker.js')).bytes).match(/(?<=")(_expo|assets)\/[^"]+/g);
    for (const url of ['/app/', '/docs/', '/tiles/dark/5/9/11.png', ...listed.map((file) => `/app/${file}`)]) {
      expect((await fetched(url)).status, url).toBe(200);
    }

    const firm = await buildFirm(server);
    const job = await assignedJob(firm);
    await firm.server.upload('/evidence', ...newPdf(job));
    await logAttempt(firm.server, job, { outcome: 'servedPersonally' });
    await signAffidavit(firm.server, job);
    expect(await expectWholeRecord(firm.dispatcher, job.id)).toMatchObject({
      status: 'Completed',
      pinPrecision: 'zip',
    });
  },
);
