import type { AppDriver } from '../support/appDriver';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenCapture';

async function captureSection(app: AppDriver, heading: string, name: string) {
  await app.scrollToHeading(heading);
  await captureScreen(app, name);
}

test('own tasks', async ({ app }) => {
  await app.startWithSampleGrows();
  await app.openGrow('Main tent');
  await captureScreen(app, 'own-task-today');
  await app.pressControl(/^Calibrate the pH pen/);
  await captureScreen(app, 'own-task-options');
  await app.pressControl('Edit task');
  await captureScreen(app, 'own-task-editor');
});

test('report and comparison', async ({ app }) => {
  await app.startWithSampleGrows();
  await app.pressControl(/^Finished/, 'tab');
  await captureScreen(app, 'finished-grows');
  await app.openGrow('Coco trial', 'Report');
  await captureScreen(app, 'report');
  await captureSection(app, 'Yield by pot', 'report-yield');
  await captureSection(app, 'Readings on target', 'report-readings');
  await captureSection(app, 'Costs', 'report-costs');
  await app.pressControl('Edit costs');
  await captureScreen(app, 'report-cost-editor');
  await app.pressControl('Close');
  await app.pressControl('Compare');
  await captureScreen(app, 'comparison-picker');
  await app.pressControl(/^First run/);
  await captureScreen(app, 'comparison');
  await captureSection(app, 'Setup', 'comparison-setup');
  await app.pressControl('Back');
  await app.pressControl('Grow again');
  await app.getText(/^Everything keeps its place/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'grow-again');
});

test('report without data, and weights', async ({ app }) => {
  await app.startTrial();
  await app.pressControl('Create your first grow');
  await app.fillField('Name', 'Tent');
  await app.pressControl('Drying', 'radio');
  await app.pressControl('Create grow');
  await app.pressControl('Grow options');
  await app
    .getControl(/^Grow report/)
    .last()
    .click();
  await captureScreen(app, 'report-empty');
  await app.pressControl('Enter weights');
  await app.fillField('Wet weight of pot A', '310');
  await app.fillField('Dry weight of pot A', '720');
  await app.fillField('Wet weight of pot B', '284');
  await captureScreen(app, 'weights-error');
  await app.fillField('Dry weight of pot A', '72');
  await app.pressControl('Save weights');
  await captureScreen(app, 'report-partly-weighed');
});
