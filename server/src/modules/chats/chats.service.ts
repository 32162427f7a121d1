import { randomUUID } from 'node:crypto';
import type { CreateThreadInput, UpdateThreadInput } from '@eloba/contract/chats';
import { foldSearchText } from '@eloba/contract/search';
import { and, eq } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { ApiError, requireRow } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';
import { replaceAttachedFile } from '../media/media.service';
import { buildMemberFilter, createNotMemberError } from './chats.access';
import { openDirectThread } from './chats.direct';
import { ensureGroupAdmin, insertMembers, publishThreadUpdate } from './chats.membership';
import { threadMembers, threads } from './chats.tables';
import { addMembers, changeGroupThread } from './members.service';

export function updateGroupThread(
  context: ServerContext,
  viewer: Viewer,
  id: string,
  { name, photoKey }: UpdateThreadInput,
): Promise<void> {
  return changeGroupThread(context, viewer, id, async (transaction) => {
    if (photoKey !== undefined) {
      await replaceAttachedFile(transaction, viewer.id, photoKey, { type: 'thread', id });
      await transaction.db.update(threads).set({ photoKey }).where(eq(threads.id, id));
    }
    if (name !== undefined) {
      const searchText = foldSearchText(name);
      await transaction.db.update(threads).set({ name, searchText }).where(eq(threads.id, id));
    }
  });
}

function createGroupThread(context: ServerContext, viewer: Viewer, input: CreateThreadInput) {
  const { clientId = randomUUID() } = input;
  return runInTransaction(context, async (transaction) => {
    const { rowCount: insertedCount } = await transaction.db
      .insert(threads)
      .values({ kind: 'group', creatorId: viewer.id, clientId, lastMessageAt: context.clock.now() })
      .onConflictDoNothing();
    const rows = await transaction.db
      .select({ id: threads.id })
      .from(threads)
      .where(and(eq(threads.creatorId, viewer.id), eq(threads.clientId, clientId)));
    const { id } = requireRow(rows, 'Thread');
    if (!insertedCount) return id;

    await insertMembers(transaction, id, [viewer.id]);
    await ensureGroupAdmin(transaction, id);
    await updateGroupThread(transaction, viewer, id, input);
    await addMembers(transaction, viewer, id, input.memberIds);
    return id;
  });
}

/** Returns the thread's id. `memberIds` may include the viewer. */
export function createThread(
  context: ServerContext,
  viewer: Viewer,
  input: CreateThreadInput,
): Promise<string> {
  const memberIds = [...new Set(input.memberIds)].filter((id) => id !== viewer.id);
  const [otherId] = memberIds;
  if (!otherId || (input.kind === 'direct' && memberIds.length > 1)) {
    const message = `A ${input.kind} thread cannot have ${memberIds.length} other members.`;
    throw new ApiError('invalid_request', message, { memberIds: 'invalid' });
  }
  return input.kind === 'direct'
    ? openDirectThread(context, viewer.id, otherId)
    : createGroupThread(context, viewer, { ...input, memberIds });
}

export async function setThreadMuted(
  context: ServerContext,
  viewer: Viewer,
  threadId: string,
  isMuted: boolean,
): Promise<void> {
  const { rowCount } = await context.db
    .update(threadMembers)
    .set({ isMuted })
    .where(buildMemberFilter(threadId, viewer.id));
  if (!rowCount) throw createNotMemberError();
  await publishThreadUpdate(context, threadId, [viewer.id]);
}
