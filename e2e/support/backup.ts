import type { FileChooser } from '@playwright/test';
import type { AppDriver } from './appDriver';

/** Exports from Settings, and returns the path of the downloaded archive. */
export async function downloadBackup(app: AppDriver): Promise<string> {
  const download = app.page.waitForEvent('download');
  await app.pressControl(/^Export backup/);
  return (await download).path();
}

export async function openBackupPicker(app: AppDriver): Promise<FileChooser> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressControl(/^Restore backup/);
  return fileChooser;
}
