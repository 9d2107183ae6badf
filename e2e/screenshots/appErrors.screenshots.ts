import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenCapture';

test('database failures', async ({ app }) => {
  await app.startTrial();
  await app.runDevAction('Plus');
  await app.runDevAction('Fail database');
  await app.pressControl('Doctor', 'tab');
  await app.getControl('Try again').waitFor();
  await captureScreen(app, 'doctor-error');
  await app.pressControl('Tools', 'tab');
  for (const [rowName, name] of [
    [/^Recipes/, 'recipes'],
    [/Inventory/, 'inventory'],
    [/^Watering/, 'calculator'],
  ] as const) {
    await app.pressControl(rowName);
    await app.getControl('Try again').waitFor();
    await captureScreen(app, `${name}-error`);
    await app.pressControl('Back');
  }
  await app.runDevAction('Restart app');
  await app.getText('Your grows could not be opened').waitFor();
  await captureScreen(app, 'app-database-error');
  await app.runDevAction('Repair database');
  await app.pressControl('Try again');
  await expect(app.getText('Nothing growing yet')).toBeVisible();
});

test('crash', async ({ app }) => {
  await app.startTrial();
  await app.runDevAction('Crash app');
  await app.getText('Canoplan hit a problem').waitFor();
  // Expo's development overlay covers the error boundary.
  await app.page.addStyleTag({
    content: '#error-overlay, #error-toast { display: none !important }',
  });
  await captureScreen(app, 'app-crash');
  await app.runDevAction('Stop crashing');
  await app.pressControl('Try again');
  await expect(app.getText('Nothing growing yet')).toBeVisible();
});
