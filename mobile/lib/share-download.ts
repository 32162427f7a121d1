import { isAxiosError } from 'axios';
import { httpClient } from './api/http-client';
import { getServices, type SharedFile } from './services';

// A file can have many megabytes, which a slow link does not deliver within the standard timeout.
const DOWNLOAD_TIMEOUT_MS = 120_000;

/** A refusal arrives as bytes too, and `toAppError` needs its JSON. */
function decodeErrorBody(error: unknown): never {
  const response = isAxiosError(error) ? error.response : undefined;
  if (response && String(response.headers['content-type']).includes('json')) {
    response.data = JSON.parse(new TextDecoder().decode(response.data));
  }
  throw error;
}

/** Downloads an API `url` with the bearer token, and hands the file to the system's share sheet. */
export async function shareDownload(url: string, file: Omit<SharedFile, 'content'>): Promise<void> {
  const { data } = await httpClient
    .get<ArrayBuffer>(url, { responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS })
    .catch(decodeErrorBody);
  await getServices().shareFile({ ...file, content: new Uint8Array(data) });
}
