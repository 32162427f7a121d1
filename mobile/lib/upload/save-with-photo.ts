import type { PhotoValue } from '@/schema/photo.schema';
import { deleteLocalFile } from './local-files';
import { uploadAndProcessFile } from './upload-and-process';

/** Calls `save` with a new photo's media key, null for no photo, or undefined when unchanged. */
export async function saveWithPhoto<Result>(
  photo: PhotoValue,
  save: (mediaKey: string | null | undefined) => Promise<Result>,
): Promise<Result> {
  if (photo === null) return save(null);
  if (typeof photo === 'string') return save(undefined);
  const result = await save(await uploadAndProcessFile(photo));
  await deleteLocalFile(photo);
  return result;
}
