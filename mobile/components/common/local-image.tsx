import { Image, type ImageProps } from '@/components/ui/image';
import { useLocalFileUri } from '@/hooks/common/use-local-file-uri';
import type { LocalFile } from '@/lib/upload/file-store';

/** A picked photo that is not uploaded yet. */
export function LocalImage({ file, ...props }: ImageProps & { file: LocalFile }) {
  const uri = useLocalFileUri(file.path);
  return <Image accessibilityLabel="" source={uri} draggable={false} {...props} />;
}
