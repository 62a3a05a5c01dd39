import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { createUploadTask, FileSystemSessionType, FileSystemUploadType } from 'expo-file-system/legacy';
import { removeIfThere, writeFile } from './files.native';
import type { Bytes } from './files.types';
import type { Upload, WireReply, WireRequest } from './upload.types';

const staging = (): Directory => new Directory(Paths.cache, 'outbox-sending');
/** What a killed run left there goes once only, because several uploads can be under way together. */
let swept = false;

/** The system's uploader takes only files. Null on a full disk, which must not stop the sending that empties it. */
function stage(body: Bytes): File | null {
  const file = new File(staging(), randomUUID());
  try {
    if (!swept) removeIfThere(staging());
    swept = true;
    writeFile(file, body);
    return file;
  } catch {
    removeIfThere(file);
    return null;
  }
}

async function withoutProgress({ method, url, headers, body, signal }: WireRequest): Promise<WireReply> {
  const response = await fetch(url, { method, headers, body, signal });
  return { status: response.status, text: await response.text(), header: (name) => response.headers.get(name) };
}

export const upload: Upload = async (request) => {
  const { method, url, headers, body, signal, onProgress } = request;
  const file = body && stage(body);
  if (!file || method === 'HEAD') return withoutProgress(request);

  const task = createUploadTask(
    url,
    file.uri,
    // iOS's background session would retry a dead request for ever.
    {
      httpMethod: method,
      headers,
      uploadType: FileSystemUploadType.BINARY_CONTENT,
      sessionType: FileSystemSessionType.FOREGROUND,
    },
    ({ totalBytesSent }) => onProgress(totalBytesSent),
  );
  const cancel = (): void => void task.cancelAsync().catch(() => {});
  signal.addEventListener('abort', cancel);
  try {
    const result = await task.uploadAsync();
    if (!result) throw new Error('Cancelled');
    const received = new Map(Object.entries(result.headers).map(([name, value]) => [name.toLowerCase(), value]));
    return { status: result.status, text: result.body, header: (name) => received.get(name) ?? null };
  } catch (error) {
    // A task that fails keeps its progress listener until it is cancelled.
    cancel();
    throw error;
  } finally {
    removeIfThere(file);
  }
};
