import { randomUUID } from 'expo-crypto';
import { upload } from '@/services/upload';
import { api, readReply } from './api';
import { cannotConnect } from './downloadReply';
import { multipart } from './multipart';
import { STALL_MS } from './queue/exchange';

interface Form {
  fields?: object;
  file?: Parameters<typeof multipart>[2];
}

/** Sends a multipart form now, outside the queue, and only as this user. Only a stall times out. */
export function postForm<Reply>(path: string, { fields = {}, file }: Form, userId: string): Promise<Reply> {
  const boundary = randomUUID();
  const body = multipart(boundary, fields, file);
  return api.authorized(async (token) => {
    const stall = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const expectMore = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => stall.abort(), STALL_MS);
    };
    expectMore();
    const { status, text } = await upload({
      method: 'POST',
      url: api.url(path),
      headers: { authorization: `Bearer ${token}`, 'content-type': `multipart/form-data; boundary=${boundary}` },
      body,
      signal: stall.signal,
      onProgress: expectMore,
    })
      .catch(cannotConnect)
      .finally(() => clearTimeout(timer));
    return readReply<Reply>(status, text);
  }, userId);
}
