import { Image as ExpoImage } from 'expo-image';
import type { ComponentProps } from 'react';
import { withUniwind } from 'uniwind';
import { getMediaSource } from '@/lib/api/http-client';

export const Image = withUniwind(ExpoImage);

export type ImageProps = Omit<ComponentProps<typeof Image>, 'source' | 'placeholder'>;

/** An image served by the API, with its ThumbHash `placeholder` shown until it loads. */
export function RemoteImage({
  url,
  placeholder,
  ...props
}: ImageProps & { url: string; placeholder?: string }) {
  return (
    <Image
      accessibilityLabel=""
      source={getMediaSource(url)}
      placeholder={placeholder ? { thumbhash: placeholder } : undefined}
      placeholderContentFit={props.contentFit ?? 'cover'}
      recyclingKey={url}
      draggable={false}
      {...props}
    />
  );
}
