import type { Upload } from './upload.types';

/** `fetch` does not report the progress of a request's body. */
export const upload: Upload = ({ method, url, headers, body, signal, onProgress }) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded }) => onProgress(loaded);
    request.onload = () =>
      resolve({
        status: request.status,
        text: request.responseText,
        header: (name) => request.getResponseHeader(name),
      });
    request.onerror = request.onabort = () => reject(new Error('No reply'));
    signal.addEventListener('abort', () => request.abort());
    request.send(body && new Blob([body]));
  });
