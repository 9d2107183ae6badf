import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { fitLongEdge, type ImageSize } from '@/domain/photos/photo';

export interface EncodedImage extends ImageSize {
  /** A file in the cache directory. */
  uri: string;
}

export interface ImageEncoder {
  /** Writes the pixels of `uri` to a new, upright JPEG with no metadata. */
  encodeJpeg(uri: string, maxEdgePx: number): Promise<EncodedImage>;
}

const JPEG_QUALITY = 0.85;

export const expoImageEncoder: ImageEncoder = {
  async encodeJpeg(uri, maxEdgePx) {
    const context = ImageManipulator.manipulate(uri);
    // A decoded photo holds about 50 MB of native memory until it is released.
    const nativeObjects: { release(): void }[] = [context];
    try {
      const original = await context.renderAsync();
      nativeObjects.push(original);
      const resized = await context
        .resize(fitLongEdge(original, maxEdgePx))
        .renderAsync();
      nativeObjects.push(resized);
      return await resized.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
    } finally {
      nativeObjects.forEach(nativeObject => nativeObject.release());
    }
  },
};
