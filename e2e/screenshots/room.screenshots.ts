import { test } from '../support/fixtures';
import { getPotCenter, zoomCanvas } from '../support/roomDriver';
import { captureScreen } from '../support/screenCapture';

test('room layout and lamps', async ({ app }) => {
  await app.startWithSampleGrows();
  await app.openGrow('Main tent', 'Room');
  await captureScreen(app, 'room');
  await zoomCanvas(app, await getPotCenter(app, 'A'));
  await captureScreen(app, 'room-zoomed');
  await app.pressControl('Show everything');

  await app.pressControl(/^LED 400 W/);
  await app.pressControl(/^Lamp:/);
  await app.pressControl('Enter your own lamp');
  await app.fillField('Power', '200');
  await app.fillField('Light output (PPF)', '560');
  await app.fillField('Lit width', '65');
  await app.pressControl('Use this lamp');
  await app.fillField('From the left', '32.5');
  await captureScreen(app, 'lamp-editor');
  await app.pressControl('Save lamp');
  await app.pressControl('Add lamp');
  await app.pressControl('Enter your own lamp');
  await app.pressControl('Use this lamp');
  await app.getControl(/^Layout to scale/, 'img').scrollIntoViewIfNeeded();
  await captureScreen(app, 'room-overlap');

  await app.pressControl(/^Room size/);
  await app.fillField('Width', '80');
  await captureScreen(app, 'room-editor');
  await app.fillField('Width', '5');
  await app.pressControl('Save size');
  await captureScreen(app, 'room-editor-error');
});

test('pot detail and editors', async ({ app, page }) => {
  await app.startWithSampleGrows();
  await app.openGrow('Main tent', 'Room');
  const { x, y } = await getPotCenter(app, 'A');
  await page.mouse.click(x, y);
  await app.pressControl('Pot options');
  await captureScreen(app, 'pot-menu');
  await app.pressControl(/^Edit pot/);
  await app.fillField('Plant name', 'The tall one');
  await captureScreen(app, 'pot-editor');
  await app.pressControl('Save pot');
  await app.pressControl('Pot options');
  await app.pressControl(/^Transplant/);
  await app.fillField('New pot volume', '20');
  await captureScreen(app, 'transplant');
  await app.pressControl('Save transplant');
  await captureScreen(app, 'pot-detail');
  await app.pressControl('Pot options');
  await app.pressControl(/^Remove pot/);
  await captureScreen(app, 'pot-removed');
  await app.pressControl('Back');
  await app.pressControl(/^Removed pots/);
  await app.getControl(/^Pot A/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'room-list');
});

test('outdoor plot', async ({ app }) => {
  await app.startWithSampleGrows();
  await app.openGrow('Balcony', 'Plot');
  await app.pressControl('Add pot');
  await app.pressControl('Square', 'radio');
  await app.pressControl('Save pot');
  await captureScreen(app, 'room-outdoor');
});

test('crowded room', async ({ app }) => {
  await app.startTrial();
  await app.pressControl('Create your first grow');
  await app.fillField('Name', 'Cuttings');
  await app.fillField('Pots', '50');
  await app.fillField('Pot volume', '0.5');
  await app.pressControl('Seedling', 'radio');
  await app.pressControl('Create grow');
  await app.pressControl('Room', 'tab');
  await captureScreen(app, 'room-crowded');
  await zoomCanvas(app, await getPotCenter(app, 'K'));
  await captureScreen(app, 'room-crowded-zoomed');
});
