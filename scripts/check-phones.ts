/** All that can be checked of the phone apps without a platform SDK: their bundles, permissions and native modules. */
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expo } from './expo';
import { devDependencies } from '@/package.json';

const scratch = mkdtempSync(path.join(tmpdir(), 'process-server-job-phones-'));
const filesIn = (folder: string): string[] =>
  readdirSync(path.join(scratch, folder), { recursive: true, encoding: 'utf8' }).map((file) =>
    path.join(scratch, folder, file),
  );

function checkBundles(): void {
  expo([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--no-bytecode',
    '--no-minify',
    '--output-dir',
    path.join(scratch, 'export'),
  ]);
  for (const platform of ['ios', 'android']) {
    assert.equal(filesIn(`export/_expo/static/js/${platform}`).length, 1, `There is one ${platform} bundle.`);
  }
}

function checkPermissions(): void {
  for (const name of ['package.json', 'app.config.ts', 'assets'])
    cpSync(name, path.join(scratch, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(scratch, 'node_modules'));
  expo(['prebuild', '--no-install'], {}, scratch);

  const plist = readFileSync(
    filesIn('ios').find((file) => path.basename(file) === 'Info.plist')!,
    'utf8',
  );
  assert.deepEqual(plist.match(/NS\w+UsageDescription/g)?.sort(), [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  assert.doesNotMatch(plist, /<string>(location|audio)<\/string>/, 'iOS has no background location or audio.');

  const manifest = readFileSync(path.join(scratch, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
  for (const name of ['ACCESS_BACKGROUND_LOCATION', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']) {
    assert.match(
      manifest,
      new RegExp(`${name}" tools:node="remove"`),
      `Android removes ${name}, whichever library asks.`,
    );
  }
  assert.doesNotMatch(manifest, /FOREGROUND_SERVICE_LOCATION|usesCleartextTraffic="true"/);
  assert.match(manifest, /allowBackup="false"/);
}

/** The phone's libraries are development dependencies, so that a firm's server does not install them. */
function checkAutolinking(): void {
  const linked = ['resolve', 'react-native-config']
    .map((command) => execSync(`npx expo-modules-autolinking ${command} --platform android --json`))
    .join();
  const native = Object.keys(devDependencies).filter((name) => existsSync(`node_modules/${name}/android/build.gradle`));
  assert.ok(native.includes('expo-location'));
  assert.deepEqual(
    native.filter((name) => !linked.includes(`"${name}"`)),
    [],
  );
}

try {
  for (const check of [checkBundles, checkPermissions, checkAutolinking]) {
    check();
    console.log(`${check.name}: passed`);
  }
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
