import { and, eq, isNull } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { requireRow } from '../../platform/errors';
import type { MediaAccessRule, ReportedContent } from '../../platform/module';
import type { Viewer } from '../../platform/viewer';
import { buildMemberFilter } from './chats.access';
import { messages, threadMembers } from './chats.tables';
import { selectMessages } from './messages.queries';

async function findReadableMessages(context: ServerContext, viewer: Viewer, id: string) {
  const rows = await selectMessages(context, viewer.id)
    .innerJoin(threadMembers, eq(threadMembers.threadId, messages.threadId))
    .where(
      and(eq(messages.id, id), eq(threadMembers.userId, viewer.id), isNull(messages.deletionSeq)),
    );
  return rows.filter(({ sender }) => sender).map(({ row }) => row);
}

export const getMessageMediaAccess: MediaAccessRule = async (context, viewer, messageId) => {
  const rows = viewer ? await findReadableMessages(context, viewer, messageId) : [];
  return rows.length > 0 ? 'private' : 'denied';
};

export const getThreadPhotoAccess: MediaAccessRule = async (context, viewer, threadId) => {
  if (!viewer) return 'denied';
  const rowCount = await context.db.$count(threadMembers, buildMemberFilter(threadId, viewer.id));
  return rowCount > 0 ? 'private' : 'denied';
};

export async function getMessageSnapshot(
  context: ServerContext,
  reporter: Viewer,
  id: string,
): Promise<ReportedContent> {
  const rows = await findReadableMessages(context, reporter, id);
  const { senderId: ownerId, type, body } = requireRow(rows, 'Message');
  if (type === 'image' || type === 'voice') return { ownerId, text: '', mediaKeys: [body] };
  return { ownerId, text: type === 'text' ? body : `${type} ${body}`, mediaKeys: [] };
}
