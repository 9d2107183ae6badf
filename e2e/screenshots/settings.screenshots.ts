import { downloadBackup, openBackupPicker } from '../support/backup';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenCapture';

test('settings', async ({ app }) => {
  await app.startWithSampleGrows();
  await app.pressControl('Settings', 'tab');
  await captureScreen(app, 'settings');
  await app.pressControl(/^Reminder time/);
  await captureScreen(app, 'settings-reminder-time');
  await app.pressControl('Set to 08:00');
  await app.pressControl(/^EC scale/);
  await captureScreen(app, 'settings-ec-scale');
  await app.pressControl('Close');
  await app.pressControl(/^Language/);
  await captureScreen(app, 'settings-language');
  await app.pressControl('Close');
  await app.pressControl('Delete account');
  await captureScreen(app, 'settings-delete-account');
  await app.pressControl('Cancel');
  await captureScreen(app, 'settings-end');
  await app.pressControl('About Canoplan');
  await captureScreen(app, 'settings-about');
  await app.getControl('Weather: CC BY 4.0').scrollIntoViewIfNeeded();
  await captureScreen(app, 'settings-about-credits');
  await app.pressControl('Back');
  await app.runDevAction('Deny notifications');
  await app.pressControl('Today', 'tab');
  await captureScreen(app, 'today-notifications-denied');
});

test('backup', async ({ app }) => {
  await app.startWithSampleGrows();
  await app.pressControl('Settings', 'tab');
  const archivePath = await downloadBackup(app);
  const fileChooser = await openBackupPicker(app);
  await captureScreen(app, 'backup-progress');
  await fileChooser.setFiles(archivePath);
  await app.getText('Restore this backup?').waitFor();
  await captureScreen(app, 'backup-confirm');
  await app.pressControl('Cancel');
  await (await openBackupPicker(app)).setFiles('assets/images/icon.png');
  await app.getText('Nothing was restored').waitFor();
  await captureScreen(app, 'backup-refused');
  await app.pressControl('Close');
  await app.runDevAction('Expired');
  await captureScreen(app, 'backup-read-only');
});
