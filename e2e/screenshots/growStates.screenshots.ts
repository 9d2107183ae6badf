import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenCapture';

const LONG_TEXT =
  'The one in the far left corner that leans towards the door whenever it is opened';

test('read-only grow', async ({ app }) => {
  await app.startWithSampleGrows();
  await app.runDevAction('Expired');
  await captureScreen(app, 'read-only-grows');
  await app.openGrow('Main tent');
  for (const section of ['Today', 'Plan', 'Journal', 'Photos', 'Room']) {
    await app.pressControl(section, 'tab');
    await captureScreen(app, `read-only-${section.toLowerCase()}`);
  }
  await app.pressControl(/^Pot A/);
  await captureScreen(app, 'read-only-pot');
});

test('read-only editor', async ({ app }) => {
  await app.startWithSampleGrows();
  await app.runDevAction('Expired');
  await app.openGrow('Main tent', 'Journal');
  await app.pressControl(/pH high/);
  await captureScreen(app, 'read-only-entry-editor');
});

test('Today without pots', async ({ app }) => {
  await app.startWithSampleGrows();
  await app.openGrow('Main tent', 'Room');
  for (const label of ['A', 'B', 'C', 'D']) {
    await app.pressControl(new RegExp(`^Pot ${label}`));
    await app.pressControl('Pot options');
    await app.pressControl(/^Remove pot/);
    await app.pressControl('Back');
  }
  await app.pressControl('Today', 'tab');
  await app.getText('Pot D removed').waitFor({ state: 'hidden' });
  await captureScreen(app, 'today-no-pots');
});

test('failing report', async ({ app }) => {
  await app.startWithSampleGrows();
  await app.openGrow('Main tent');
  await app.pressControl('Grow options');
  await app.runDevAction('Fail database');
  await app.pressControl(/^Grow report/);
  await app.getControl('Try again').waitFor();
  await captureScreen(app, 'report-error');
});

test('failing database', async ({ app }) => {
  await app.startWithSampleGrows();
  await app.runDevAction('Fail database');
  await app.pressControl(/^Finished/, 'tab');
  await captureScreen(app, 'grows-error');
  await app.runDevAction('Repair database');
  await app.pressControl(/^Active/, 'tab');
  await app.openGrow('Main tent');
  await app.runDevAction('Fail database');
  await app.pressControl('Log feed for all 4');
  await captureScreen(app, 'today-save-error');
  for (const section of ['Journal', 'Photos']) {
    await app.pressControl(section, 'tab');
    await captureScreen(app, `${section.toLowerCase()}-error`);
  }
});

test('filters, camera and missing photos', async ({ app }) => {
  await app.startWithSampleGrows();
  await app.runDevAction('Delete photo files');
  await app.restartApp();
  await app.openGrow('Balcony', 'Journal');
  await app.pressControl('Type');
  await captureScreen(app, 'journal-filter');
  await app.pressControl('Feed', 'radio');
  await captureScreen(app, 'journal-no-match');
  await app.pressControl('Photos', 'tab');
  await captureScreen(app, 'photos-missing');
  await app
    .getControl(/^Photo from/)
    .first()
    .click();
  await captureScreen(app, 'photos-viewer-missing');
  await app.pressControl('Back');
  await app.runDevAction('Deny camera');
  await app.pressControl('Add photo');
  await app.pressControl('Take a photo');
  await captureScreen(app, 'photos-camera-denied');
});

test('outdoor grow while offline', async ({ app }) => {
  await app.startWithSampleGrows();
  await app.runDevAction('Go offline');
  await app.pressControl('Today', 'tab');
  await app.pressControl(/^Balcony/, 'tab');
  await captureScreen(app, 'today-offline');
});

test('long names and a 12-product recipe', async ({ app }) => {
  await app.startWithSampleGrows();
  await app.runDevAction('Load long names');
  await app.getControl(/^The long tent/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'long-grows');
  await app.pressControl('Today', 'tab');
  await app.pressControl(/^The long tent/, 'tab');
  await app.pressControl('Add task');
  await app.pressControl('Save task');
  await captureScreen(app, 'own-task-error');
  await app.fillField('Task', LONG_TEXT);
  await app.pressControl('Save task');
  await app.getControl(/^The long tent/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'long-today');
  await app.pressControl('Log');
  await app.getControl(/^Runoff/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'long-entry-editor');
  await app.pressControl('Save entry');
  await app.getText('Base A').scrollIntoViewIfNeeded();
  await captureScreen(app, 'long-feed');
  await app.openGrow('The long tent', 'Room');
  await app.pressControl(/^Pot A/);
  await app.pressControl('Pot options');
  await app.pressControl(/^Edit pot/);
  await app.fillField('Plant name', LONG_TEXT);
  await app.pressControl('Save pot');
  await captureScreen(app, 'long-pot');
  await app.pressControl('Back');
  await captureScreen(app, 'long-room');
  await app.pressControl('Grow options');
  await app.pressControl(/^Grow report/);
  await app.scrollToHeading('Nutrients used');
  await captureScreen(app, 'long-report');
  await app.pressControl('Compare');
  await app.pressControl(/^First run/);
  await captureScreen(app, 'long-comparison');
});
