import { accountSchema } from '@eloba/contract/people';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { media } from '../media/media.tables';
import { buildMediaUrl } from '../media/media.urls';
import { getAccount } from './people.account';
import { blocks, follows, users } from './people.tables';

const exportedUserColumns = { id: users.id, displayName: users.displayName };

export async function exportPeopleData(context: ServerContext, userId: string) {
  const { db } = context;
  const files = await db
    .select()
    .from(media)
    .where(and(eq(media.ownerId, userId), eq(media.status, 'ready')));
  return {
    account: accountSchema.parse(await getAccount(context, userId)),
    following: await db
      .select({ ...exportedUserColumns, since: follows.createdAt })
      .from(follows)
      .innerJoin(users, eq(users.id, follows.followeeId))
      .where(eq(follows.followerId, userId)),
    blocked: await db
      .select({ ...exportedUserColumns, since: blocks.createdAt })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedId))
      .where(eq(blocks.blockerId, userId)),
    files: files.map(({ key, kind, parentType, parentId }) => ({
      parentType,
      parentId,
      url: kind && buildMediaUrl(context, key, kind),
    })),
  };
}

/** Collects every module's sections of a member's data. */
export async function buildAccountExport(context: ServerContext, userId: string) {
  const sections: Record<string, unknown> = { exportedAt: context.clock.now() };
  for (const module of context.modules) {
    Object.assign(sections, await module.exportAccountData?.(context, userId));
  }
  return sections;
}
