import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { downloadAsync, FileSystemSessionType } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { api } from './api';
import type { Download } from './download.types';
import { cannotConnect, servedType } from './downloadReply';
import { fileNamed, removeIfThere } from './files.native';
import { sessionStore } from './session';

const downloads = (...parts: string[]): Directory => new Directory(Paths.cache, 'downloads', ...parts);

// Also when the session is ended from elsewhere, as for a lost phone.
sessionStore.subscribe(async ({ user }, before) => before.user && !user && removeIfThere(downloads()));

/** The file gets its name only once it is whole. Resolves with its type. */
async function downloadTo(whole: File, path: string): Promise<string> {
  const folder = whole.parentDirectory;
  folder.create({ intermediates: true, idempotent: true });
  const partial = new File(folder, `${randomUUID()}.part`);
  try {
    const type = await api.authorized(async (token) => {
      const reply = await downloadAsync(api.url(path), partial.uri, {
        headers: { authorization: `Bearer ${token}` },
        sessionType: FileSystemSessionType.FOREGROUND,
      }).catch(cannotConnect);
      const header = Object.entries(reply.headers).find(([key]) => key.toLowerCase() === 'content-type');
      return servedType(reply.status, header?.[1], () => partial.text());
    });
    removeIfThere(whole);
    new File(partial.uri).move(whole);
    return type;
  } finally {
    removeIfThere(partial);
  }
}

const ownFolder = (purpose: string): Directory => downloads(sessionStore.getState().user?.id ?? 'nobody', purpose);

export const fetchFile: Download['fetchFile'] = async (path) => {
  const file = fileNamed(ownFolder('shown'), path);
  if (!file.exists) await downloadTo(file, path);
  return file.uri;
};

/** Pictures stay for reading offline, until the session ends or the system wants the space. */
export const releaseFile: Download['releaseFile'] = () => undefined;

export const saveFile: Download['saveFile'] = async (path, name) => {
  const file = fileNamed(ownFolder('shared'), name);
  const mimeType = await downloadTo(file, path);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
};

export const openFile = saveFile;
