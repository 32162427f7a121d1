import { type Language, LANGUAGES } from '@eloba/contract/common';
import type { ErrorCode } from '@eloba/contract/errors';
import { html, type Html } from '../../platform/http/html-page';
import { DELETION_PAGE_TEXTS } from './deletion-page.texts';

function renderError(language: Language, errorCode: ErrorCode | undefined) {
  const { errors, invalidInput } = DELETION_PAGE_TEXTS[language];
  return errorCode && html`<p role="alert">${errors[errorCode] ?? invalidInput}</p>`;
}

function renderStartLink(language: Language, label: string): Html {
  return html`<a
    href="?language=${language}"
    lang="${language}"
    style="padding: 10px 4px; color: var(--accent)"
    >${label}</a
  >`;
}

export function renderAddressForm(language: Language, address = '', errorCode?: ErrorCode): Html {
  const texts = DELETION_PAGE_TEXTS[language];
  const languageLinks = LANGUAGES.filter((other) => other !== language).map((other) =>
    renderStartLink(other, DELETION_PAGE_TEXTS[other].languageName),
  );
  return html`<p class="muted">${texts.consequences}</p>
    <form method="post">
      <label>
        ${texts.addressLabel}
        <input name="address" value="${address}" inputmode="email" autocapitalize="none" required />
      </label>
      ${renderError(language, errorCode)}
      <button>${texts.sendCode}</button>
    </form>
    <nav style="display: flex; gap: 16px">${languageLinks}</nav>`;
}

export function renderCodeForm(language: Language, address: string, errorCode?: ErrorCode): Html {
  const texts = DELETION_PAGE_TEXTS[language];
  return html`<p>${texts.codeSent} <strong>${address}</strong></p>
    <form method="post">
      <input type="hidden" name="address" value="${address}" />
      <label>
        ${texts.codeLabel}
        <input name="code" inputmode="numeric" autocomplete="one-time-code" required />
      </label>
      ${renderError(language, errorCode)}
      <p class="muted">${texts.consequences}</p>
      <button style="background: var(--danger)">${texts.confirm}</button>
    </form>
    ${renderStartLink(language, texts.restart)}`;
}

export function renderOutcome(language: Language, wasDeleted: boolean): Html {
  const { deleted, noAccount } = DELETION_PAGE_TEXTS[language];
  return html`<p role="status">${wasDeleted ? deleted : noAccount}</p>`;
}
