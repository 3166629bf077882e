import type {AppDriver} from './AppDriver';

interface Point {
  x: number;
  y: number;
}

const STEP_COUNT = 8;
/** Chromium treats a touch released while moving as a fling, and drops the next tap. */
const TOUCH_SETTLE_MS = 200;

export async function createPointer(app: AppDriver, type: 'touch' | 'mouse') {
  const {page} = app;
  const client = await page.context().newCDPSession(page);
  let position: Point;

  async function sendEvent(phase: 'Start' | 'Move' | 'End') {
    if (type === 'touch') {
      await client.send('Input.dispatchTouchEvent', {
        type: `touch${phase}`,
        touchPoints: phase === 'End' ? [] : [position],
      });
    } else if (phase === 'End') {
      await page.mouse.up();
    } else {
      await page.mouse.move(position.x, position.y);
      if (phase === 'Start') {
        await page.mouse.down();
      }
    }
  }

  return {
    async pressAt(point: Point) {
      position = point;
      await sendEvent('Start');
    },
    async moveTo(target: Point, stepCount = STEP_COUNT) {
      const start = position;
      for (let step = 1; step <= stepCount; step++) {
        position = {
          x: start.x + ((target.x - start.x) * step) / stepCount,
          y: start.y + ((target.y - start.y) * step) / stepCount,
        };
        await sendEvent('Move');
      }
    },
    async releasePointer() {
      await page.waitForTimeout(TOUCH_SETTLE_MS);
      await sendEvent('End');
      await client.detach();
    },
  };
}

export async function dragCard(
  app: AppDriver,
  sourceTestId: string,
  targetTestId: string,
  pointerType: 'touch' | 'mouse' = 'touch',
) {
  const pointer = await createPointer(app, pointerType);
  await pointer.pressAt(await app.getCenter(sourceTestId));
  await pointer.moveTo(await app.getCenter(targetTestId));
  await pointer.releasePointer();
}
