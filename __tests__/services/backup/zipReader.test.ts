import { readFileSync } from 'node:fs';
import { strFromU8 } from 'fflate';
import { FakeFileStorage } from '@/dev/fakes/fakeFileStorage';
import { ZipReader } from '@/services/backup/zipReader';

/** Opens an archive written by `zip --force-zip64 --archive-comment`. */
async function openZip64Archive() {
  const fileStorage = new FakeFileStorage();
  await fileStorage.writeFile(
    'file:///archive.zip',
    readFileSync(`${__dirname}/../../fixtures/zip64.zip`)
  );
  const reader = new ZipReader(fileStorage, 'file:///archive.zip');
  return { reader, entry: (await reader.listEntries())[0]! };
}

it('reads a compressed entry of a ZIP64 archive with a comment', async () => {
  const { reader, entry } = await openZip64Archive();

  expect(strFromU8(await reader.readEntry(entry))).toBe(
    'leaf leaf leaf leaf leaf leaf'
  );
});

it('refuses an entry that inflates past its declared size', async () => {
  const { reader, entry } = await openZip64Archive();

  await expect(reader.readEntry({ ...entry, size: 4 })).rejects.toMatchObject({
    code: 'backup_damaged',
  });
});
