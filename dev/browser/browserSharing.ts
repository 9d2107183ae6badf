import type { FileStorage } from '@/services/adapters/fileStorage';
import type { Sharing } from '@/services/adapters/sharing';

/** Downloads the file in place of the share sheet. */
export function createBrowserSharing(fileStorage: FileStorage): Sharing {
  return {
    async shareZipFile(uri) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(
        new Blob([await fileStorage.readFile(uri)])
      );
      link.download = uri.slice(uri.lastIndexOf('/') + 1);
      link.click();
    },
  };
}
