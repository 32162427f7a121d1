import type { ServerModule } from '../../platform/module';
import { registerCommentRoutes } from './comments.routes';
import { removeComment, requireVisibleComment } from './comments.service';
import { deleteExpiredSnapshots } from './feed.trending';
import {
  excludeFromCounts,
  exportPostData,
  removeAccountPosts,
  restoreToCounts,
} from './posts.account';
import { removeAbandonedPosts, removePost } from './posts.removal';
import { registerPostRoutes } from './posts.routes';
import { refreshPostStatus } from './posts.status';
import { getPostMediaAccess, requireVisiblePost } from './posts.visibility';
import { registerPreviewRoutes } from './preview.routes';

export const postsModule: ServerModule = {
  registerRoutes(app, context) {
    registerPostRoutes(app, context);
    registerCommentRoutes(app, context);
    registerPreviewRoutes(app, context);
  },
  jobs: [
    { name: 'posts_delete_expired_snapshots', schedule: '31 * * * *', run: deleteExpiredSnapshots },
    { name: 'posts_remove_abandoned', schedule: '37 * * * *', run: removeAbandonedPosts },
  ],
  listeners: {
    async mediaSettled(transaction, { parentType, parentId }) {
      if (parentType === 'post') await refreshPostStatus(transaction, parentId);
    },
    accountDeleting: (transaction, { userId }) => removeAccountPosts(transaction, userId),
    userBanned: (transaction, { userId }) => excludeFromCounts(transaction, userId),
    userUnbanned: (transaction, { userId }) => restoreToCounts(transaction, userId),
  },
  mediaAccess: { post: getPostMediaAccess },
  reportTargets: {
    post: {
      async getSnapshot(context, reporter, id) {
        const post = await requireVisiblePost(context, reporter.id, id);
        return { ownerId: post.authorId, text: post.caption, mediaKeys: post.mediaKeys };
      },
      remove: removePost,
    },
    comment: {
      async getSnapshot(context, reporter, id) {
        const comment = await requireVisibleComment(context, reporter.id, id);
        return { ownerId: comment.authorId, text: comment.text, mediaKeys: [] };
      },
      remove: removeComment,
    },
  },
  exportAccountData: exportPostData,
};
