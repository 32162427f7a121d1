import type { Locator, Page } from '@playwright/test';

const START_POINT = { x: 180, y: 300 };
const MOVE_FRACTIONS = [0.25, 0.5, 0.75, 1];

interface SwipeOptions {
  x?: number;
  y?: number;
  /** The default is a flick. */
  durationMs?: number;
}

/**
 * Drags by `x` and `y`. The events carry their own times, so CPU load cannot slow the drag.
 * It uses the mouse, because Chromium drops the first tap after a touch flick.
 */
export async function swipeScreen(page: Page, { x = 0, y = 0, durationMs = 60 }: SwipeOptions) {
  const session = await page.context().newCDPSession(page);
  const startTime = Date.now() - durationMs;
  const sendEvent = (type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', fraction: number) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      button: 'left',
      x: START_POINT.x + x * fraction,
      y: START_POINT.y + y * fraction,
      timestamp: (startTime + durationMs * fraction) / 1000,
    });

  // Sent together, because a delay between them would be a long press.
  await Promise.all([sendEvent('mousePressed', 0), sendEvent('mouseMoved', 0.1)]);
  for (const fraction of MOVE_FRACTIONS) await sendEvent('mouseMoved', fraction);
  await sendEvent('mouseReleased', 1);
  await session.detach();
}

/** Drags a finger from right to left across `target`. A scroll view ignores the mouse. */
export async function swipeToNextPage(target: Locator) {
  const { x, y, width, height } = await target.evaluate((node) => node.getBoundingClientRect());
  const session = await target.page().context().newCDPSession(target.page());
  const startTime = Date.now() / 1000;
  // One second between the events prevents a flick.
  for (const [index, fraction] of [0.95, 0.7, 0.4, 0.05].entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width * fraction, y: y + height / 2 }],
      timestamp: startTime - 4 + index,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
