import { expect, type Locator } from '@playwright/test';

import { holdTimers } from './holdTimers';

const swipeStepCount = 10;

type Axis = 'x' | 'y';

/** Starts a touch at the center of `target`. Playwright itself can only tap. */
export async function startTouch(target: Locator) {
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await target.page().context().newCDPSession(target.page());
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  return {
    moveTouch: (axis: Axis, offsetDp: number) =>
      session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ ...start, [axis]: start[axis] + offsetDp }],
      }),
    endTouch: (type: 'touchEnd' | 'touchCancel') =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints: [] }),
  };
}

/** Holds `target` until it opens a sheet. */
export async function longPressElement(target: Locator) {
  const { endTouch } = await startTouch(target);
  await expect(target.page().getByRole('dialog')).toBeVisible();
  await endTouch('touchCancel');
}

/** Drags `target` along `axis` by `distanceDp`; a negative distance is to the left or up. */
export async function swipeElement(target: Locator, distanceDp: number, axis: Axis = 'x') {
  // On a busy machine, the first move can arrive after the delay of a long press.
  const releaseTimers = await holdTimers(target.page(), 'longPress');
  const { moveTouch, endTouch } = await startTouch(target);
  for (let step = 1; step <= swipeStepCount; step += 1) {
    await moveTouch(axis, (distanceDp * step) / swipeStepCount);
  }
  await endTouch('touchEnd');
  await releaseTimers();
}
