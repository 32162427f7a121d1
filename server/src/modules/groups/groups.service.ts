import { idSchema, type Page } from '@eloba/contract/common';
import type { Group, GroupQuery } from '@eloba/contract/groups';
import { and, eq, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { acquireTransactionLock } from '../../platform/database';
import { requireRow } from '../../platform/errors';
import { buildDistanceExpression } from '../../platform/geography';
import { buildPage, decodeCursor } from '../../platform/pagination';
import { buildSearchFilter } from '../../platform/search';
import type { Viewer } from '../../platform/viewer';
import { replaceAttachedFile } from '../media/media.service';
import { media } from '../media/media.tables';
import { toVisualMedia } from '../media/media.urls';
import { requireCity, toCity } from './cities.service';
import { groups } from './cities.tables';
import { assertGroupAdmin, buildMembershipFilter } from './groups.access';
import { buildCoverJoin, coverColumns } from './groups.covers';
import { memberships } from './groups.tables';

const BAKU = { lat: 40.37767, lng: 49.89201 };
const MAX_DISTANCE_KM = 20_100;
const distanceCursorSchema = z.tuple([z.number().min(0).max(MAX_DISTANCE_KM), idSchema]);

/** The distance from the viewer's home city, or from Baku before onboarding. */
async function buildHomeDistance(context: ServerContext, viewer: Viewer): Promise<SQL<number>> {
  const origin = viewer.homeCityId ? await requireCity(context, viewer.homeCityId) : BAKU;
  return buildDistanceExpression(groups, origin);
}

function selectGroups(context: ServerContext, viewer: Viewer, distanceKm: SQL<number>) {
  return context.db
    .select({ group: groups, membership: memberships, cover: coverColumns, distanceKm })
    .from(groups)
    .leftJoin(memberships, buildMembershipFilter(groups.id, viewer.id))
    .leftJoin(media, buildCoverJoin('group', groups.id));
}

type SelectedGroup = Awaited<ReturnType<typeof selectGroups>>[number];

function toGroup(context: ServerContext, row: SelectedGroup): Group {
  const { group, membership, cover, distanceKm } = row;
  return {
    ...toCity(group),
    memberCount: group.memberCount,
    cover: cover && toVisualMedia(context, cover),
    distanceKm: Math.round(distanceKm),
    membership: membership && { role: membership.role, isHidden: membership.isHidden },
  };
}

export async function getGroup(context: ServerContext, viewer: Viewer, groupId: string) {
  const distance = await buildHomeDistance(context, viewer);
  const rows = await selectGroups(context, viewer, distance).where(eq(groups.id, groupId));
  return toGroup(context, requireRow(rows, 'Group'));
}

export async function listGroups(
  context: ServerContext,
  viewer: Viewer,
  query: GroupQuery,
): Promise<Page<Group>> {
  const distance = await buildHomeDistance(context, viewer);
  const cursor = query.cursor ? decodeCursor(query.cursor, distanceCursorSchema) : undefined;
  const rows = await selectGroups(context, viewer, distance)
    .where(
      and(
        buildSearchFilter(groups.searchText, query.q),
        query.joined === true ? isNotNull(memberships.userId) : undefined,
        query.joined === false ? isNull(memberships.userId) : undefined,
        cursor && sql`(${distance}, ${groups.id}) > (${cursor[0]}, ${cursor[1]}::uuid)`,
      ),
    )
    .orderBy(distance, groups.id)
    .limit(query.limit + 1);
  return buildPage(
    rows,
    query.limit,
    (row) => [row.distanceKm, row.group.id],
    (row) => toGroup(context, row),
  );
}

export function setGroupCover(
  context: ServerContext,
  viewer: Viewer,
  groupId: string,
  coverKey: string | null,
): Promise<Group> {
  return runInTransaction(context, async (transaction) => {
    await assertGroupAdmin(transaction, viewer, groupId);
    await acquireTransactionLock(transaction.db, `group_cover:${groupId}`);
    await replaceAttachedFile(transaction, viewer.id, coverKey, { type: 'group', id: groupId });
    return getGroup(transaction, viewer, groupId);
  });
}
