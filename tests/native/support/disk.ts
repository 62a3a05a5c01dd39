/** The app's container, in a real temporary folder. */
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';

const newContainer = () => path.join(tmpdir(), `psj-phone-${randomUUID()}`);
let container = newContainer();

function folder(name) {
  fs.mkdirSync(path.join(container, name), { recursive: true });
  return path.join(container, name);
}

export const uriOf = (file) => pathToFileURL(file).href;

/** An app can reach nothing outside its container. */
export const pathOf = (uri) => (fileURLToPath(uri).startsWith(container) ? fileURLToPath(uri) : '');

export const disk = {
  /** Files and AsyncStorage refuse every write. */
  full: false,
  /** No file can grow beyond this. */
  freeBytes: Infinity,
  get documents() {
    return folder('Documents');
  },
  get cache() {
    return folder('Caches');
  },
  /** Leaves a file in the cache folder, as a camera or a picker does. Returns its URI. */
  put(bytes, name = `${randomUUID()}.jpg`) {
    fs.writeFileSync(path.join(disk.cache, name), bytes);
    return uriOf(path.join(disk.cache, name));
  },
  read: (uri) => fs.readFileSync(pathOf(uri)),
  /** Android writes what fits and reports an error only if nothing did. */
  write(uri, bytes, flag = 'w') {
    const fitting = bytes.subarray(0, disk.full ? 0 : disk.freeBytes);
    fs.writeFileSync(pathOf(uri), fitting, { flag });
    if (disk.full || (fitting.length < bytes.length && Platform.OS === 'ios'))
      throw new Error('ENOSPC (No space left on device)');
  },
  /** The full paths of all files under a folder. */
  filesIn: (under) =>
    fs
      .readdirSync(under, { recursive: true, encoding: 'utf8' })
      .map((name) => path.join(under, name))
      .filter((file) => fs.statSync(file).isFile()),
  emptyCache: () => fs.rmSync(disk.cache, { recursive: true }),
  /** As iOS does when the app is updated. */
  moveContainer() {
    const moved = newContainer();
    fs.renameSync(container, moved);
    container = moved;
  },
  erase() {
    fs.rmSync(container, { recursive: true, force: true });
    Object.assign(disk, { full: false, freeBytes: Infinity });
  },
};
