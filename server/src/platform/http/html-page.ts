import { type Language, languageSchema } from '@eloba/contract/common';
import escapeHtml from 'escape-html';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** Markup in which every interpolated value has been escaped. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | Html[] | string | number | null | undefined;

interface HtmlPage {
  language: Language;
  title: string;
  /** With `imageUrl`, what a messenger shows in its preview of the link. */
  description?: string;
  imageUrl?: string;
  /** Adds a button that opens this route, such as `/posts/ID`, in the app. */
  appPath?: string;
  /** Follows the heading. `.muted` marks secondary text. */
  body: Html;
}

const OPEN_APP_LABELS: Record<Language, string> = {
  az: 'Eloba-da aç',
  en: 'Open in Eloba',
  ru: 'Открыть в Eloba',
};

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src 'self'; media-src 'self'; style-src 'unsafe-inline'; " +
  "form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

const STYLES: Html = {
  markup: `<style>
    :root { color-scheme: light dark; --background: #f0fdf4; --surface: #fff; --text: #052e16;
      --muted: #626977; --accent: #166534; --on-accent: #fff; --border: #bbf7d0; --danger: #d32020 }
    @media (prefers-color-scheme: dark) {
      :root { --background: #030712; --surface: #0b0f14; --text: #fff; --muted: #9ca3af;
        --accent: #22c55e; --on-accent: #03130a; --border: #1f2937; --danger: #ef4444 } }
    * { box-sizing: border-box; margin: 0 }
    body { max-width: 460px; margin: auto; padding: 18px; background: var(--background);
      color: var(--text); font: 16px/1.5 Montserrat, system-ui, sans-serif; overflow-wrap: anywhere }
    header { padding: 6px 0 16px; color: var(--accent); font-size: 24px; font-weight: 700 }
    main { padding: 18px; border: 1px solid var(--border); border-radius: 28px; background: var(--surface) }
    main, form, label { display: grid; gap: 12px }
    h1 { font-size: 20px; line-height: 1.3 }
    p { white-space: pre-line }
    img, video { width: 100%; max-height: 56vh; border-radius: 18px; background: #000; object-fit: contain }
    input { width: 100%; padding: 13px; border: 1px solid var(--muted); border-radius: 14px; font: inherit }
    button, .button { padding: 14px; border: 0; border-radius: 26px; background: var(--accent);
      color: var(--on-accent); font: inherit; font-weight: 600; text-align: center; text-decoration: none }
    .muted { color: var(--muted) }
    [role='alert'] { color: var(--danger) }
  </style>`,
};

function renderValue(value: HtmlValue): string {
  if (value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes each value, except the results of other `html` templates. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(renderValue)) };
}

/** Returns the first language of Accept-Language that Eloba has, or English. */
export function getPageLanguage(request: FastifyRequest): Language {
  const code = request.headers['accept-language']?.match(/(?:^|,)\s*(az|en|ru)\b/i)?.[1];
  return languageSchema.catch('en').parse(code?.toLowerCase());
}

/** Sends a public page that runs no script and loads nothing from another origin. */
export function sendHtmlPage(reply: FastifyReply, page: HtmlPage) {
  const { language, title, description, imageUrl, appPath, body } = page;
  const openAppLabel = OPEN_APP_LABELS[language];
  const { markup } = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Eloba</title>
        <meta property="og:site_name" content="Eloba" />
        <meta property="og:title" content="${title}" />
        ${description && html`<meta property="og:description" content="${description}" />`}
        ${imageUrl && html`<meta property="og:image" content="${imageUrl}" />`} ${STYLES}
      </head>
      <body>
        <header>Eloba</header>
        <main>
          <h1>${title}</h1>
          ${body} ${appPath && html`<a class="button" href="eloba:/${appPath}">${openAppLabel}</a>`}
        </main>
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .headers({ 'Content-Security-Policy': CONTENT_SECURITY_POLICY, 'Cache-Control': 'no-store' })
    .send(markup);
}
