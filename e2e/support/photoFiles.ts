import type { Page } from '@playwright/test';
import { drawPlantPicture } from '../../dev/samples/plantPicture';
import type { AppDriver } from './appDriver';

/** An APP1 segment with orientation 6 (rotate 90° clockwise) and the position 52° 31′ N, 13° 24′ E. */
const EXIF_SEGMENT = Buffer.from(
  [
    'ffe1 0094 457869660000', // Marker, length, "Exif"
    '4d4d 002a 00000008', // TIFF header
    '0002 0112 0003 00000001 00060000', // Two tags: Orientation
    '8825 0004 00000001 00000026 00000000', // GPS directory at 38
    '0004 0001 0002 00000002 4e000000', // Four tags: GPSLatitudeRef
    '0002 0005 00000003 0000005c', // GPSLatitude at 92
    '0003 0002 00000002 45000000', // GPSLongitudeRef
    '0004 0005 00000003 00000074 00000000', // GPSLongitude at 116
    '00000034 00000001 0000001f 00000001 00000000 00000001',
    '0000000d 00000001 00000018 00000001 00000000 00000001',
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex'
);

/** A 3,200 × 2,400 JPEG that lies on its side, as a phone's camera writes it, with GPS tags. */
export async function createGeotaggedJpeg(page: Page): Promise<Buffer> {
  const picture = drawPlantPicture({
    dayNumber: 27,
    floweringDays: 0,
    isOutdoor: false,
    hasYellowLeaves: false,
  });
  const dataUrl = await page.evaluate(
    async source => {
      const image = await createImageBitmap(await (await fetch(source)).blob());
      const canvas = Object.assign(document.createElement('canvas'), {
        width: 3200,
        height: 2400,
      });
      const context = canvas.getContext('2d');
      context?.rotate(-Math.PI / 2);
      context?.drawImage(image, -2400, 0, 2400, 3200);
      return canvas.toDataURL('image/jpeg');
    },
    `data:image/bmp;base64,${Buffer.from(picture).toString('base64')}`
  );
  const jpeg = Buffer.from(dataUrl.slice(dataUrl.indexOf(',')), 'base64');
  return Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);
}

/** Adds `jpeg` from the library, starting in the gallery or the entry editor. */
export async function pickPhoto(app: AppDriver, jpeg: Buffer): Promise<void> {
  await app.getControl('Add photo').last().click();
  await app.pickFile('Choose from library', {
    name: 'plant.jpg',
    mimeType: 'image/jpeg',
    buffer: jpeg,
  });
  await app.getControl('Remove photo 1').waitFor();
}

/** Reads the preview's document directory, largest file first. */
export async function readStoredFiles(page: Page): Promise<Buffer[]> {
  const files = await page.evaluate(async () => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => {
        request.onsuccess = () => resolve(request.result);
      });
    const database = await getResult(indexedDB.open('canoplan-files'));
    return getResult<Uint8Array[][]>(
      database.transaction('files').objectStore('files').getAll()
    );
  });
  return files
    .map(chunks => Buffer.concat(chunks))
    .sort((first, second) => second.length - first.length);
}

/** Reads the size from the frame header of a baseline JPEG. */
export function readJpegSize(jpeg: Buffer): { width: number; height: number } {
  let offset = 2;
  while (jpeg.readUInt16BE(offset) !== 0xffc0)
    offset += 2 + jpeg.readUInt16BE(offset + 2);
  return {
    height: jpeg.readUInt16BE(offset + 5),
    width: jpeg.readUInt16BE(offset + 7),
  };
}
