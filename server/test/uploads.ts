import type { ApiClient } from './api-client';
import { waitUntilProcessed } from './jobs';
import type { TestServer } from './test-server';

export function sendTusRequest(
  client: ApiClient,
  method: string,
  path: string,
  headers: Record<string, string> = {},
  body?: Uint8Array,
) {
  return fetch(client.baseUrl + path, {
    method,
    headers: { authorization: `Bearer ${client.token}`, 'tus-resumable': '1.0.0', ...headers },
    body: body && new Uint8Array(body),
  });
}

export async function createUpload(client: ApiClient, size: number): Promise<string> {
  const response = await sendTusRequest(client, 'POST', '/media', {
    'upload-length': String(size),
  });
  const body = (await response.json()) as { key: string };
  if (!response.ok) throw Object.assign(new Error(`POST /media: ${response.status}`), body);
  return body.key;
}

export function sendChunk(client: ApiClient, key: string, offset: number, chunk: Uint8Array) {
  const headers = {
    'upload-offset': String(offset),
    'content-type': 'application/offset+octet-stream',
  };
  return sendTusRequest(client, 'PATCH', `/media/${key}`, headers, chunk);
}

/** Uploads `bytes` and returns the key. The media stays `processing` until its job runs. */
export async function uploadMedia(client: ApiClient, bytes: Uint8Array): Promise<string> {
  const key = await createUpload(client, bytes.length);
  const response = await sendChunk(client, key, 0, bytes);
  if (!response.ok) throw new Error(`PATCH /media/${key}: ${await response.text()}`);
  return key;
}

/** Uploads `bytes`, runs jobs until processing has ended, and returns the key. */
export async function uploadProcessedMedia(
  server: Pick<TestServer, 'runQueuedJobs'>,
  client: ApiClient,
  bytes: Uint8Array,
) {
  const key = await uploadMedia(client, bytes);
  await waitUntilProcessed(server, () => client.get(`/media/${key}/status`));
  return key;
}
