import { expect, test } from './support/fixtures';
import { dragPot, getPotCenter } from './support/roomDriver';

test('a dragged pot is where it was dropped after a reload', async ({
  app,
  page,
}) => {
  await app.startTrial();
  await app.createFirstGrow('Tent');
  await app.pressControl('Room', 'tab');
  const start = await getPotCenter(app, 'C');

  await dragPot(app, 'C', { x: 80, y: 15 });
  await expect(app.getText('Pot moved')).toBeVisible();
  await app.pressControl('Back');
  await page.reload();
  await app.openGrow('Tent', 'Room');

  const end = await getPotCenter(app, 'C');
  // Positions are stored in whole centimetres, about 4 px here.
  expect(Math.hypot(end.x - start.x - 80, end.y - start.y - 15)).toBeLessThan(
    4
  );
});
