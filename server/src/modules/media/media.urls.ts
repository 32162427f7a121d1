import type { VisualMedia } from '@eloba/contract/media';
import type { ServerContext } from '../../platform/context';
import { MEDIA_FILES, type MediaVariant } from '../../platform/transcoder/output';
import type { MediaRow } from './media.tables';

export type VisualMediaFields = Pick<MediaRow, 'key' | 'kind' | 'width' | 'height' | 'placeholder'>;

export function buildMediaUrl(context: ServerContext, key: string, variant: MediaVariant): string {
  return `${context.config.PUBLIC_URL}/files/${key}/${MEDIA_FILES[variant].name}`;
}

/** The fields that a parent record copies into a jsonb column, so that its lists need no join. */
export function pickVisualFields(row: MediaRow): VisualMediaFields {
  const { key, kind, width, height, placeholder } = row;
  return { key, kind, width, height, placeholder };
}

export function toVisualMedia(context: ServerContext, fields: VisualMediaFields): VisualMedia {
  return {
    url: buildMediaUrl(context, fields.key, fields.kind === 'video' ? 'video' : 'image'),
    thumbnailUrl: buildMediaUrl(context, fields.key, 'thumbnail'),
    width: fields.width ?? 0,
    height: fields.height ?? 0,
    placeholder: fields.placeholder ?? '',
  };
}
