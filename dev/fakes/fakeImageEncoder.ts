import { fitLongEdge, type ImageSize } from '@/domain/photos/photo';
import type { FileStorage } from '@/services/adapters/fileStorage';
import type {
  EncodedImage,
  ImageEncoder,
} from '@/services/adapters/imageEncoder';
import { randomUUID } from 'expo-crypto';
import { strFromU8, strToU8 } from 'fflate';

/** Jest has no image codec, so its image files hold this as JSON. */
export interface FakeImage extends ImageSize {
  pixels: string;
  exif?: {
    DateTimeOriginal?: string;
    GPSLatitude?: number;
    GPSLongitude?: number;
  };
}

export function encodeFakeImage(image: FakeImage): Uint8Array {
  return strToU8(JSON.stringify(image));
}

export function decodeFakeImage(bytes: Uint8Array): FakeImage {
  return JSON.parse(strFromU8(bytes));
}

/** Like the real encoder, it carries over the pixels and nothing else. */
export class FakeImageEncoder implements ImageEncoder {
  constructor(private readonly fileStorage: FileStorage) {}

  async encodeJpeg(
    sourceUri: string,
    maxEdgePx: number
  ): Promise<EncodedImage> {
    const image = decodeFakeImage(await this.fileStorage.readFile(sourceUri));
    const size = fitLongEdge(image, maxEdgePx);
    const uri = `${this.fileStorage.cacheUri}ImageManipulator/${randomUUID()}.jpg`;
    await this.fileStorage.writeFile(
      uri,
      encodeFakeImage({ pixels: image.pixels, ...size })
    );
    return { uri, ...size };
  }
}
