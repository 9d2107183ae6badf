import { AppDriver } from './support/appDriver';
import { downloadBackup, openBackupPicker } from './support/backup';
import { expect, test } from './support/fixtures';

test('restores the backup of a deleted account into a new one', async ({
  app,
  browser,
}) => {
  await app.startWithSampleGrows();
  await app.pressControl('Settings', 'tab');
  const archivePath = await downloadBackup(app);
  await app.pressControl('Delete account');
  await app.pressControl('Delete everything');
  await expect(app.getText('Sign in with your email')).toBeVisible();

  const freshApp = new AppDriver(await browser.newPage());
  await freshApp.startTrial();
  await freshApp.pressControl('Settings', 'tab');
  await (await openBackupPicker(freshApp)).setFiles(archivePath);
  await freshApp.pressControl('Restore');
  await freshApp.pressControl('Grows', 'tab');

  await expect(freshApp.getText('Main tent')).toBeVisible();
  await freshApp.page.close();
});
