import type { AccountScope } from '../accountScope';
import { getPhotoDirectoryUri } from '../photos/photoFile.service';

export async function listStoredPhotoPaths({
  adapters: { fileStorage },
  accountId,
}: AccountScope): Promise<Set<string>> {
  return new Set(
    await fileStorage.listFileNames(
      getPhotoDirectoryUri(fileStorage, accountId)
    )
  );
}
