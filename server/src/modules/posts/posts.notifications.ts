import { HOUR_MS } from '@eloba/contract/durations';
import { INBOX_PATH } from '@eloba/contract/notifications';
import type { Comment } from '@eloba/contract/posts';
import { truncateText } from '@eloba/contract/text';
import type { ServerContext } from '../../platform/context';
import { sendNotification } from '../notifications/notifications.service';
import { buildTexts } from '../notifications/notifications.texts';
import { getUserSummary } from '../people/people.summary';
import type { PostRow } from './posts.tables';

const MAX_INDIVIDUAL_NOTIFICATIONS = 5;
const EXCERPT_CODE_POINTS = 120;

export function getExcerpt(text: string): string {
  const excerpt = truncateText(text, EXCERPT_CODE_POINTS);
  return excerpt === text ? text : `${excerpt}…`;
}

/** True for 10, 25, 50, 100, 250, 500 and so on. */
function isMilestone(likeCount: number): boolean {
  return /^(10|25|50)0*$/.test(String(likeCount));
}

/** Names each of a post's first likers once, and after them reports only milestones. */
export async function notifyPostLiked(transaction: ServerContext, post: PostRow, likerId: string) {
  const { id, authorId, likeCount } = post;
  const isIndividual = likeCount <= MAX_INDIVIDUAL_NOTIFICATIONS;
  if (likerId === authorId || !(isIndividual || isMilestone(likeCount))) return;

  const { displayName } = await getUserSummary(transaction, likerId);
  const titles = isIndividual
    ? {
        az: `${displayName} paylaşımınızı bəyəndi`,
        en: `${displayName} liked your post`,
        ru: `${displayName} оценил(а) вашу публикацию`,
      }
    : {
        az: `Paylaşımınız ${likeCount} bəyənmə topladı`,
        en: `Your post has ${likeCount} likes`,
        ru: `Ваша публикация набрала ${likeCount} лайков`,
      };
  await sendNotification(transaction, {
    recipients: [authorId],
    category: 'social',
    kind: 'post_liked',
    actorId: isIndividual ? likerId : undefined,
    targetId: id,
    path: `/posts/${id}`,
    texts: buildTexts(titles, getExcerpt(post.caption)),
    deduplicationKey: `post_liked:${id}:${isIndividual ? likerId : likeCount}`,
  });
}

/** Notifies once an hour per commenter, and once an hour in all when the post is busy. */
export async function notifyPostCommented(
  transaction: ServerContext,
  post: PostRow,
  comment: Comment,
) {
  if (comment.authorId === post.authorId) return;
  const hour = Math.floor(transaction.clock.now().getTime() / HOUR_MS);
  const source = post.commentCount <= MAX_INDIVIDUAL_NOTIFICATIONS ? comment.authorId : 'all';
  const { displayName } = comment.author;
  const titles = {
    az: `${displayName} paylaşımınıza şərh yazdı`,
    en: `${displayName} commented on your post`,
    ru: `${displayName} прокомментировал(а) вашу публикацию`,
  };
  await sendNotification(transaction, {
    recipients: [post.authorId],
    category: 'social',
    kind: 'post_commented',
    actorId: comment.authorId,
    targetId: comment.id,
    path: `/posts/${post.id}?sheet=comments`,
    texts: buildTexts(titles, getExcerpt(comment.text)),
    deduplicationKey: `post_commented:${post.id}:${source}:${hour}`,
  });
}

export function notifyPostRemovedByAdmin(transaction: ServerContext, authorId: string) {
  return sendNotification(transaction, {
    recipients: [authorId],
    category: 'moderation',
    kind: 'post_removed',
    path: INBOX_PATH,
    texts: buildTexts({
      az: 'Qrupun admini paylaşımınızı sildi',
      en: 'A group admin removed your post',
      ru: 'Администратор группы удалил вашу публикацию',
    }),
  });
}
