import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { AppError } from '../errors';

export type PhotoSource = 'camera' | 'library';

export interface PickedImage {
  /** The picker's own copy, which still holds the location. */
  uri: string;
  /** The EXIF `DateTimeOriginal` tag. */
  exifDate: string | null;
}

export interface PhotoPicker {
  /** Returns no images on cancel. Rejects with `camera_denied` without the permission. */
  pickImages(source: PhotoSource, maxCount: number): Promise<PickedImage[]>;
}

async function launchCamera(): Promise<ImagePickerResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new AppError('camera_denied');
  return launchCameraAsync({ exif: true });
}

export const expoPhotoPicker: PhotoPicker = {
  async pickImages(source, maxCount) {
    // The system's library picker needs no permission.
    const { assets } =
      source === 'camera'
        ? await launchCamera()
        : await launchImageLibraryAsync({
            exif: true,
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
          });
    return (assets ?? []).map(({ uri, exif }) => ({
      uri,
      exifDate: exif?.['DateTimeOriginal'] ?? null,
    }));
  },
};
