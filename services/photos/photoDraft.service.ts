import {
  parseExifDate,
  PHOTO_EDGE_PX,
  THUMBNAIL_EDGE_PX,
  type PhotoDraft,
} from '@/domain/photos/photo';
import type { AppScope } from '../accountScope';
import type { PhotoSource, PickedImage } from '../adapters/photoPicker';
import { AppError } from '../errors';

export async function deleteFiles(
  scope: AppScope,
  uris: string[]
): Promise<void> {
  await Promise.all(
    uris.map(uri => scope.adapters.fileStorage.deleteFile(uri))
  );
}

/** Deletes the files of `drafts`. Call it once they are stored or abandoned. */
export function discardPhotoDrafts(
  scope: AppScope,
  drafts: PhotoDraft[]
): Promise<void> {
  return deleteFiles(
    scope,
    drafts.flatMap(draft => [draft.uri, draft.thumbnailUri])
  );
}

export async function encodePhotoDraft(
  { adapters }: AppScope,
  image: PickedImage
): Promise<PhotoDraft> {
  const { imageEncoder, clock } = adapters;
  const { uri, width, height } = await imageEncoder.encodeJpeg(
    image.uri,
    PHOTO_EDGE_PX
  );
  const thumbnail = await imageEncoder
    .encodeJpeg(uri, THUMBNAIL_EDGE_PX)
    .catch(async error => {
      await adapters.fileStorage.deleteFile(uri);
      throw error;
    });
  return {
    uri,
    thumbnailUri: thumbnail.uri,
    width,
    height,
    takenAt: parseExifDate(image.exifDate, clock.getNow()),
  };
}

/** Lets the user pick photos, re-encodes them without metadata, and deletes the picker's copies. */
export async function pickPhotoDrafts(
  scope: AppScope,
  source: PhotoSource,
  maxCount: number
): Promise<PhotoDraft[]> {
  const images = await scope.adapters.photoPicker.pickImages(source, maxCount);
  const drafts: PhotoDraft[] = [];
  try {
    // Older Android pickers ignore the selection limit.
    if (images.length > maxCount) throw new AppError('too_many_photos');
    // Sequential, so that one decoded image is in memory at a time.
    for (const image of images)
      drafts.push(await encodePhotoDraft(scope, image));
    return drafts;
  } catch (error) {
    await discardPhotoDrafts(scope, drafts);
    throw error instanceof AppError
      ? error
      : new AppError('photo_encoding_failed');
  } finally {
    await deleteFiles(
      scope,
      images.map(image => image.uri)
    );
  }
}
