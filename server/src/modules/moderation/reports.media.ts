import type { CaseReport, ReportedMedia } from '@eloba/contract/moderation';
import { and, arrayContains, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { requireRow } from '../../platform/errors';
import { MEDIA_FILES } from '../../platform/transcoder/output';
import type { Viewer } from '../../platform/viewer';
import { getReadyMedia } from '../media/media.files';
import { media, type MediaRow } from '../media/media.tables';
import { buildOpenCaseFilter } from './moderation.access';
import { reportCases, type ReportRow, reports } from './reports.tables';

/** Loads the media of all `rows` in one query, and returns a function that converts one of them. */
export async function loadCaseReportConverter(context: ServerContext, rows: ReportRow[]) {
  const keys = rows.flatMap((row) => row.snapshotMediaKeys);
  const mediaRows = await context.db
    .select({ key: media.key, kind: media.kind })
    .from(media)
    .where(and(sql`${media.key} = any(${sql.param(keys)}::text[])`, eq(media.status, 'ready')));
  const kindsByKey = new Map(mediaRows.map(({ key, kind }) => [key, kind]));

  function toReportedMedia(reportId: string, key: string): ReportedMedia | undefined {
    const kind = kindsByKey.get(key);
    if (!kind) return undefined;
    const baseUrl = `${context.config.PUBLIC_URL}/moderation/reports/${reportId}/files/${key}`;
    const hasThumbnail = kind === 'image' || kind === 'video';
    return {
      key,
      kind,
      url: `${baseUrl}/${MEDIA_FILES[kind].name}`,
      thumbnailUrl: hasThumbnail ? `${baseUrl}/${MEDIA_FILES.thumbnail.name}` : null,
    };
  }

  return ({ id, category, reason, ...row }: ReportRow): CaseReport => ({
    id,
    category,
    reason,
    text: row.snapshotText,
    media: row.snapshotMediaKeys.flatMap((key) => toReportedMedia(id, key) ?? []),
    createdAt: row.createdAt.toISOString(),
  });
}

/** A moderator's only route to a private file: it must belong to a report that is still open. */
export async function getReportedMedia(
  context: ServerContext,
  moderator: Viewer,
  reportId: string,
  key: string,
): Promise<MediaRow> {
  const rows = await context.db
    .select({ id: reports.id })
    .from(reports)
    .innerJoin(reportCases, eq(reportCases.id, reports.caseId))
    .where(
      and(
        eq(reports.id, reportId),
        buildOpenCaseFilter(moderator),
        arrayContains(reports.snapshotMediaKeys, [key]),
      ),
    );
  requireRow(rows, 'File');
  return getReadyMedia(context, key);
}
