import { idParamsSchema, type Language } from '@eloba/contract/common';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import { getPageLanguage, html, sendHtmlPage } from '../../platform/http/html-page';
import { toVisualMedia } from '../media/media.urls';
import { getExcerpt } from './posts.notifications';
import { selectVisiblePost } from './posts.visibility';

const NO_PREVIEW_TEXTS: Record<Language, { title: string; description: string }> = {
  az: {
    title: 'Bu paylaşım hamıya açıq deyil',
    description: 'Paylaşım qrup üzvləri üçündür və ya silinib.',
  },
  en: {
    title: 'This post has no public preview',
    description: "It is for a group's members, or it was removed.",
  },
  ru: {
    title: 'Эта публикация недоступна по ссылке',
    description: 'Она доступна только участникам группы или удалена.',
  },
};

/** The page behind a shared link. A group post and a missing one get the same response. */
export function registerPreviewRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    '/p/:id',
    { config: { access: 'public' }, schema: { params: idParamsSchema } },
    async (request, reply) => {
      const page = { language: getPageLanguage(request), appPath: `/posts/${request.params.id}` };
      const [row] = await selectVisiblePost(context, null, request.params.id);
      const cover = row?.post.media[0];
      if (!cover) {
        const texts = NO_PREVIEW_TEXTS[page.language];
        const body = html`<p class="muted">${texts.description}</p>`;
        return sendHtmlPage(reply.status(404), { ...page, ...texts, body });
      }

      const { url, thumbnailUrl } = toVisualMedia(context, cover);
      const description = getExcerpt(row.post.caption);
      // The page runs no script, so it cannot play an added sound with the video.
      const media = row.post.hasAudio
        ? html`<video
            src="${url}"
            poster="${thumbnailUrl}"
            preload="none"
            controls
            playsinline
          ></video>`
        : html`<img src="${cover.kind === 'video' ? thumbnailUrl : url}" alt="" />`;
      const body = html`${media}
        <p>${description}</p>`;
      return sendHtmlPage(reply, {
        ...page,
        title: row.authorName,
        description,
        imageUrl: thumbnailUrl,
        body,
      });
    },
  );
}
