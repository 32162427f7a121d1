import type { Page } from '@playwright/test';

// A page with a running timer or player never stops changing, so the wait has a limit.
const LIMITS = { quietFrameCount: 8, timeoutMs: 600 };

/** Waits until the document has not changed for several frames. */
export function waitUntilSettled(page: Page): Promise<void> {
  return page.evaluate(async (limits) => {
    let quietFrameCount = 0;
    const observer = new MutationObserver(() => (quietFrameCount = 0));
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    const deadline = performance.now() + limits.timeoutMs;
    while (quietFrameCount++ < limits.quietFrameCount && performance.now() < deadline) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, LIMITS);
}
