import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { setPhotoMode } from '@/services/photos/cloudPhoto.service';
import {
  createJournalDevice,
  failFileWrites,
  getTimeDaysAgo,
  type JournalDevice,
} from '../support/journalDevice';
import {
  fillField,
  openGrow,
  pressControl,
  renderApp,
  renderAppOnTab,
} from '../support/renderApp';

let device: JournalDevice;
beforeEach(async () => {
  device = await createJournalDevice();
});

async function openPhotoSources() {
  await renderAppOnTab(device, 'Today');
  await pressControl('Log');
  await pressControl('Add photo');
}

it('offers the system settings when the camera is denied', async () => {
  device.adapters.photoPicker.isCameraDenied = true;
  await openPhotoSources();
  await pressControl('Take a photo');
  await pressControl('Open settings');

  expect(device.adapters.notifier.settingsOpenCount).toBe(1);
});

it('keeps the form after a full disk, so that saving again works', async () => {
  await openPhotoSources();
  await pressControl('Take a photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await fillField('Your note', 'Spots');
  failFileWrites(device);
  await pressControl('Save entry');
  await screen.findByText(/^That could not be saved/);

  device.adapters.fileStorage.onWrite = null;
  await screen.findByRole('button', { name: 'Save entry', disabled: false });
  await pressControl('Save entry');
  await screen.findByText('Entry saved');

  expect(device.listBatches()).toMatchObject([
    { note: 'Spots', photos: [{ height: 2048 }] },
  ]);
});

it('compares two photos, the older one first, with the days between', async () => {
  await device.addPhoto();
  await device.addPhoto({ time: getTimeDaysAgo(14) });
  await renderApp(device);
  await openGrow('Tent', 'Photos');
  await pressControl('Compare');
  await pressControl('Photo from 12 June 2027', 'checkbox');
  await pressControl('Photo from 29 May 2027', 'checkbox');

  expect(await screen.findByText('14 days apart')).toBeOnTheScreen();
  expect(
    screen.getAllByText(/^Day \d+$/).map(text => text.props['children'])
  ).toEqual(['Day\u00a013', 'Day\u00a027']);
});

it('shows the newest photo as the cover of the grow', async () => {
  const newest = await device.addPhoto();
  await device.addPhoto({ time: getTimeDaysAgo(3) });
  await renderApp(device);

  await waitFor(() =>
    expect(screen.UNSAFE_getByType(Image).props['source']).toContain(
      newest.thumbnailPath
    )
  );
});

it('shows a notice in the viewer when the file of a photo is missing', async () => {
  await device.addPhoto();
  await device.deleteStoredFiles();
  await renderApp(device);
  await openGrow('Tent', 'Photos');
  await pressControl('Photo from 12 June 2027');
  await screen.findByText('1 of 1');
  await act(async () =>
    fireEvent(screen.UNSAFE_getAllByType(Image).at(-1)!, 'error')
  );

  expect(
    await screen.findByText(/^This photo is not on this phone/)
  ).toBeOnTheScreen();
});

it('asks before uploading older photos', async () => {
  await device.addPhoto();
  await renderAppOnTab(device, 'Settings');
  await pressControl(/^Photo storage/);
  await pressControl(/^Private cloud/, 'radio');
  await pressControl('Only new photos');

  expect(
    await screen.findByText('1 photo is only on this phone')
  ).toBeOnTheScreen();
  expect(device.cloudBodies.size).toBe(0);
});

it('offers to remove the cloud copies on a switch to device mode', async () => {
  setPhotoMode(device.scope, 'cloud');
  await device.addPhoto();
  await renderAppOnTab(device, 'Settings');
  await screen.findByText('1 photo in the cloud');
  await pressControl(/^Photo storage/);
  await pressControl(/^On this phone only/, 'radio');
  await pressControl('Remove');

  await waitFor(() => expect(device.cloudBodies.size).toBe(0));
});
