import { getDocumentAsync } from 'expo-document-picker';
import { shareDownload } from '../share-download';
import type { LocalFile } from '../upload/file-store';
import { importLocalFile } from '../upload/local-files';

const PDF_TYPE = 'application/pdf';

/** Resolves with undefined when the member closes the picker. */
export async function pickCvFile(accountId: string): Promise<LocalFile | undefined> {
  const { assets } = await getDocumentAsync({ type: PDF_TYPE });
  const uri = assets?.[0]?.uri;
  return uri ? importLocalFile(accountId, uri) : undefined;
}

export function shareCvFile(url: string): Promise<void> {
  return shareDownload(url, { name: 'cv.pdf', mimeType: PDF_TYPE });
}
