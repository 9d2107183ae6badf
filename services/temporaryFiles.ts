import type { FileStorage } from './adapters/fileStorage';

export const EXPORT_DIRECTORY_NAME = 'backups';

/** The cache directories that hold copies of user data. The Expo modules choose their own names. */
const DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
];

/** Deletes the last exported archive, and the copies that an interrupted operation left. */
export async function deleteTemporaryFiles(
  fileStorage: FileStorage
): Promise<void> {
  for (const name of DIRECTORY_NAMES)
    await fileStorage.deleteDirectory(fileStorage.cacheUri + name);
}
