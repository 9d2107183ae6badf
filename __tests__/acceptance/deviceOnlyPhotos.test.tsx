import { act, screen } from '@testing-library/react-native';
import { decodeFakeImage } from '@/dev/fakes/fakeImageEncoder';
import { createJournalDevice } from '../support/journalDevice';
import { openGrow, pressControl, renderApp } from '../support/renderApp';

it('stores a photo with no location and uploads nothing in device mode', async () => {
  const device = await createJournalDevice();
  const { fileStorage, photoPicker } = device.adapters;
  photoPicker.selection = [
    {
      pixels: 'leaf',
      width: 3000,
      height: 4000,
      exif: { GPSLatitude: 52.52, GPSLongitude: 13.4 },
    },
  ];
  await renderApp(device);
  await openGrow('Tent', 'Journal');

  await pressControl('Log');
  await pressControl('Photo', 'radio');
  await pressControl('Add photo');
  await pressControl('Choose from library');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await pressControl('Save entry');
  await screen.findByRole('button', { name: 'Photo from 12 June 2027' });
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  const files = await Promise.all(
    fileStorage.listUris().map(uri => fileStorage.readFile(uri))
  );
  expect(files.map(decodeFakeImage)).toEqual([
    { pixels: 'leaf', width: 1536, height: 2048 },
    { pixels: 'leaf', width: 360, height: 480 },
  ]);
  expect(device.server.listRequests('PUT')).toEqual([]);
});
