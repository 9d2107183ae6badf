import { readFileSync } from 'node:fs';
import { decodeFakeImage } from '@/dev/fakes/fakeImageEncoder';
import {
  createFreshDevice,
  readAccountData,
  restoreArchive,
} from '../../support/backup';

async function restoreVersion1Archive() {
  const { scope } = await createFreshDevice();
  await restoreArchive(
    scope,
    readFileSync(`${__dirname}/../../fixtures/backup-v1.zip`)
  );
  return readAccountData(scope);
}

it('restores every table of a version 1 archive', async () => {
  const { pages } = await restoreVersion1Archive();

  expect(
    Object.fromEntries(pages.map(page => [page.tableName, page.rows]))
  ).toMatchObject({
    grows: [{ name: 'Tent', stagePlan: { germination: '2027-05-19' } }],
    pots: [{ label: 'A' }, { label: 'B' }],
    lamps: [{ technology: 'led' }],
    taskRecords: [{ taskKey: 'checkLeaves', outcome: 'done' }],
    wateringPostponements: [{ date: '2027-06-12' }],
    entries: [{ volumeL: 2.2 }, { volumeL: 2.2 }, { note: 'Blätter 🌱' }],
    photos: [{ width: 1536, height: 2048 }],
    recipes: [{ program: 'Test recipe' }],
    inventoryItems: [{ name: 'Grow', quantity: 991.2 }],
    stockDeductions: [{ amountMl: 8.8 }],
    chatMessages: [{ reply: 'Yes' }, { failure: 'model_timeout' }],
    diagnoses: [{ result: { problems: [{ name: 'Powdery mildew' }] } }],
    customTasks: [{ intervalDays: 7, completionDates: ['2027-06-12'] }],
    harvestWeights: [{ dryWeightG: 62.5 }],
    growCosts: [{ pricePerKwh: 0.35 }],
    adviceDismissals: [{ kind: 'ph' }],
  });
});

it('restores the journal and diagnosis photos of a version 1 archive, with thumbnails', async () => {
  const { files } = await restoreVersion1Archive();

  expect(
    Object.values(files).map(
      bytes => decodeFakeImage(Uint8Array.from(bytes)).height
    )
  ).toEqual([2048, 480, 2048, 480]);
});
