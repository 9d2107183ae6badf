import { pickLeafPhoto } from '../support/aiSteps';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenCapture';

test.beforeEach(async ({ app }) => {
  await app.startTrial();
  await app.runDevAction('Imperial units');
  await app.runDevAction('Load long names');
});

test('tools with long names in imperial units', async ({ app }) => {
  await app.pressControl('Tools', 'tab');
  await app.pressControl(/^Reservoir mix/);
  await app.pressControl('Fill from my grow');
  await captureScreen(app, 'calculator-long-names');
  await app.pressControl('Back');
  await app.pressControl(/Inventory/);
  await app.pressControl('Add your first item');
  await app.fillField('In stock', '3.5');
  await app.fillField('Alert me at', '4');
  await app.pressControl(/^Deduct when I feed/);
  await app.fillField('Search products', 'cold-pressed');
  await app.pressControl(/^Cold-pressed/, 'radio');
  await app.pressControl('Save item');
  await app.getText('Item saved').waitFor();
  await captureScreen(app, 'inventory-long-names');
  await app.pressControl('Back');
  await app.pressControl(/^Recipes/);
  await app.pressControl(/^Everything on the shelf/);
  await captureScreen(app, 'recipe-long-names');
  await app.pressControl('Edit recipe');
  await app
    .getControl(/^Week 1/)
    .first()
    .click();
  await app.getControl('Base B', 'textbox').scrollIntoViewIfNeeded();
  await captureScreen(app, 'recipe-editor-long-names');
});

test('plant doctor with long names', async ({ app }) => {
  await app.pressControl('Doctor', 'tab');
  await app.pressControl('Allow and continue');
  await app.pressControl('Check a leaf');
  await pickLeafPhoto(app);
  await app.pressControl('Germany', 'radio');
  await app.pressControl('Pot L', 'radio');
  await captureScreen(app, 'doctor-form-long-names');
  await app.pressControl('Diagnose');
  await app.getText('Most likely').waitFor();
  await captureScreen(app, 'diagnosis-long-names');
});
