/** The native halves of expo-file-system and its legacy API. The library's own JavaScript runs on top of them. */
import fs from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import { multipart } from '../../support/client';
import { disk, pathOf, uriOf } from './disk';
import { carry } from './network';

const statOf = (uri) => fs.statSync(pathOf(uri), { throwIfNoEntry: false });
const folders = () => ({ documentDirectory: `${uriOf(disk.documents)}/`, cacheDirectory: `${uriOf(disk.cache)}/` });

function refuseIfThere(uri) {
  if (statOf(uri)) throw new Error(`File '${uri}' already exists`);
}

export function fileSystemModule(run) {
  class Entry {
    uri;
    constructor(uri) {
      this.uri = uri;
    }
    validatePath() {
      if (!this.uri.startsWith('file://')) throw new Error(`URI is not absolute: ${this.uri}`);
      if (Platform.OS === 'android' && /[[\]^]/.test(this.uri)) throw new Error(`Illegal character in ${this.uri}`);
    }
    delete() {
      run.sync('deleting a file', () => fs.rmSync(pathOf(this.uri), { recursive: true }));
    }
  }

  class FileSystemDirectory extends Entry {
    constructor(uri) {
      super(uri.replace(/\/*$/, '/'));
    }
    get exists() {
      return statOf(this.uri)?.isDirectory() ?? false;
    }
    create({ intermediates = false, idempotent = false } = {}) {
      if (idempotent && this.exists) return;
      refuseIfThere(this.uri);
      run.sync('making a folder', () => fs.mkdirSync(pathOf(this.uri), { recursive: intermediates }));
    }
    listAsRecords() {
      return fs
        .readdirSync(pathOf(this.uri), { withFileTypes: true })
        .map((entry) => ({ isDirectory: entry.isDirectory(), uri: uriOf(path.join(pathOf(this.uri), entry.name)) }));
    }
  }

  function freePlace(file, target) {
    const uri = target instanceof FileSystemDirectory ? target.uri + path.basename(file.uri) : target.uri;
    refuseIfThere(uri);
    return uri;
  }

  class FileSystemFile extends Entry {
    get exists() {
      return statOf(this.uri)?.isFile() ?? false;
    }
    get size() {
      return statOf(this.uri)?.size ?? 0;
    }
    create({ intermediates = false, overwrite = false } = {}) {
      if (!overwrite) refuseIfThere(this.uri);
      run.sync('making a file', () => {
        if (intermediates) fs.mkdirSync(path.dirname(pathOf(this.uri)), { recursive: true });
        fs.writeFileSync(pathOf(this.uri), '');
      });
    }
    write(content, { encoding = 'utf8', append = false }: any = {}) {
      run.sync('writing a file', () => disk.write(this.uri, Buffer.from(content, encoding), append ? 'a' : 'w'));
    }
    copy(target) {
      run.sync('copying a file', () => disk.write(freePlace(this, target), disk.read(this.uri)));
    }
    move(target) {
      const uri = freePlace(this, target);
      run.sync('moving a file', () => fs.renameSync(pathOf(this.uri), pathOf(uri)));
      this.uri = uri;
    }
    bytesSync = () => new Uint8Array(disk.read(this.uri));
    textSync = () => disk.read(this.uri).toString();
    base64Sync = () => disk.read(this.uri).toString('base64');
    bytes = () => run.async('reading a file', this.bytesSync);
    text = () => run.async('reading a file', this.textSync);
    base64 = () => run.async('reading a file', this.base64Sync);
    open() {
      const descriptor = fs.openSync(pathOf(this.uri), 'r');
      const handle = {
        offset: 0,
        size: this.size,
        readBytes(length) {
          const bytes = new Uint8Array(Math.max(0, Math.min(length, handle.size - handle.offset)));
          handle.offset += fs.readSync(descriptor, bytes, { position: handle.offset });
          return bytes;
        },
        close: () => fs.closeSync(descriptor),
      };
      return handle;
    }
  }

  return { ...folders(), FileSystemFile, FileSystemDirectory };
}

const MULTIPART = 1;

function bodyOf(uri, { uploadType, parameters = {}, mimeType, headers }) {
  if (uploadType !== MULTIPART) return { body: disk.read(uri), headers };
  const form = multipart(parameters, { name: path.basename(uri), type: mimeType, bytes: disk.read(uri) });
  return { body: form.bytes, headers: { ...headers, 'content-type': form.contentType } };
}

/** The system gives header names as the server spelled them. */
const spelled = (headers) =>
  Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [name.replace(/\b\w/g, (letter) => letter.toUpperCase()), value]),
  );

export function legacyFileSystemModule(run) {
  const listeners = new Set<(event) => void>();
  const tasks = new Map();

  const upload = (url, uri, uuid, options) =>
    run.async(`${options.httpMethod} ${url}`, async () => {
      const task = tasks.get(uuid) ?? new AbortController();
      tasks.set(uuid, task);
      const { body, headers } = bodyOf(uri, options);
      const onProgress = (totalBytesSent) =>
        listeners.forEach((tell) => tell({ uuid, data: { totalBytesSent, totalBytesExpectedToSend: body.length } }));
      try {
        const reply = await carry(run, { method: options.httpMethod, url, headers, body, onProgress }, task.signal);
        return { status: reply.status, headers: spelled(reply.headers), body: reply.body.toString() };
      } catch (error) {
        if (task.signal.aborted) return null;
        throw error;
      }
    });

  return {
    ...folders(),
    addListener(_event, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    uploadTaskStartAsync: upload,
    uploadAsync: (url, uri, options) => upload(url, uri, Symbol(), options),
    networkTaskCancelAsync: (uuid) => run.async('cancelling an upload', () => tasks.get(uuid)?.abort()),
    downloadAsync: (url, uri, { headers }) =>
      run.async(`GET ${url}`, async () => {
        const reply = await carry(run, { method: 'GET', url, headers });
        disk.write(uri, reply.body);
        return { uri, status: reply.status, headers: spelled(reply.headers) };
      }),
  };
}
