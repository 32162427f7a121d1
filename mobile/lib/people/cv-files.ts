import { getDocumentAsync } from 'expo-document-picker';
import { httpClient } from '../api/http-client';
import { getServices } from '../services';
import type { LocalFile } from '../upload/file-store';
import { importLocalFile } from '../upload/local-files';

const PDF_TYPE = 'application/pdf';
// A CV can have 20 MB, which a slow link does not deliver within the standard request timeout.
const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Resolves with undefined when the member closes the picker. */
export async function pickCvFile(accountId: string): Promise<LocalFile | undefined> {
  const { assets } = await getDocumentAsync({ type: PDF_TYPE });
  const uri = assets?.[0]?.uri;
  return uri ? importLocalFile(accountId, uri) : undefined;
}

/** Downloads the PDF with the bearer token, and hands it to the system's share sheet. */
export async function shareCvFile(url: string): Promise<void> {
  const { data } = await httpClient.get<ArrayBuffer>(url, {
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  const content = new Uint8Array(data);
  await getServices().shareFile({ name: 'cv.pdf', mimeType: PDF_TYPE, content });
}
