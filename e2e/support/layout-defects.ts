import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = ['button', 'tab', 'radio', 'checkbox', 'switch', 'slider', 'link']
  .map((role) => `[role=${role}]`)
  .concat('input', 'textarea')
  .join();

/** Runs in the page. WCAG exempts a link inside a sentence from the minimum size. */
function listSmallControls(controls: HTMLElement[], minSize: number): string[] {
  return controls
    .filter((control) => control.checkVisibility({ visibilityProperty: true }))
    .filter((control) => getComputedStyle(control).display !== 'inline')
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map(
      ({ offsetWidth, offsetHeight, ariaLabel, textContent }) =>
        `small target (${offsetWidth}x${offsetHeight}): ${ariaLabel ?? textContent}`,
    );
}

/** Runs in the page. */
function listTextDefects(localeAreas: string[]): string[] {
  const rawKeyPattern = new RegExp(`(^|\\s)(${localeAreas.join('|')})\\.[a-z][\\w.]*($|\\s)|{{`);
  const defects: string[] = [];

  // Text may leave the screen in a map, a sideways scroller or a pager, or as an ellipsis.
  function allowsOverflow(element: Element | null): boolean {
    if (!element) return false;
    if (element instanceof SVGElement) return true;
    const { overflowX, overflowY, textOverflow, transform } = getComputedStyle(element);
    const isScroller = overflowX === 'auto' && overflowY === 'hidden';
    const isShifted = new DOMMatrix(transform).m41 !== 0;
    return (
      isScroller ||
      isShifted ||
      textOverflow === 'ellipsis' ||
      allowsOverflow(element.parentElement)
    );
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { textContent, parentElement } = walker.currentNode;
    if (!textContent?.trim() || !parentElement?.checkVisibility()) continue;

    const { left, right } = parentElement.getBoundingClientRect();
    if ((left < -1 || right > innerWidth + 1) && !allowsOverflow(parentElement)) {
      defects.push(`text overflows the screen: ${textContent}`);
    }
    if (rawKeyPattern.test(textContent)) defects.push(`raw key: ${textContent}`);
    const { fontFamily } = getComputedStyle(parentElement);
    if (!/^"?(Montserrat|ionicons)/.test(fontFamily)) {
      defects.push(`fallback font (${fontFamily}): ${textContent}`);
    }
  }
  return defects;
}

/** Lists small touch targets, and text that overflows, is untranslated or has a fallback font. */
export async function listLayoutDefects(page: Page, localeAreas: string[]): Promise<string[]> {
  return [
    ...(await page.locator(CONTROL_SELECTOR).evaluateAll(listSmallControls, MIN_TARGET_SIZE)),
    ...(await page.evaluate(listTextDefects, localeAreas)),
  ];
}
