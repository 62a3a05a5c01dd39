import http from 'node:http';

/**
 * A user of the HTTP API, over node:http so that it also works where a test has replaced `fetch`.
 * `send` gives `{ status, headers, body, bytes }`. `get`, `post`, `patch`, `delete` and `upload` give the body, and
 * throw on a refusal. `server.checkReply`, where there is one, holds each reply against the route table.
 */
export function createClient(server, token?) {
  const client = {
    token,
    async send(method, path, body?, headers = {}) {
      const raw = body === undefined || Buffer.isBuffer(body);
      const payload = raw ? body : Buffer.from(JSON.stringify(body));
      const reply = await exchange(server.url + path, method, payload, {
        ...(client.token && { authorization: `Bearer ${client.token}` }),
        ...(!raw && { 'content-type': 'application/json' }),
        ...(payload && { 'content-length': payload.length }),
        ...headers,
      });
      server.checkReply?.(method, path, reply);
      return reply;
    },
    /** `file` is `{ bytes, name, type }`. */
    sendForm(path, fields, file?) {
      const { bytes, contentType } = multipart(fields, file);
      return client.send('POST', path, bytes, { 'content-type': contentType });
    },
    get: (path) => accepted(path, client.send('GET', path)),
    post: (path, body = {}) => accepted(path, client.send('POST', path, body)),
    patch: (path, body) => accepted(path, client.send('PATCH', path, body)),
    delete: (path) => accepted(path, client.send('DELETE', path)),
    upload: (path, fields, file?) => accepted(path, client.sendForm(path, fields, file)),
  };
  return client;
}

async function accepted(path, sending) {
  const { status, body } = await sending;
  if (status >= 300) throw new Error(`${path} answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

function exchange(url, method, payload, headers): Promise<any> {
  return new Promise((resolve, reject) => {
    const request = http.request(url, { method, headers }, (response) => {
      const chunks = [];
      response.on('data', (chunk) => chunks.push(chunk)).on('error', reject);
      response.on('end', () => {
        const bytes = Buffer.concat(chunks);
        const isJson = bytes.length > 0 && response.headers['content-type']?.includes('json');
        resolve({
          status: response.statusCode,
          headers: response.headers,
          bytes,
          body: isJson ? JSON.parse(bytes.toString()) : undefined,
        });
      });
    });
    request.on('error', reject).end(payload);
  });
}

export function multipart(fields, file?) {
  const boundary = 'b0undary-7c1f4e9a2d';
  const part = (disposition, content) => [
    `--${boundary}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`,
    content,
    '\r\n',
  ];
  const parts = Object.entries(fields)
    .filter(([, value]) => value != null)
    .flatMap(([name, value]) => part(`name="${name}"`, String(value)));
  if (file) {
    const { name = 'photo.jpg', type = 'image/jpeg', bytes } = file;
    parts.push(...part(`name="file"; filename="${name}"\r\nContent-Type: ${type}`, bytes));
  }
  return {
    bytes: Buffer.concat([...parts, `--${boundary}--\r\n`].map((piece) => Buffer.from(piece))),
    contentType: `multipart/form-data; boundary=${boundary}`,
  };
}
