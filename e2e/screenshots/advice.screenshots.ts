import type { AppDriver } from '../support/appDriver';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenCapture';

async function captureAdvice(
  app: AppDriver,
  action: string | RegExp,
  name: string
) {
  await app.getControl(action).scrollIntoViewIfNeeded();
  await app.getControl('Undo').waitFor({ state: 'hidden' });
  await captureScreen(app, name);
}

test('advice from the sample readings', async ({ app }) => {
  await app.startWithSampleGrows();
  await app.openGrow('Cabinet');
  await captureAdvice(app, /^Feed at 75/, 'advice-humidity-runoff');
  await app.pressControl(/^Feed at 75/);
  await app.pressControl('Dismiss: Mould risk in the room');
  await captureAdvice(app, 'Restock', 'advice-ph-stock');
});

test('advice for a growing plant', async ({ app }) => {
  await app.startTrial();
  await app.createFirstGrow('Tent');
  await app.getControl('Grow options').waitFor();
  await app.runDevAction('+30 days');
  await captureAdvice(app, /^Set dimmer/, 'advice-dimmer');
  await app.pressControl('Log');
  await app.pressControl('Height', 'radio');
  await app.fillField('Plant height', '49');
  await app.pressControl('Save entry');
  await captureAdvice(app, /^Move to/, 'advice-early-flip');

  await app.runDevAction('+30 days');
  await app.pressControl('I switched');
  await app.pressControl(/^As planned/);
  for (let wateringIndex = 0; wateringIndex < 3; wateringIndex += 1) {
    await app.pressControl('Still wet');
    await app.pressControl('Ask again tomorrow');
    await app.getText('Next watering: tomorrow').waitFor();
    await app.runDevAction('+1 day');
    await app.pressControl('Log water for all 3');
    await app.getText('Watering logged').waitFor();
    await app.runDevAction('+1 day');
    await app.runDevAction('+1 day');
  }
  await captureAdvice(app, 'Water every 3 days', 'advice-watering-interval');
});
