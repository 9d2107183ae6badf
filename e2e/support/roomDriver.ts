import type { Point } from '@/domain/room/roomCanvas';
import type { AppDriver } from './appDriver';

/** Returns the centre of a pot on the canvas. */
export async function getPotCenter(
  { page }: AppDriver,
  label: string
): Promise<Point> {
  const pot = page.getByTestId(`canvas-pot-${label}`);
  // Waits until the canvas is in view, still and uncovered.
  await page.getByRole('img', { name: /^Layout to scale/ }).hover();
  const box = await pot.boundingBox();
  if (!box) throw new Error(`pot ${label} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function dragPot(
  app: AppDriver,
  label: string,
  offset: Point
): Promise<void> {
  const { mouse } = app.page;
  const { x, y } = await getPotCenter(app, label);
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + offset.x, y + offset.y, { steps: 8 });
  await mouse.up();
}

/** Spreads two fingers around `center`. */
export async function zoomCanvas(
  { page }: AppDriver,
  center: Point
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const [index, distance] of [20, 24, 28, 40, 55].entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-distance, distance].map(offset => ({
        x: center.x + offset,
        y: center.y,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
