import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenCapture';

test('recipe list and charts', async ({ app }) => {
  await app.startWithSampleGrows();
  await app.pressControl('Tools', 'tab');
  await app.pressControl(/^Recipes/);
  await captureScreen(app, 'recipes');
  await app.pressControl(/^Gentle organic/);
  await captureScreen(app, 'recipe-own');
  await app.pressControl('Use in a grow');
  await captureScreen(app, 'recipe-use');
  await app.pressControl('Close');
  await app.pressControl('Back');
  await app.fillField('Search recipes and brands', 'flora expert');
  await app.pressControl(/^Flora Series/);
  await captureScreen(app, 'recipe-program');
  await app.getText('Week 9 is the flush.').scrollIntoViewIfNeeded();
  await captureScreen(app, 'recipe-program-flowering');
});

test('recipe editor', async ({ app }) => {
  await app.startTrial();
  await app.pressControl('Tools', 'tab');
  await app.pressControl(/^Recipes/);
  await app.pressControl('Mine', 'tab');
  await captureScreen(app, 'recipes-empty');
  await app.pressControl('All', 'tab');
  await app.fillField('Search recipes and brands', 'tomato');
  await captureScreen(app, 'recipes-no-match');
  await app.pressControl('New recipe');
  await app.pressControl('Save recipe');
  await captureScreen(app, 'recipe-editor-errors');
  await app.fillField('Name', 'My soil schedule');
  await app.fillField('Product 1', 'Bio-Grow');
  await app.pressControl('Add product');
  await app.fillField('Product 2', 'CalMag');
  await app.fillField('Bio-Grow', '2');
  await app.fillField('CalMag', '0,5');
  await app.fillField('pH from', '6.2');
  await app.pressControl('Add vegetative week');
  await app.pressControl('Same as last week');
  await app.getControl('Add vegetative week').scrollIntoViewIfNeeded();
  await captureScreen(app, 'recipe-editor-week');
});
