import { screen, waitFor } from '@testing-library/react-native';
import { listAllPhotos } from '@/database/backup/backup.repository';
import { getPhotoUri } from '@/services/photos/photoFile.service';
import {
  createFilledDevice,
  createFreshDevice,
  exportArchive,
} from '../support/backup';
import { pressControl, renderAppOnTab } from '../support/renderApp';
import { setEntitlement, type TestDevice } from '../support/testDevice';

async function pressSettingsRow(device: TestDevice, title: string) {
  await renderAppOnTab(device, 'Settings');
  await pressControl(title);
}

async function pickArchiveOnFreshDevice(byteCount?: number) {
  const archive = await exportArchive((await createFilledDevice()).scope);
  const device = await createFreshDevice();
  device.adapters.documentPicker.selection = {
    name: 'backup.zip',
    bytes: archive.slice(0, byteCount),
  };
  await pressSettingsRow(device, 'Restore backup');
  return device;
}

it('shares an archive while the subscription is expired', async () => {
  const device = await createFilledDevice();
  setEntitlement(device, 'premium', 'expired');

  await pressSettingsRow(device, 'Export backup');

  await waitFor(() =>
    expect(device.adapters.sharing.sharedUris).toEqual([
      'file:///cache/backups/canoplan-backup-2027-06-12.zip',
    ])
  );
});

it('asks before it shares an archive that lacks a photo', async () => {
  const device = await createFilledDevice();
  const [photo] = listAllPhotos(device.scope.database);
  await device.adapters.fileStorage.deleteFile(
    getPhotoUri(device.scope, photo!.path)
  );

  await pressSettingsRow(device, 'Export backup');

  expect(
    await screen.findByText('1 photo is not on this phone')
  ).toBeOnTheScreen();
  expect(device.adapters.sharing.sharedUris).toEqual([]);
});

it('says that no backup was made when the disk is full', async () => {
  const device = await createFilledDevice();
  device.adapters.fileStorage.onWrite = () => {
    throw new Error('disk is full');
  };

  await pressSettingsRow(device, 'Export backup');

  expect(await screen.findByText('No backup was made')).toBeOnTheScreen();
});

it('lists the restored grow on a fresh install', async () => {
  await pickArchiveOnFreshDevice();
  await screen.findByText(/^12 June 2027 · 1 grow · 1 photo/);

  await pressControl('Restore');
  await screen.findByText('Backup restored');
  await pressControl('Grows', 'tab');

  expect(await screen.findByText('Tent')).toBeOnTheScreen();
});

it('explains a truncated archive and deletes its copy', async () => {
  const { adapters } = await pickArchiveOnFreshDevice(1000);

  expect(
    await screen.findByText(/^This backup is incomplete or damaged/)
  ).toBeOnTheScreen();
  expect(adapters.fileStorage.listUris()).toEqual([]);
});
