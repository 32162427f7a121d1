const CAROUSEL_PAGE_SELECTOR = '[data-testid^="__CAROUSEL_ITEM"]';

/**
 * Expo's players ignore the promise of `play()`. A browser rejects it when playback is paused
 * before it starts, when the file fails to load, and before the first tap on the page.
 */
function handlePlayRejections(): void {
  const { play, pause } = HTMLMediaElement.prototype;
  const blockedElements = new Set<HTMLMediaElement>();

  HTMLMediaElement.prototype.play = function () {
    blockedElements.delete(this);
    return play.call(this).catch((error: DOMException) => {
      if (error.name === 'NotAllowedError') blockedElements.add(this);
    });
  };
  HTMLMediaElement.prototype.pause = function () {
    blockedElements.delete(this);
    pause.call(this);
  };
  document.addEventListener('pointerup', () => {
    for (const element of [...blockedElements]) {
      if (element.isConnected || element instanceof HTMLAudioElement) void element.play();
    }
  });
}

/** The carousel hides its other pages from screen readers, but a keyboard could still reach them. */
function makeHiddenPagesInert(): void {
  new MutationObserver(() => {
    document.querySelectorAll<HTMLElement>(CAROUSEL_PAGE_SELECTOR).forEach((page) => {
      page.inert = page.ariaHidden === 'true';
    });
  }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['aria-hidden'] });
}

export function fixMediaQuirks(): void {
  handlePlayRejections();
  makeHiddenPagesInert();
}
