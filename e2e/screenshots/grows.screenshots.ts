import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenCapture';

test('grow editor', async ({ app }) => {
  await app.startTrial();
  await captureScreen(app, 'grows-empty');
  await app.pressControl('Create your first grow');
  await captureScreen(app, 'grow-editor');
  await app.fillField('Name', 'Main tent');
  await app.pressControl(/^Strain:/);
  await app.fillField('Search strains', 'northern');
  await captureScreen(app, 'grow-editor-strain');
  await app.pressControl(/^Northern Lights Photoperiod/, 'radio');
  await app.pressControl(/^Recipe:/);
  await captureScreen(app, 'grow-editor-recipe');
  await app.pressControl(/Top Shelf/, 'radio');
  await app.pressControl(/^Lamp:/);
  await app.pressControl('Enter your own lamp');
  await captureScreen(app, 'grow-editor-custom-lamp');
  await app.pressControl('Use this lamp');
  await app.pressControl('Flowering', 'radio');
  await captureScreen(app, 'grow-editor-dates');
  await app.pressControl(/^Flowering since:/);
  await captureScreen(app, 'grow-editor-date-picker');
});

test('grow list and plan', async ({ app }) => {
  await app.startWithSampleGrows();
  await captureScreen(app, 'grows');
  await app.openGrow('Main tent', 'Plan');
  await captureScreen(app, 'plan');
  await app.pressControl('Next month');
  await app.pressControl(/^\w+ 15 /);
  await captureScreen(app, 'plan-day');
  await app.pressControl('Back');
  await app.pressControl('Grow options');
  await captureScreen(app, 'grow-menu');
  await app.pressControl('Delete grow');
  await captureScreen(app, 'grow-delete');
  await app.pressControl('Delete');
  await app.getText('Grow deleted').waitFor();
  await captureScreen(app, 'grow-deleted');
});
