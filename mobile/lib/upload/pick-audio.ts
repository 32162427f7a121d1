import { getDocumentAsync } from 'expo-document-picker';
import { importLocalFile } from './local-files';

/** Opens the system file picker. `baseName` is the file's name without its extension. */
export async function pickAudio(accountId: string) {
  const { assets } = await getDocumentAsync({ type: 'audio/*', base64: false });
  const audio = assets?.[0];
  if (!audio) return undefined;
  const file = await importLocalFile(accountId, audio.uri);
  return { file, baseName: audio.name.replace(/\.\w+$/, '') };
}
