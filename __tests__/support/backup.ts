import AsyncStorage from '@react-native-async-storage/async-storage';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { listRowPages } from '@/database/backup/backup.repository';
import type { AccountScope } from '@/services/accountScope';
import { openBackupArchive } from '@/services/backup/backupArchive';
import { exportBackup } from '@/services/backup/export.service';
import type { ProgressOptions } from '@/services/backup/progress';
import { restoreBackup } from '@/services/backup/restore.service';
import { listStoredPhotoPaths } from '@/services/backup/storedPhotos';
import { getPhotoUri } from '@/services/photos/photoFile.service';
import { fillEveryTable } from './backupData';
import { createSubscribedDevice } from './testDevice';

export const NO_ACCOUNT_DATA = { pages: [], files: {} };

export async function createFilledDevice() {
  const device = await createSubscribedDevice();
  return { ...device, ...(await fillEveryTable(device.scope)) };
}

/** A device that shares no stored settings with an earlier one. */
export async function createFreshDevice() {
  await AsyncStorage.clear();
  return createSubscribedDevice();
}

export async function readAccountData(scope: AccountScope) {
  const files: Record<string, number[]> = {};
  for (const path of await listStoredPhotoPaths(scope))
    files[path] = [
      ...(await scope.adapters.fileStorage.readFile(getPhotoUri(scope, path))),
    ];
  return { pages: listRowPages(scope.database), files };
}

export async function exportArchive(scope: AccountScope) {
  const { uri } = await exportBackup(scope);
  return scope.adapters.fileStorage.readFile(uri);
}

export async function restoreArchive(
  scope: AccountScope,
  archive: Uint8Array,
  options?: ProgressOptions
) {
  const { fileStorage } = scope.adapters;
  const uri = 'file:///downloads/backup.zip';
  await fileStorage.writeFile(uri, archive);
  return restoreBackup(
    scope,
    await openBackupArchive(fileStorage, uri),
    options
  );
}

export function editArchive(
  archive: Uint8Array,
  editFiles: (files: Unzipped) => void
) {
  const files = unzipSync(archive);
  editFiles(files);
  return zipSync(files);
}

/** Overwrites `fields` of the manifest, or of the first row of a page. */
export function editArchiveJson(
  archive: Uint8Array,
  fileName: string,
  fields: object
) {
  return editArchive(archive, files => {
    const json = JSON.parse(strFromU8(files[fileName]!));
    Object.assign(Array.isArray(json) ? json[0] : json, fields);
    files[fileName] = strToU8(JSON.stringify(json));
  });
}
