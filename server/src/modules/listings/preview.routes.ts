import { idParamsSchema, type LocalizedNames } from '@eloba/contract/common';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import { getPageLanguage, html, sendHtmlPage } from '../../platform/http/html-page';
import { toCity } from '../groups/cities.service';
import { buildMediaUrl } from '../media/media.urls';
import { findPublicListing } from './listings.queries';

const UNAVAILABLE_TITLES: LocalizedNames = {
  az: 'Bu elan aktiv deyil',
  en: 'This listing is not available',
  ru: 'Это объявление недоступно',
};

const SCAM_WARNINGS: LocalizedNames = {
  az: 'Ehtiyatlı olun: bu elanda dələduzluq əlaməti var. Əvvəlcədən pul ödəməyin və pasportunuzu verməyin.',
  en: 'Take care: this listing has a known sign of a scam. Do not pay in advance or hand over your passport.',
  ru: 'Осторожно: в объявлении есть признак мошенничества. Не платите заранее и не отдавайте паспорт.',
};

/** The page behind a shared link. Anyone can open it, so it does not name the poster. */
export function registerPreviewRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    '/l/:id',
    { config: { access: 'public' }, schema: { params: idParamsSchema } },
    async (request, reply) => {
      const language = getPageLanguage(request);
      const row = await findPublicListing(context, request.params.id);
      if (!row) {
        const title = UNAVAILABLE_TITLES[language];
        const page = { language, title, appPath: '/marketplace', body: html`` };
        return sendHtmlPage(reply.status(404), page);
      }

      const { id, title, description, price, currency, photos, scamSigns } = row.listing;
      const cityName = toCity(row.city).names[language];
      const summary = price
        ? `${price.toLocaleString(language)} ${currency} · ${cityName}`
        : cityName;
      const imageUrl = photos[0] && buildMediaUrl(context, photos[0].key, 'image');
      const warning = scamSigns.length > 0 ? SCAM_WARNINGS[language] : undefined;
      return sendHtmlPage(reply, {
        language,
        title,
        description: summary,
        imageUrl,
        appPath: `/listings/${id}`,
        body: html`${imageUrl && html`<img src="${imageUrl}" alt="" />`}
          <p class="muted">${summary}</p>
          ${warning && html`<p role="alert">${warning}</p>`}
          <p>${description}</p>`,
      });
    },
  );
}
