import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { downloadAsync, FileSystemSessionType } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from '@/domain/fileType';
import { api } from './api';
import type { Download } from './download.types';
import { cannotConnect, servedType } from './downloadReply';
import { session, sessionStore } from './session';

const downloads = (...parts: string[]): Directory => new Directory(Paths.cache, 'downloads', ...parts);

session.onSignOut(async () => {
  if (downloads().exists) downloads().delete();
});

/** The file gets its name only once it is whole. Resolves with its type. */
async function downloadTo(folder: Directory, name: string, path: string): Promise<string> {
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
    const whole = new File(folder, name);
    if (whole.exists) whole.delete();
    new File(partial.uri).move(whole);
    return type;
  } finally {
    if (partial.exists) partial.delete();
  }
}

const ownFolder = (purpose: string): Directory => downloads(sessionStore.getState().user?.id ?? 'nobody', purpose);

export const fetchFile: Download['fetchFile'] = async (path) => {
  const folder = ownFolder('shown');
  const name = safeFileName(path);
  if (!new File(folder, name).exists) await downloadTo(folder, name, path);
  return new File(folder, name).uri;
};

/** Pictures stay for reading offline, until sign-out or until the system wants the space. */
export const releaseFile: Download['releaseFile'] = () => undefined;

export const saveFile: Download['saveFile'] = async (path, name) => {
  const folder = ownFolder('shared');
  const fileName = safeFileName(name);
  const mimeType = await downloadTo(folder, fileName, path);
  await shareAsync(new File(folder, fileName).uri, { mimeType, dialogTitle: name });
};

export const openFile = saveFile;
