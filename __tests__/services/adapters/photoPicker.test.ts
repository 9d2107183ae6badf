import { expoPhotoPicker } from '@/services/adapters/photoPicker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
const imagePicker = jest.requireMock('expo-image-picker');

it('passes on the URI and date of a library photo, and no other tag', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [
      {
        uri: 'file:///cache/a.heic',
        exif: { DateTimeOriginal: '2027:06:01 09:30:00', GPSLatitude: 52.5 },
      },
    ],
  });
  expect(await expoPhotoPicker.pickImages('library', 5)).toEqual([
    { uri: 'file:///cache/a.heic', exifDate: '2027:06:01 09:30:00' },
  ]);
  expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    exif: true,
    allowsMultipleSelection: true,
    selectionLimit: 5,
  });
});

it('rejects when the camera permission is denied', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: false,
  });
  await expect(expoPhotoPicker.pickImages('camera', 1)).rejects.toMatchObject({
    code: 'camera_denied',
  });
});

it('returns no images when the camera is cancelled', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: true,
  });
  imagePicker.launchCameraAsync.mockResolvedValue({
    canceled: true,
    assets: null,
  });
  expect(await expoPhotoPicker.pickImages('camera', 1)).toEqual([]);
});
