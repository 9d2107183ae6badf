import {
  expoPhotoPicker,
  type PhotoPicker,
  type PhotoSource,
  type PickedImage,
} from '@/services/adapters/photoPicker';
import { AppError } from '@/services/errors';

/** The browser's file dialog, with the camera permission that a phone would have. */
export class BrowserPhotoPicker implements PhotoPicker {
  isCameraDenied = false;

  async pickImages(
    source: PhotoSource,
    maxCount: number
  ): Promise<PickedImage[]> {
    if (source === 'camera' && this.isCameraDenied)
      throw new AppError('camera_denied');
    return expoPhotoPicker.pickImages(source, maxCount);
  }
}
