import type { FileStorage } from '@/services/adapters/fileStorage';
import type {
  PhotoPicker,
  PhotoSource,
  PickedImage,
} from '@/services/adapters/photoPicker';
import { AppError } from '@/services/errors';
import { randomUUID } from 'expo-crypto';
import { encodeFakeImage, type FakeImage } from './fakeImageEncoder';

export const DEFAULT_FAKE_IMAGE: FakeImage = {
  pixels: 'leaf',
  width: 3000,
  height: 4000,
  exif: { GPSLatitude: 52.52, GPSLongitude: 13.4 },
};

export class FakePhotoPicker implements PhotoPicker {
  /** What the user picks. Empty acts as cancel. */
  selection: FakeImage[] = [DEFAULT_FAKE_IMAGE];
  isCameraDenied = false;

  constructor(private readonly fileStorage: FileStorage) {}

  async pickImages(source: PhotoSource): Promise<PickedImage[]> {
    if (source === 'camera' && this.isCameraDenied)
      throw new AppError('camera_denied');
    return Promise.all(
      this.selection.map(async image => {
        const uri = `${this.fileStorage.cacheUri}ImagePicker/${randomUUID()}.jpg`;
        await this.fileStorage.writeFile(uri, encodeFakeImage(image));
        return { uri, exifDate: image.exif?.DateTimeOriginal ?? null };
      })
    );
  }
}
