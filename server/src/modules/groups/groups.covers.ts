import { and, type AnyColumn, eq } from 'drizzle-orm';
import type { MediaParent } from '../media/media.service';
import { media } from '../media/media.tables';

/** The cover of a group or an event is the one image attached to it. */
export const coverColumns = {
  key: media.key,
  kind: media.kind,
  width: media.width,
  height: media.height,
  placeholder: media.placeholder,
};

export function buildCoverJoin(parentType: MediaParent['type'], parentIdColumn: AnyColumn) {
  return and(eq(media.parentId, parentIdColumn), eq(media.parentType, parentType));
}
