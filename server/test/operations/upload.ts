import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** A POST whose body the test sends in its own time. It is chunked unless `headers` give a length. */
export function startUpload(server, path, headers) {
  const upload = request(server.url + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', connection: 'keep-alive', ...headers },
    agent: false,
  });
  onTestFinished(() => void upload.destroy());
  const answer = new Promise((resolve) => {
    upload.on('error', () => resolve({ status: 'cut off' }));
    upload.on('response', async (response) => {
      resolve({ status: response.statusCode, headers: response.headers, body: await text(response).catch(String) });
    });
  });
  return Object.assign(upload, { answer });
}
