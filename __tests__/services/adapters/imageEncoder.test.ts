import { expoImageEncoder } from '@/services/adapters/imageEncoder';

const mockImage = {
  width: 4000,
  height: 3000,
  saveAsync: jest.fn(),
  release: jest.fn(),
};
const mockContext = {
  renderAsync: async () => mockImage,
  resize: jest.fn().mockReturnThis(),
  release: jest.fn(),
};

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

beforeEach(() => jest.clearAllMocks());

it('saves a JPEG whose long edge is `maxEdgePx`', async () => {
  await expoImageEncoder.encodeJpeg('file:///cache/a.heic', 2048);
  expect(mockContext.resize).toHaveBeenCalledWith({
    width: 2048,
    height: 1536,
  });
  expect(mockImage.saveAsync).toHaveBeenCalledWith({
    format: 'jpeg',
    compress: 0.85,
  });
});

it('releases the native images when saving fails', async () => {
  mockImage.saveAsync.mockRejectedValueOnce(
    new Error('no space left on device')
  );
  await expect(
    expoImageEncoder.encodeJpeg('file:///cache/a.heic', 2048)
  ).rejects.toThrow('no space');
  expect(mockImage.release).toHaveBeenCalledTimes(2);
  expect(mockContext.release).toHaveBeenCalledTimes(1);
});
