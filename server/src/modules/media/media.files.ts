import { and, eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import type { ServerContext } from '../../platform/context';
import { ApiError, requireRow } from '../../platform/errors';
import type { MediaAccess } from '../../platform/module';
import { MEDIA_FILES } from '../../platform/transcoder/output';
import type { Viewer } from '../../platform/viewer';
import { media, type MediaRow } from './media.tables';

// Files never change, but a shared cache must stop serving a removed one within the hour.
const CACHE_CONTROL = {
  public: 'public, max-age=2592000, s-maxage=3600, immutable',
  private: 'private, max-age=2592000, immutable',
};

export async function getReadyMedia(context: ServerContext, key: string): Promise<MediaRow> {
  const rows = await context.db
    .select()
    .from(media)
    .where(and(eq(media.key, key), eq(media.status, 'ready')));
  return requireRow(rows, 'File');
}

/** Asks the parent's module who may fetch `row`. The owner always may. */
export async function resolveMediaAccess(
  context: ServerContext,
  row: MediaRow,
  viewer: Viewer | null,
): Promise<MediaAccess> {
  const { parentType, parentId } = row;
  if (parentType && parentId) {
    for (const module of context.modules) {
      const access = await module.mediaAccess?.[parentType]?.(context, viewer, parentId);
      if (access && access !== 'denied') return access;
    }
  }
  return viewer && viewer.id === row.ownerId ? 'private' : 'denied';
}

/** Streams one processed file, honouring a single `Range`. */
export async function sendMediaFile(
  context: ServerContext,
  reply: FastifyReply,
  file: { row: MediaRow; fileName: string; access: MediaAccess },
) {
  const { row, fileName, access } = file;
  const format = Object.values(MEDIA_FILES).find(({ name }) => name === fileName);
  const size = row.fileSizes[fileName];
  if (access === 'denied' || !format || !size) throw new ApiError('not_found', 'File not found.');

  const ranges = parseRange(size, reply.request.headers.range ?? '', { combine: true });
  if (ranges === -1) return reply.status(416).header('Content-Range', `bytes */${size}`).send();
  const range = ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined;

  const stream = await context.storage.readFile(row.key, fileName, range);
  reply.headers({
    'Content-Type': format.contentType,
    'Content-Length': range ? range.end - range.start + 1 : size,
    'Accept-Ranges': 'bytes',
    'Cache-Control': CACHE_CONTROL[access],
    'Content-Security-Policy': "default-src 'none'; sandbox",
    ETag: `"${row.key}-${fileName}"`,
  });
  if (row.kind === 'document') reply.header('Content-Disposition', 'attachment');
  if (range) reply.status(206).header('Content-Range', `bytes ${range.start}-${range.end}/${size}`);
  return reply.send(stream);
}
