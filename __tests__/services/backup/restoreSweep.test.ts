import { sweepDeletedPhotos } from '@/services/photos/photoSync.service';
import {
  createFilledDevice,
  createFreshDevice,
  exportArchive,
  readAccountData,
  restoreArchive,
} from '../../support/backup';

it('keeps the extracted photos when the sweep runs during a long restore', async () => {
  const source = await createFilledDevice();
  const archive = await exportArchive(source.scope);
  const { scope } = await createFreshDevice();
  const sweeps: Promise<void>[] = [];

  await restoreArchive(scope, archive, {
    onProgress: () =>
      sweeps.push(sweepDeletedPhotos(scope, Date.parse('2027-06-13'))),
  });
  await Promise.all(sweeps);

  expect(await readAccountData(scope)).toEqual(
    await readAccountData(source.scope)
  );
});
