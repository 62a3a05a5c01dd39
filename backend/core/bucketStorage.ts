import { AwsV4Signer } from 'aws4fetch';
import { createReadStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { pipeline, type Readable } from 'node:stream';
import type { BucketConfig } from './config';
import { AppError } from './errors';
import type { Storage } from './storage';

const STALL_MS = 30_000;

export function createBucketStorage({ url, ...credentials }: BucketConfig): Storage {
  const transport = url.startsWith('https:') ? https : http;
  const cache = new Map<string, ArrayBuffer>();

  /** Uses node:http, because fetch holds a streamed request body in memory. */
  async function call(method: string, key: string, headers = {}, body?: Readable): Promise<IncomingMessage> {
    try {
      const signed = await new AwsV4Signer({
        ...credentials,
        service: 's3',
        url: `${url}/${key}`,
        method,
        headers,
        cache,
      }).sign();
      const reply = await new Promise<IncomingMessage>((resolve, reject) => {
        const request = transport.request(
          signed.url,
          { method, headers: Object.fromEntries(signed.headers), timeout: STALL_MS },
          resolve,
        );
        request.on('error', reject).on('timeout', () => request.destroy(new Error('The bucket stalled.')));
        if (body) pipeline(body, request, (error) => error && reject(error));
        else request.end();
      });
      if (reply.statusCode! < 300 || (reply.statusCode === 404 && !body)) return reply;
      reply.resume();
      throw new Error(`The bucket answered ${method} with ${reply.statusCode}.`);
    } catch (cause) {
      throw new AppError('storageUnavailable', undefined, { cause });
    }
  }

  return {
    async keep({ key, sha256, sizeBytes }, tempPath) {
      const headers = { 'content-length': String(sizeBytes), 'x-amz-content-sha256': sha256 };
      (await call('PUT', key, headers, createReadStream(tempPath))).resume();
      await rm(tempPath, { force: true });
    },
    async open(key) {
      const reply = await call('GET', key);
      if (reply.statusCode !== 404) return reply;
      reply.resume();
      return null;
    },
    async remove(key) {
      (await call('DELETE', key)).resume();
    },
  };
}
