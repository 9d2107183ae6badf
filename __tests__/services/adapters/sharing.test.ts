import { shareAsync } from 'expo-sharing';
import { expoSharing } from '@/services/adapters/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('declares the ZIP type for Android and iOS', async () => {
  await expoSharing.shareZipFile('file:///cache/backup.zip');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/backup.zip', {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
  });
});
