import { FakeFileStorage } from '@/dev/fakes/fakeFileStorage';
import { ExpoFileStorage } from '@/services/adapters/fileStorage';

// expo-file-system runs over the in-memory native module that it ships for Jest.
describe.each([ExpoFileStorage, FakeFileStorage])('%p', Storage => {
  const storage = new Storage();
  const directoryUri = `${storage.documentUri}photos/account/`;
  const uri = `${directoryUri}a.jpg`;
  const nestedUri = `${directoryUri}nested/b.jpg`;
  const readBytes = async (fileUri: string) => [
    ...(await storage.readFile(fileUri)),
  ];

  beforeEach(async () => {
    await storage.deleteDirectory(directoryUri);
    await storage.writeFile(uri, Uint8Array.of(1, 2, 3));
  });

  it('appends to a file', async () => {
    await storage.appendFile(uri, Uint8Array.of(4));
    expect(await readBytes(uri)).toEqual([1, 2, 3, 4]);
  });

  it('reads a short chunk at the end of a file', async () => {
    expect([...(await storage.readChunk(uri, 1, 5))]).toEqual([2, 3]);
  });

  it('copies over an existing file', async () => {
    await storage.writeFile(nestedUri, Uint8Array.of(9));
    await storage.copyFile(uri, nestedUri);
    expect(await readBytes(nestedUri)).toEqual([1, 2, 3]);
  });

  it('moves a file into a new directory', async () => {
    await storage.moveFile(uri, nestedUri);
    expect(await storage.getFileSize(uri)).toBeNull();
    expect(await storage.getFileSize(nestedUri)).toBe(3);
  });

  it('lists only the files directly inside a directory', async () => {
    await storage.copyFile(uri, nestedUri);
    expect(await storage.listFileNames(directoryUri)).toEqual(['a.jpg']);
  });

  it('deletes a file twice without an error', async () => {
    await storage.deleteFile(uri);
    await storage.deleteFile(uri);
    expect(await storage.getFileSize(uri)).toBeNull();
  });

  it('lists nothing in a deleted directory', async () => {
    await storage.deleteDirectory(directoryUri);
    expect(await storage.listFileNames(directoryUri)).toEqual([]);
  });
});
