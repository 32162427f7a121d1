import type { Page } from '@playwright/test';

const MOVE_COUNT = 4;

interface SwipeOptions {
  x?: number;
  y?: number;
  /** The default is a flick. */
  durationMs?: number;
}

/** Drags a finger by `x` and `y`. The events carry their own times, so CPU load cannot slow it. */
export async function swipeScreen(page: Page, { x = 0, y = 0, durationMs = 60 }: SwipeOptions) {
  const session = await page.context().newCDPSession(page);
  const startTime = Date.now() - durationMs;
  const sendTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', fraction: number) => {
    const point = { x: 180 + x * (fraction - 0.5), y: 380 + y * (fraction - 0.5) };
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [point],
      timestamp: (startTime + durationMs * fraction) / 1000,
    });
  };

  // Sent together, because a delay between them would be a long press.
  await Promise.all([sendTouch('touchStart', 0), sendTouch('touchMove', 0.1)]);
  for (let index = 1; index <= MOVE_COUNT; index++)
    await sendTouch('touchMove', index / MOVE_COUNT);
  await sendTouch('touchEnd', 1);
  await session.detach();
}
